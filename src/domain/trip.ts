import {
  addDays,
  countDaysBetween,
  getWeekday,
  isSameRange,
  SATURDAY,
  SUNDAY,
  type DateRange,
  type IsoDate,
} from './dates';

export const MAX_TRIP_DAY_COUNT = 30;
export const MAX_TRIP_LEAD_DAY_COUNT = 730;
export const MAX_PARTY_SIZE = 20;

/** The range holds the ski days. A `nightCount` of 0 is a day trip. */
export type Trip = DateRange & { nightCount: number };

/** "Now" scores the recent past and the next three days; a trip scores its own dates. */
export type ScoringMode = 'now' | 'trip';

export type Party = { skierCount: number; roomCount: number };

export const TRIP_SHORTCUTS = ['tomorrow', 'thisWeekend', 'nextWeekend'] as const;
export type TripShortcut = (typeof TRIP_SHORTCUTS)[number];

export function createTrip({ from, to }: DateRange): Trip {
  return { from, to, nightCount: countDaysBetween(from, to) };
}

/** The part of `trip` from `today` on, or `null` once the trip is past. */
export function getRemainingTrip(trip: Trip | null, today: IsoDate): Trip | null {
  if (trip === null || trip.to < today) return null;
  if (trip.from >= today) return trip;
  const nightCount = Math.max(0, trip.nightCount - countDaysBetween(trip.from, today));
  return { from: today, to: trip.to, nightCount };
}

export function getShortcutRange(shortcut: TripShortcut, today: IsoDate): DateRange {
  const weekday = getWeekday(today);
  const saturday = addDays(today, weekday === SUNDAY ? -1 : SATURDAY - weekday);
  switch (shortcut) {
    case 'tomorrow':
      return { from: addDays(today, 1), to: addDays(today, 1) };
    case 'thisWeekend':
      return { from: weekday === SUNDAY ? today : saturday, to: addDays(saturday, 1) };
    case 'nextWeekend':
      return { from: addDays(saturday, 7), to: addDays(saturday, 8) };
  }
}

export type DateRangeProblem = 'reversedDates' | 'tripTooLong' | 'pastDates' | 'tooFarAhead';

export function findDateRangeProblem(range: DateRange, today: IsoDate): DateRangeProblem | null {
  if (range.to < range.from) return 'reversedDates';
  if (countDaysBetween(range.from, range.to) >= MAX_TRIP_DAY_COUNT) return 'tripTooLong';
  if (range.to < today) return 'pastDates';
  if (countDaysBetween(today, range.from) > MAX_TRIP_LEAD_DAY_COUNT) return 'tooFarAhead';
  return null;
}

export function findShortcut(range: DateRange, today: IsoDate): TripShortcut | undefined {
  return TRIP_SHORTCUTS.find((shortcut) => isSameRange(range, getShortcutRange(shortcut, today)));
}
