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

function compareRanked(first: RankedResort, second: RankedResort): number {
  if (first.isDemoted !== second.isDemoted) return first.isDemoted ? 1 : -1;
  if (first.total !== null && second.total !== null) {
    const difference =
      second.total - first.total || second.scored.scores.snow - first.scored.scores.snow;
    if (difference !== 0) return difference;
  }
  return (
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
    .map((scored) => ({
      scored,
      total: getTotal(scored.scores, weights),
      isDemoted: demotesOutOfSeason && !scored.isInSeason,
    }))
    .sort(compareRanked);
}
