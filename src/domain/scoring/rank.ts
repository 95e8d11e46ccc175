import type { ScoringMode } from '../trip';
import type { Weights } from '../weights';
import type { FactorScores, ScoredResort } from './scoreFactors';

export type RankedResort = {
  scored: ScoredResort;
  /** Unrounded. `null` when every weight is 0. */
  total: number | null;
  /** Listed after the other resorts because it is out of season. */
  isDemoted: boolean;
};

/** Larger than any total. */
const DEMOTION_OFFSET = 101;

// A fixed locale keeps the order of ties the same in every language.
const nameCollator = new Intl.Collator('en');

/** The weighted mean of `scores`, or `null` when every weight is 0. */
export function getTotal(scores: FactorScores, weights: Weights): number | null {
  const { snow, weather, price, lodging, distance } = weights;
  const weightSum = snow + weather + price + lodging + distance;
  if (weightSum === 0) return null;
  const weightedSum =
    snow * scores.snow +
    weather * scores.weather +
    price * scores.price +
    lodging * scores.lodging +
    distance * scores.distance;
  return weightedSum / weightSum;
}

function compareTied(first: RankedResort, second: RankedResort): number {
  const snowDifference =
    first.total === null ? 0 : second.scored.scores.snow - first.scored.scores.snow;
  return (
    snowDifference ||
    nameCollator.compare(first.scored.resort.name, second.scored.resort.name) ||
    nameCollator.compare(first.scored.resort.id, second.scored.resort.id)
  );
}

/** `weights` must be effective weights: 0 for each factor that does not count. */
export function rankResorts(
  resorts: readonly ScoredResort[],
  weights: Weights,
  mode: ScoringMode,
): RankedResort[] {
  const demotesOutOfSeason = mode === 'trip' || weights.snow > 0 || weights.weather > 0;
  return resorts
    .map((scored) => {
      const total = getTotal(scored.scores, weights);
      const isDemoted = demotesOutOfSeason && !scored.isInSeason;
      return {
        scored,
        total,
        isDemoted,
        sortKey: (total ?? 0) - (isDemoted ? DEMOTION_OFFSET : 0),
      };
    })
    .sort((first, second) => second.sortKey - first.sortKey || compareTied(first, second));
}
