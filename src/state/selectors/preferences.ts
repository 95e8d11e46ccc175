import { resolveCurrency } from '../../domain/currency';
import { getDeviceDate, type IsoDate } from '../../domain/dates';
import type { Coordinates } from '../../domain/geo';
import { resolveLanguage, type Language } from '../../domain/languages';
import type { Preset } from '../../domain/presets';
import type { RegionId } from '../../domain/regions';
import type { Pass } from '../../domain/resort';
import { getRemainingTrip, type Trip } from '../../domain/trip';
import type { CostContext } from '../../domain/tripCost';
import { resolveUnits, type Units } from '../../domain/units';
import { areWeightsEqual, type Weights } from '../../domain/weights';
import type { AppState } from '../appState';
import { createSelector, type Selector } from './createSelector';

export const selectToday: Selector<IsoDate> = createSelector(
  [(state) => state.nowMs],
  getDeviceDate,
);

export function selectRegionId({ addressOverrides, user }: AppState): RegionId {
  return addressOverrides.regionId ?? user.settings.regionId;
}

export function selectWeights({ addressOverrides, user }: AppState): Weights {
  return addressOverrides.weights ?? user.weights;
}

function selectChosenTrip({ addressOverrides, user }: AppState): Trip | null {
  return addressOverrides.trip === undefined ? user.trip : addressOverrides.trip;
}

/** `null` is "Now". */
export const selectTrip: Selector<Trip | null> = createSelector(
  [selectChosenTrip, selectToday],
  getRemainingTrip,
);

export function selectOrigin({ user, position }: AppState): Coordinates | null {
  return user.startTown ?? position;
}

export const selectHeldPasses: Selector<Pass[]> = createSelector(
  [(state) => state.passes, (state) => state.user.heldPassIds],
  (passes, heldPassIds) => passes.filter((pass) => heldPassIds.includes(pass.id)),
);

/** `null` while the weights of a shared link are shown. */
export function selectActivePreset({ addressOverrides, user }: AppState): Preset | null {
  if (addressOverrides.weights) return null;
  return user.presets.find((preset) => preset.id === user.settings.activePresetId) ?? null;
}

export function selectIsPresetEdited(state: AppState): boolean {
  const preset = selectActivePreset(state);
  return preset !== null && !areWeightsEqual(preset.weights, state.user.weights);
}

export function selectLanguage({ user, deviceLocale }: AppState): Language {
  return resolveLanguage(user.settings.language, deviceLocale.languageTags);
}

export function selectCurrency({ user, deviceLocale, rates }: AppState): string {
  return resolveCurrency(user.settings.currency, deviceLocale.regionCode, rates);
}

export const selectUnits: Selector<Units> = createSelector(
  [
    (state) => state.user.settings.distanceUnit,
    (state) => state.user.settings.snowUnit,
    (state) => state.user.settings.temperatureUnit,
    (state) => state.deviceLocale.regionCode,
  ],
  (distanceUnit, snowUnit, temperatureUnit, regionCode) =>
    resolveUnits({ distanceUnit, snowUnit, temperatureUnit }, regionCode),
);

export const selectCostContext: Selector<CostContext> = createSelector(
  [selectTrip, (state) => state.user.party, selectCurrency, (state) => state.rates],
  (trip, party, currency, rates) => ({ trip, party, currency, rates }),
);
