import difference from 'lodash/difference';
import { SkiAreaActivity, Status } from 'openskidata-format';
import type { RegionId } from '../../../../src/domain/regions';
import { isInRegionBounds, REGION_EXTENTS } from '../../regionExtents';
import { formatCell } from '../../tables/formatTable';
import { getAreaIds } from './matchAreas';
import type { UpstreamArea } from './openSkiDataClient';
import { countLifts, listLiftsInAreas } from './operatingLifts';
import type { Snapshot } from './updateResort';

/** Omits village tows, which would outnumber the resorts in the list. */
const MIN_LIFT_COUNT = 3;

function isInRegionCountries({ places }: UpstreamArea, regionId: RegionId): boolean {
  const { currencyByCountry } = REGION_EXTENTS[regionId];
  return places.some((place) => place.iso3166_1Alpha2 in currencyByCountry);
}

function describeArea(area: UpstreamArea, regionId: RegionId, liftCount: number): string {
  const { osm_ids, skimap_ids } = getAreaIds(area);
  const ids = `osm_ids "${formatCell(osm_ids)}", skimap_ids "${formatCell(skimap_ids)}"`;
  return `New: "${area.name ?? ''}" in ${regionId}, ${liftCount} lifts, ${ids}`;
}

/** Returns a line for each operating downhill area in the region that no table mentions. */
export function describeNewAreas(
  areas: UpstreamArea[],
  { areasByRow, lifts }: Snapshot,
  regionId: RegionId,
): string[] {
  // An area that only groups known resorts, such as a shared pass, has no unmatched lifts.
  const matchedLifts = listLiftsInAreas(lifts, [...areasByRow.values()].flat());
  const unmatchedLifts = difference(lifts, matchedLifts).filter(({ bottom }) =>
    isInRegionBounds(bottom, regionId),
  );
  return areas
    .filter(
      (area) =>
        area.status === Status.Operating &&
        area.activities.includes(SkiAreaActivity.Downhill) &&
        isInRegionCountries(area, regionId),
    )
    .flatMap((area) => {
      const liftCount = countLifts(listLiftsInAreas(unmatchedLifts, [area]));
      return liftCount >= MIN_LIFT_COUNT ? describeArea(area, regionId, liftCount) : [];
    });
}
