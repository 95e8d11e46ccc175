import sumBy from 'lodash/sumBy';
import type { Difficulty, Pistes } from './resort';

export const SKILL_LEVELS = ['beginner', 'expert'] as const;
export type SkillLevel = (typeof SKILL_LEVELS)[number];

export type PisteSign = 'green' | 'blue' | 'red' | 'black' | 'doubleBlack';

const SIGNS: Record<Pistes['convention'], { sign: PisteSign; difficulties: Difficulty[] }[]> = {
  europe: [
    { sign: 'green', difficulties: ['novice'] },
    { sign: 'blue', difficulties: ['easy'] },
    { sign: 'red', difficulties: ['intermediate'] },
    { sign: 'black', difficulties: ['advanced', 'expert'] },
  ],
  'north-america': [
    { sign: 'green', difficulties: ['novice', 'easy'] },
    { sign: 'blue', difficulties: ['intermediate'] },
    { sign: 'black', difficulties: ['advanced'] },
    { sign: 'doubleBlack', difficulties: ['expert'] },
  ],
};

// Europe grades more runs easy and fewer black than North America does, so the thresholds differ.
const MINIMUMS: Record<Pistes['convention'], Record<SkillLevel, { share: number; km: number }>> = {
  europe: { beginner: { share: 0.45, km: 60 }, expert: { share: 0.2, km: 20 } },
  'north-america': { beginner: { share: 0.3, km: 25 }, expert: { share: 0.4, km: 35 } },
};

export function listPistesBySign({ km, convention }: Pistes): { sign: PisteSign; km: number }[] {
  return SIGNS[convention]
    .map(({ sign, difficulties }) => ({ sign, km: sumBy(difficulties, (level) => km[level]) }))
    .filter((section) => section.km > 0);
}

/** A resort suits a level if that level's runs reach a minimum share or a minimum length. */
export function suitsSkillLevel({ km, convention }: Pistes, level: SkillLevel): boolean {
  const kmByLevel = { beginner: km.novice + km.easy, expert: km.advanced + km.expert };
  const ratedKm = kmByLevel.beginner + km.intermediate + kmByLevel.expert;
  if (ratedKm === 0) return false;
  const minimum = MINIMUMS[convention][level];
  return kmByLevel[level] / ratedKm >= minimum.share || kmByLevel[level] >= minimum.km;
}
