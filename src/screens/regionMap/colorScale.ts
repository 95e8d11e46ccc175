import type { RankedResort } from '../../domain/scoring/rank';

export type MapMetric = 'score' | 'freshSnow';

/** The lower bounds of the second to fifth colour. */
export const THRESHOLDS: Record<MapMetric, readonly number[]> = {
  score: [40, 50, 60, 70],
  freshSnow: [2.5, 10, 20, 40],
};

export function getMetricValue({ scored, total }: RankedResort, metric: MapMetric): number | null {
  return metric === 'score' ? total : (scored.outlook?.freshSnow?.totalCm ?? null);
}

export function getColorIndex(value: number, metric: MapMetric): number {
  return THRESHOLDS[metric].filter((threshold) => value >= threshold).length;
}
