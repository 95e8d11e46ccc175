// Builders of synthetic resorts, passes and weather.
import keyBy from 'lodash/keyBy';
import type { Conditions, DayWeather } from '../../src/domain/conditions';
import { addDays, listDates } from '../../src/domain/dates';
import type { Pass, PassAccess, Resort } from '../../src/domain/resort';
import { rankResorts } from '../../src/domain/scoring/rank';
import { scoreFactors, type ScoringContext } from '../../src/domain/scoring/scoreFactors';
import { DEFAULT_WEIGHTS, getEffectiveWeights, type Weights } from '../../src/domain/weights';

export const TUESDAY = '2027-01-05';
export const THURSDAY = '2027-01-07';
export const FRIDAY = '2027-01-08';
export const SATURDAY = '2027-01-09';
export const SUNDAY = '2027-01-10';
export const TODAY = THURSDAY;

export const RATES = { date: '2027-01-01', perEuro: { EUR: 1, CHF: 0.5, USD: 2 } };
export const ZERO_WEIGHTS = { snow: 0, weather: 0, price: 0, lodging: 0, distance: 0 };

export function getNoonMs(date: string) {
  return Date.parse(`${date}T12:00:00Z`);
}

export function buildTicket(amount: number, currency = 'EUR') {
  return { price: { amount, currency }, observedMonth: '2026-12' };
}

export function buildResort(overrides: Partial<Resort> = {}): Resort {
  const id = overrides.id ?? 'synthetic';
  const center = overrides.center ?? { lat: 47, lon: 11 };
  return {
    id,
    regionId: 'alps',
    name: id,
    countryCodes: ['AT'],
    state: 'Tyrol',
    isMain: true,
    center,
    summit: center,
    baseLifts: [center],
    baseElevM: 1500,
    firstLiftElevM: 1500,
    summitElevM: 2500,
    liftCount: 10,
    pistes: null,
    ticket: buildTicket(60),
    lodging: { nightly: { amount: 150, currency: 'EUR' }, basis: 'area' },
    season: null,
    passAccess: [],
    website: null,
    ...overrides,
  };
}

export function buildPass(overrides: Partial<Pass> = {}): Pass {
  return {
    id: 'pass',
    name: 'Synthetic Pass',
    shortName: 'Synthetic',
    season: '2026-27',
    validFrom: null,
    validTo: null,
    resortCountByRegion: {},
    ...overrides,
  };
}

export function buildPassAccess(overrides: Partial<PassAccess> = {}): PassAccess {
  return {
    passId: 'pass',
    days: 'unlimited',
    blackouts: [],
    conditions: [],
    season: '2026-27',
    ...overrides,
  };
}

export type WeatherOverrides = Partial<Omit<Conditions, 'days'>> & {
  days?: Record<string, Partial<DayWeather>>;
};

/** 28 cold, calm, dry days around `fetchDate`, on a base of 1 m. */
export function buildConditions(overrides: WeatherOverrides = {}, fetchDate = TODAY): Conditions {
  const dates = listDates({ from: addDays(fetchDate, -14), to: addDays(fetchDate, 13) });
  return {
    resortId: 'synthetic',
    fetchedAt: new Date(getNoonMs(fetchDate)).toISOString(),
    source: 'primary',
    utcOffsetSeconds: 0,
    snowBaseCm: 100,
    snowfall72hCm: 0,
    snowfallSoFarCm: 0,
    ...overrides,
    days: dates.map((date) => ({
      date,
      snowfallCm: 0,
      precipitationMm: 0,
      tMinC: -14,
      tMaxC: -8,
      windMaxKmh: 10,
      gustMaxKmh: 20,
      sunshineHours: 6,
      ...overrides.days?.[date],
    })),
  };
}

/** A resort with its weather. A `weather` of `null` means that it has no conditions. */
export type ResortSpec = Partial<Resort> & { weather?: WeatherOverrides | null };
export type ScoreOptions = Partial<ScoringContext> & { fetchDate?: string };

export function scoreResorts(specs: readonly ResortSpec[], options: ScoreOptions = {}) {
  const { fetchDate = TODAY, ...context } = options;
  const resorts = specs.map((spec, index) => buildResort({ id: `resort-${index}`, ...spec }));
  const conditions = specs.flatMap(({ weather }, index) =>
    weather === null ? [] : buildConditions({ ...weather, resortId: resorts[index].id }, fetchDate),
  );
  return scoreFactors(resorts, keyBy(conditions, 'resortId'), {
    nowMs: getNoonMs(fetchDate),
    trip: null,
    origin: null,
    heldPasses: [],
    rates: RATES,
    includesSmallHills: false,
    travelLimitKm: null,
    ...context,
  });
}

export function scoreResort(spec: ResortSpec, options?: ScoreOptions) {
  return scoreResorts([spec], options)[0];
}

export function rankSpecs(
  specs: readonly ResortSpec[],
  options: ScoreOptions & { weights?: Weights } = {},
) {
  const { weights = DEFAULT_WEIGHTS, ...scoreOptions } = options;
  const scored = scoreResorts(specs, scoreOptions);
  return rankResorts(
    scored,
    getEffectiveWeights(weights, scored[0].activeFactors),
    options.trip ? 'trip' : 'now',
  );
}

export function listRankedIds(...parameters: Parameters<typeof rankSpecs>) {
  return rankSpecs(...parameters).map(({ scored }) => scored.resort.id);
}
