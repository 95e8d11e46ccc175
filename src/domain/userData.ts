import { DEFAULT_FILTERS, type Filters } from './filters';
import type { Coordinates } from './geo';
import type { Language } from './languages';
import { BUILT_IN_PRESET_ID, type Preset } from './presets';
import type { RegionId } from './regions';
import type { ResortId } from './resort';
import type { Party, Trip } from './trip';
import type { UnitSettings } from './units';
import { DEFAULT_WEIGHTS, type Weights } from './weights';

export const MAX_NOTE_LENGTH = 1000;
export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

export type Settings = UnitSettings & {
  regionId: RegionId;
  activePresetId: string;
  isLocationEnabled: boolean;
  language: Language | 'auto';
  /** An ISO 4217 code, or `auto`. */
  currency: string;
};

/** A town chosen from the bundled list. It is never derived from the device's position. */
export type StartTown = Coordinates & { name: string };

/** Everything that is saved for the user. IDs that the catalog lacks are kept. */
export type UserData = {
  settings: Settings;
  /** The working weights, which may differ from those of the active preset. */
  weights: Weights;
  presets: Preset[];
  filters: Filters;
  trip: Trip | null;
  party: Party;
  startTown: StartTown | null;
  heldPassIds: string[];
  favouriteIds: ResortId[];
  shortlistIds: ResortId[];
  notes: Record<ResortId, string>;
};

export const DEFAULT_USER_DATA: UserData = {
  settings: {
    regionId: 'alps',
    activePresetId: BUILT_IN_PRESET_ID,
    isLocationEnabled: false,
    language: 'auto',
    currency: 'auto',
    distanceUnit: 'auto',
    snowUnit: 'auto',
    temperatureUnit: 'auto',
  },
  weights: DEFAULT_WEIGHTS,
  presets: [{ id: BUILT_IN_PRESET_ID, name: null, weights: DEFAULT_WEIGHTS }],
  filters: DEFAULT_FILTERS,
  trip: null,
  party: { skierCount: 2, roomCount: 1 },
  startTown: null,
  heldPassIds: [],
  favouriteIds: [],
  shortlistIds: [],
  notes: {},
};
