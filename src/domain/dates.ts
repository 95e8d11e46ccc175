import memoize from 'lodash/memoize';

/** A calendar date as `YYYY-MM-DD`, without a time zone. String order is date order. */
export type IsoDate = string;

/** Both ends are inclusive. */
export type DateRange = { from: IsoDate; to: IsoDate };

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const SUNDAY = 0;
export const SATURDAY = 6;

// Scoring asks for the same few dates once for each resort, and `toISOString` is slow.
const formatEpochDay = memoize((epochDay: number) =>
  new Date(epochDay * DAY_MS).toISOString().slice(0, 10),
);

export function getDateAtOffset(timestampMs: number, utcOffsetSeconds: number): IsoDate {
  return formatEpochDay(Math.floor((timestampMs + utcOffsetSeconds * SECOND_MS) / DAY_MS));
}

/** The date in the device's time zone. */
export function getDeviceDate(timestampMs: number): IsoDate {
  return getDateAtOffset(timestampMs, -new Date(timestampMs).getTimezoneOffset() * 60);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getDateAtOffset(Date.parse(date) + dayCount * DAY_MS, 0);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function listDates({ from, to }: DateRange): IsoDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function isDateInRange(date: IsoDate, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.from === second.from && first.to === second.to;
}
