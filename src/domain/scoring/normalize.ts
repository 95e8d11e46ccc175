import { scaleLinear } from 'd3-scale';
import max from 'lodash/max';
import min from 'lodash/min';

export const NEUTRAL_SCORE = 50;

/** Maps a raw value to 0–100, clamping values outside the domain. */
export type Normalizer = (value: number) => number;

/** Min-max normalisation. A span under `minSpan` is widened to `minSpan` about its middle. */
export function createNormalizer(values: readonly number[], minSpan = 0): Normalizer {
  const lowest = min(values);
  const highest = max(values);
  if (lowest === undefined || highest === undefined) return () => NEUTRAL_SCORE;
  const padding = Math.max(0, minSpan - (highest - lowest)) / 2;
  // d3-scale maps a domain of zero width to the middle of the range.
  return scaleLinear([lowest - padding, highest + padding], [0, 100]).clamp(true);
}
