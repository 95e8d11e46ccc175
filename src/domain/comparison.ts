import max from 'lodash/max';

/**
 * For each of `values`, whether it is the highest. `null` is unknown. Nothing is marked if every
 * known value is the same, because then no resort stands out.
 */
export function markBest(values: readonly (number | null)[]): boolean[] {
  const knownValues = values.filter((value) => value !== null);
  const highest = max(knownValues);
  const hasWinner = knownValues.some((value) => value !== highest);
  return values.map((value) => hasWinner && value === highest);
}
