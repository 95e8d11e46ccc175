import type { Filters } from '../../domain/filters';
import type { RegionId } from '../../domain/regions';
import type { Party, Trip } from '../../domain/trip';
import type { UnitSettings } from '../../domain/units';
import type { Settings } from '../../domain/userData';
import { removeAddressOverride } from './addressActions';
import type { ActionContext } from './context';

type DisplaySettings = UnitSettings & Pick<Settings, 'language' | 'currency'>;

export type PreferenceActions = {
  setRegion: (regionId: RegionId) => void;
  setTrip: (trip: Trip | null) => void;
  updateParty: (changes: Partial<Party>) => void;
  updateFilters: (changes: Partial<Filters>) => void;
  updateSettings: (changes: Partial<DisplaySettings>) => void;
};

export function createPreferenceActions({ appStore, userStore }: ActionContext): PreferenceActions {
  return {
    setRegion(regionId) {
      userStore.setPreference('settings', { regionId });
      removeAddressOverride(appStore, 'regionId');
    },
    setTrip(trip) {
      userStore.setPreference('trip', trip);
      removeAddressOverride(appStore, 'trip');
    },
    updateParty: (changes) => userStore.setPreference('party', changes),
    updateFilters: (changes) => userStore.setPreference('filters', changes),
    updateSettings: (changes) => userStore.setPreference('settings', changes),
  };
}
