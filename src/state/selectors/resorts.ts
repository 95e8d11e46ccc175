import type { ConditionsByResort } from '../../domain/conditions';
import { REGION_IDS, type RegionId } from '../../domain/regions';
import type { Resort, ResortId } from '../../domain/resort';
import type { AppState } from '../appState';
import { createSelector, type Selector } from './createSelector';

const NO_RESORTS: readonly Resort[] = [];

/** Empty until the region has loaded. */
export function selectRegionResorts(state: AppState, regionId: RegionId): readonly Resort[] {
  return state.resortsByRegion[regionId] ?? NO_RESORTS;
}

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
