import type { RowValues } from '../tables/schema';

/** Piste km times vertical metres. 0 where the pistes are not mapped. */
export function getAreaSize(area: RowValues<'skiAreas'>): number {
  return (area.piste_km ?? 0) * (area.summit_elev_m - area.base_elev_m);
}
