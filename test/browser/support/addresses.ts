import type { RegionId } from '../../../src/domain/regions';

/** The ranking with all weight on snow, where a resort with scripted snow comes first. */
export function getSnowRankingAddress(regionId: RegionId) {
  return `/?region=${regionId}&weights=50000`;
}
