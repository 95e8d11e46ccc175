import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AddressOverrides, AddressProblem } from '../domain/address';
import type { Catalog } from '../domain/catalog';
import type { ConditionsByResort } from '../domain/conditions';
import type { Coordinates } from '../domain/geo';
import type { RegionId } from '../domain/regions';
import type { Resort, ResortId } from '../domain/resort';
import { DEFAULT_USER_DATA, type UserData } from '../domain/userData';
import type { DeviceLocale, Ports } from '../ports';

/** Memory-only state that "Clear all my data" resets. */
type SessionState = {
  /** The decoded cache records of the loaded regions. */
  conditions: ConditionsByResort;
  /** Shown in place of `conditions` until the resort's next successful refresh. */
  fallbackConditions: ConditionsByResort;
  pendingResortIds: ReadonlySet<ResortId>;
  failedResortIds: ReadonlySet<ResortId>;
  /** Set while the forecast source waits for quota. */
  resumesAtMs: number | null;
  /** Never stored or sent. */
  position: Coordinates | null;
  locationStatus: 'idle' | 'reading' | 'denied' | 'revoked' | 'failed';
  addressOverrides: AddressOverrides;
  addressProblem: AddressProblem | null;
};

/** The immutable snapshot that selectors read. Only actions and the two saved stores write to it. */
export type AppState = SessionState &
  Pick<Catalog, 'passes' | 'rates'> & {
    user: UserData;
    storageProblem: 'readFailed' | 'saveFailed' | null;
    resortsByRegion: Partial<Record<RegionId, readonly Resort[]>>;
    hasCatalogFailed: boolean;
    /** The resorts on the focused Detail or Compare screen. */
    openResortIds: readonly ResortId[];
    nowMs: number;
    isOnline: boolean;
    deviceLocale: DeviceLocale;
  };

export type AppStore = StoreApi<AppState>;

export const INITIAL_SESSION_STATE: SessionState = {
  conditions: {},
  fallbackConditions: {},
  pendingResortIds: new Set(),
  failedResortIds: new Set(),
  resumesAtMs: null,
  position: null,
  locationStatus: 'idle',
  addressOverrides: {},
  addressProblem: null,
};

export function createAppStore({ catalog, clock, locale }: Ports): AppStore {
  return createStore<AppState>(() => ({
    ...INITIAL_SESSION_STATE,
    passes: catalog.passes,
    rates: catalog.rates,
    user: DEFAULT_USER_DATA,
    storageProblem: null,
    resortsByRegion: {},
    hasCatalogFailed: false,
    openResortIds: [],
    nowMs: clock.getNowMs(),
    isOnline: true,
    deviceLocale: locale.getDeviceLocale(),
  }));
}
