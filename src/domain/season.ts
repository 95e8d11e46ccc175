import type { IsoDate } from './dates';
import { HEMISPHERE_BY_REGION, type Hemisphere } from './regions';
import type { Resort } from './resort';

const SUMMER_BY_HEMISPHERE: Record<Hemisphere, { first: string; last: string }> = {
  N: { first: '06-01', last: '09-30' },
  S: { first: '12-01', last: '03-31' },
};

/** `first` and `last` are inclusive `MM-DD` bounds, and the span may wrap the new year. */
function isInAnnualSpan(date: IsoDate, first: string, last: string): boolean {
  const monthDay = date.slice('YYYY-'.length);
  return first <= last
    ? first <= monthDay && monthDay <= last
    : first <= monthDay || monthDay <= last;
}

export function isInSeason(resort: Resort, date: IsoDate): boolean {
  if (resort.season !== null)
    return isInAnnualSpan(date, resort.season.opens, resort.season.closes);
  if (resort.hasSummerSkiing) return true;
  const summer = SUMMER_BY_HEMISPHERE[HEMISPHERE_BY_REGION[resort.regionId]];
  return !isInAnnualSpan(date, summer.first, summer.last);
}

/** Resorts without season dates are no evidence that a region is open. */
export function isRegionInSeason(resorts: readonly Resort[], date: IsoDate): boolean {
  return resorts.some(
    (resort) => resort.isMain && resort.season !== null && isInSeason(resort, date),
  );
}
