import sortBy from 'lodash/sortBy';
import { getMedian } from '../median';
import { FACTORS, type Factor, type Weights } from '../weights';
import type { ScoredResort } from './scoreFactors';

/** A smaller difference from the field is not worth naming. */
const MIN_SCORE_DIFFERENCE = 5;

/** The factors that moved a resort's rank up most and down most. */
export type Reason = { strength: Factor | null; weakness: Factor | null };

/** A score of 0 for missing data says nothing about the resort. */
function hasData({ outlook, nightlyLodgingEur }: ScoredResort, factor: Factor): boolean {
  if (factor === 'snow') return Boolean(outlook?.freshSnow);
  if (factor === 'weather') return Boolean(outlook?.weather);
  if (factor === 'lodging') return nightlyLodgingEur !== null;
  return true;
}

export function getReason(
  resort: ScoredResort,
  field: readonly ScoredResort[],
  weights: Weights,
): Reason {
  const effects = FACTORS.filter((factor) => hasData(resort, factor)).flatMap((factor) => {
    const medianScore = getMedian(field.map(({ scores }) => scores[factor]));
    const difference = medianScore === null ? 0 : resort.scores[factor] - medianScore;
    if (Math.abs(difference) < MIN_SCORE_DIFFERENCE) return [];
    return [{ factor, effect: difference * weights[factor] }];
  });
  const ascending = sortBy(effects, 'effect');
  return {
    strength: ascending.findLast(({ effect }) => effect > 0)?.factor ?? null,
    weakness: ascending.find(({ effect }) => effect < 0)?.factor ?? null,
  };
}
