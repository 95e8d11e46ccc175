import { countCodePoints } from './text';
import type { Weights } from './weights';

export const MAX_PRESET_NAME_LENGTH = 30;
export const BUILT_IN_PRESET_ID = '0';

export type Preset = {
  /** A decimal integer. IDs ascend in order of creation. */
  id: string;
  /** `null` for the built-in preset until it is renamed, so that its name follows the language. */
  name: string | null;
  weights: Weights;
};

export type PresetNameResult =
  { kind: 'valid'; name: string } | { kind: 'empty' | 'tooLong' | 'duplicate' };

export function parsePresetName(input: string, otherNames: readonly string[]): PresetNameResult {
  const name = input.normalize('NFC').trim().replace(/\s+/g, ' ');
  if (name === '') return { kind: 'empty' };
  if (countCodePoints(name) > MAX_PRESET_NAME_LENGTH) return { kind: 'tooLong' };
  const isDuplicate = otherNames.some((other) => other.toLowerCase() === name.toLowerCase());
  return isDuplicate ? { kind: 'duplicate' } : { kind: 'valid', name };
}

export function getNextPresetId(presets: readonly Preset[]): string {
  return String(Math.max(...presets.map((preset) => Number(preset.id))) + 1);
}
