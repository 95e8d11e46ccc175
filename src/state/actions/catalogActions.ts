import keyBy from 'lodash/keyBy';
import { REGION_IDS, type RegionId } from '../../domain/regions';
import type { Resort, ResortId } from '../../domain/resort';
import type { ActionContext } from './context';

export type CatalogActions = {
  /** Loads regions with their cached conditions. A failure sets `hasCatalogFailed`. */
  loadRegions: (regionIds?: readonly RegionId[]) => Promise<void>;
  /** Keeps `resortIds` fresh until the returned function is called or others are opened. */
  openResorts: (resortIds: readonly ResortId[]) => () => void;
};

export function createCatalogActions({
  ports,
  appStore,
  cacheStore,
}: ActionContext): CatalogActions {
  function isLoaded(regionId: RegionId): boolean {
    return regionId in appStore.getState().resortsByRegion;
  }

  function addRegion(regionId: RegionId, resorts: readonly Resort[]): void {
    const cached = cacheStore.readConditions(resorts.map((resort) => resort.id));
    appStore.setState(({ resortsByRegion, conditions }) => ({
      resortsByRegion: { ...resortsByRegion, [regionId]: resorts },
      conditions: { ...keyBy(cached, 'resortId'), ...conditions },
    }));
  }

  async function loadRegion(regionId: RegionId): Promise<void> {
    if (isLoaded(regionId)) return;
    const resorts = await ports.catalog.loadResorts(regionId).catch(() => null);
    if (resorts === null) appStore.setState({ hasCatalogFailed: true });
    else addRegion(regionId, resorts);
  }

  return {
    async loadRegions(regionIds = REGION_IDS) {
      appStore.setState({ hasCatalogFailed: false });
      await Promise.all(regionIds.map(loadRegion));
    },
    openResorts(openResortIds) {
      appStore.setState({ openResortIds });
      return () => {
        // A pushed screen opens its resorts before the screen under it closes its own.
        if (appStore.getState().openResortIds === openResortIds)
          appStore.setState({ openResortIds: [] });
      };
    },
  };
}
