import type { DateRange, IsoDate } from './dates';
import type { Coordinates } from './geo';
import type { Money } from './money';
import type { RegionId } from './regions';

/** A permanent slug such as `solden`. */
export type ResortId = string;

export type Resort = {
  id: ResortId;
  regionId: RegionId;
  name: string;
  chineseName?: string;
  /** ISO 3166-1 alpha-2 codes, primary country first. */
  countryCodes: [string, ...string[]];
  state: string | null;
  /** Main resorts form the default field of their region. */
  isMain: boolean;
  center: Coordinates;
  summit: Coordinates;
  /** Bottom stations of the base lifts. Index 0 is the first lift. */
  baseLifts: [Coordinates, ...Coordinates[]];
  baseElevM: number;
  firstLiftElevM: number;
  summitElevM: number;
  liftCount: number;
  pistes: Pistes | null;
  ticket: Ticket;
  /** `null` where the area was surveyed and has no lodging. */
  lodging: LodgingEstimate | null;
  season: Season | null;
  /** Has a glacier that opens in summer. Only consulted where `season` is `null`. */
  hasSummerSkiing?: boolean;
  passAccess: PassAccess[];
  website: string | null;
};

export type Difficulty = 'novice' | 'easy' | 'intermediate' | 'advanced' | 'expert';

export type Pistes = {
  /** Mapped length. Includes unrated runs, so it can exceed the sum of `km`. */
  totalKm: number;
  /** `expert` includes freeride routes. */
  km: Record<Difficulty, number>;
  /** Selects the colours of the local piste signs. */
  convention: 'europe' | 'north-america';
};

export type Ticket = {
  /** One adult for one day. */
  price: Money;
  /** `YYYY-MM`. `null` where `price` is the median of similar resorts, not the resort's own. */
  observedMonth: string | null;
};

export type LodgingEstimate = {
  /** Modelled price of one room for one night. */
  nightly: Money;
  /** `nearest` is the median of the 5 nearest places; `area` is the area's typical price. */
  basis: 'nearest' | 'area';
};

/** `month` is 1 to 12. */
export type MonthThird = { month: number; third: 'early' | 'mid' | 'late' };

export type Season = {
  /** Inclusive `MM-DD` bounds: the wider of the dated and usual spans. May wrap the new year. */
  opens: string;
  closes: string;
  usualOpening: MonthThird;
  usualClosing: MonthThird;
};

export type Pass = {
  id: string;
  name: string;
  /** Badge text such as `Ikon Base`. Unique among passes. */
  shortName: string;
  /** `2026-27` for a northern season, `2027` for a southern one. */
  season: string;
  validFrom: IsoDate | null;
  validTo: IsoDate | null;
  resortCountByRegion: Partial<Record<RegionId, number>>;
};

export const PASS_CONDITIONS = [
  'midweek',
  'no-saturdays',
  'lodging',
  'lodging-at-weekends',
  'not-on-concert-days',
  'reservation',
  'consecutive',
  'shared',
] as const;
export type PassCondition = (typeof PASS_CONDITIONS)[number];

/** The terms of one pass at one resort. */
export type PassAccess = {
  passId: string;
  days: number | 'unlimited' | 'unknown';
  /** An empty array means none; `undated` means that blackouts exist on unknown dates. */
  blackouts: DateRange[] | 'undated' | 'unknown';
  conditions: PassCondition[];
  /** The latest season that the roster covers, in the format of `Pass.season`. */
  season: string;
};
