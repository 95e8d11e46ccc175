import max from 'lodash/max';

/**
 * For each of `merits`, whether it is the highest. `null` is unknown. Nothing is marked if every
 * known value is the same, because then no resort stands out.
 */
export function markBest(merits: readonly (number | null)[]): boolean[] {
  const knownMerits = merits.filter((merit) => merit !== null);
  const highest = max(knownMerits);
  const hasWinner = knownMerits.some((merit) => merit !== highest);
  return merits.map((merit) => hasWinner && merit === highest);
}
