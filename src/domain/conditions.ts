import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import { addDays, countDaysBetween, getDateAtOffset, type IsoDate } from './dates';
import type { ResortId } from './resort';

export const PAST_DAY_COUNT = 14;
/** Includes today. */
export const FORECAST_DAY_COUNT = 14;

/** Modelled weather at the summit for one resort-local date. `null` is unknown. */
export type DayWeather = {
  date: IsoDate;
  snowfallCm: number | null;
  /** Water equivalent, snow included. */
  precipitationMm: number | null;
  tMinC: number | null;
  tMaxC: number | null;
  windMaxKmh: number | null;
  gustMaxKmh: number | null;
  sunshineHours: number | null;
};

export type Conditions = {
  resortId: ResortId;
  /** ISO 8601 timestamp. */
  fetchedAt: string;
  source: 'primary' | 'fallback';
  utcOffsetSeconds: number;
  /** As modelled, including implausible values. `summarizeSnow` applies the plausibility rules. */
  snowBaseCm: number | null;
  /** Sum of the 72 hourly values before `fetchedAt`; `null` if any is missing. */
  snowfall72hCm: number | null;
  /** Snowfall in the hours of the fetch date that had elapsed at `fetchedAt`. */
  snowfallSoFarCm: number | null;
  /** Past and forecast days in ascending order of date. */
  days: DayWeather[];
};

export type ConditionsByResort = Readonly<Record<ResortId, Conditions>>;

/** Unknown days count as 0. */
export function sumSnowfallCm(days: readonly DayWeather[]): number {
  return sumBy(days, (day) => day.snowfallCm ?? 0);
}

/** The resort-local date on which `conditions` was fetched. */
export function getFetchDate(conditions: Conditions): IsoDate {
  return getDateAtOffset(Date.parse(conditions.fetchedAt), conditions.utcOffsetSeconds);
}

/** A `fetchedAt` later than `nowMs` means that the clock changed, so it counts as stale. */
export function isStale(conditions: Conditions, nowMs: number, maxAgeMs: number): boolean {
  const ageMs = nowMs - Date.parse(conditions.fetchedAt);
  return ageMs < 0 || ageMs > maxAgeMs;
}

/** The number of days before today that `cached` lacks, or holds only as a forecast. */
export function countMissingPastDays(cached: Conditions | null, nowMs: number): number {
  if (cached === null || Date.parse(cached.fetchedAt) > nowMs) return PAST_DAY_COUNT;
  const today = getDateAtOffset(nowMs, cached.utcOffsetSeconds);
  return clamp(countDaysBetween(getFetchDate(cached), today), 0, PAST_DAY_COUNT);
}

/** Returns the newer record, completed with the past days that its request left out. */
export function mergeConditions(
  cached: Conditions | null,
  fetched: Conditions,
  nowMs: number,
): Conditions {
  if (cached === null) return fetched;
  const cachedAtMs = Date.parse(cached.fetchedAt);
  if (Date.parse(fetched.fetchedAt) < cachedAtMs && cachedAtMs <= nowMs) return cached;

  const fetchDate = getFetchDate(fetched);
  const oldestDate = addDays(fetchDate, -PAST_DAY_COUNT);
  const firstFetchedDate = fetched.days[0]?.date ?? fetchDate;
  const earlierDays = cached.days.filter(
    ({ date }) => oldestDate <= date && date < firstFetchedDate,
  );
  return { ...fetched, days: [...earlierDays, ...fetched.days] };
}
