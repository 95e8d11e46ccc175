import type { ConditionsByResort } from '../../domain/conditions';
import { listDates } from '../../domain/dates';
import { REGION_IDS, type RegionId } from '../../domain/regions';
import type { Resort, ResortId } from '../../domain/resort';
import { isInField } from '../../domain/scoring/field';
import { isRegionInSeason } from '../../domain/season';
import type { AppState } from '../appState';
import { createSelector, type Selector } from './createSelector';
import { selectHeldPasses, selectToday, selectTrip } from './preferences';

const NO_RESORTS: readonly Resort[] = [];

/** Empty until the region has loaded. */
export function selectRegionResorts(state: AppState, regionId: RegionId): readonly Resort[] {
  return state.resortsByRegion[regionId] ?? NO_RESORTS;
}

/** A predicate for the resorts that are fetched and listed: the field and the favourites. */
export const selectIsListed: Selector<(resort: Resort) => boolean> = createSelector(
  [
    selectHeldPasses,
    (state) => state.user.filters.includesSmallHills,
    (state) => state.user.favouriteIds,
  ],
  (heldPasses, includesSmallHills, favouriteIds) => (resort: Resort) =>
    isInField(resort, { heldPasses, includesSmallHills }) || favouriteIds.includes(resort.id),
);

/** The resorts of the regions loaded so far. */
export const selectResortsById: Selector<ReadonlyMap<ResortId, Resort>> = createSelector(
  [(state) => state.resortsByRegion],
  (resortsByRegion) => {
    const resorts = Object.values(resortsByRegion).flat();
    return new Map(resorts.map((resort) => [resort.id, resort]));
  },
);

export function selectIsCatalogLoaded(state: AppState): boolean {
  return REGION_IDS.every((regionId) => regionId in state.resortsByRegion);
}

/** The loaded regions that are in season on any ski date. */
export const selectRegionsInSeason: Selector<RegionId[]> = createSelector(
  [(state) => state.resortsByRegion, selectTrip, selectToday],
  (resortsByRegion, trip, today) => {
    const dates = trip ? listDates(trip) : [today];
    return REGION_IDS.filter((regionId) =>
      dates.some((date) => isRegionInSeason(resortsByRegion[regionId] ?? [], date)),
    );
  },
);

export const selectConditions: Selector<ConditionsByResort> = createSelector(
  [(state) => state.conditions, (state) => state.fallbackConditions],
  (conditions, fallbackConditions) => ({ ...conditions, ...fallbackConditions }),
);

/** Leaves out the IDs that the catalog is known to lack. */
export const selectShortlistIds: Selector<ResortId[]> = createSelector(
  [(state) => state.user.shortlistIds, selectResortsById, selectIsCatalogLoaded],
  (shortlistIds, resortsById, isCatalogLoaded) =>
    shortlistIds.filter((resortId) => !isCatalogLoaded || resortsById.has(resortId)),
);
