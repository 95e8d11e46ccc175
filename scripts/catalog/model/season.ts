import { countDaysBetween } from '../../../src/domain/dates';
import type { MonthThird, Season } from '../../../src/domain/resort';
import type { RowValues } from '../tables/schema';

/** `MM-DD`. */
type MonthDay = string;

/** A leap year, so that "late February" includes the 29th. */
const REFERENCE_YEAR = 2000;
const DAYS_IN_YEAR = 366;

function formatMonthDay(month: number, day: number): MonthDay {
  return new Date(Date.UTC(REFERENCE_YEAR, month - 1, day)).toISOString().slice(5, 10);
}

function getFirstDay({ month, third }: MonthThird): MonthDay {
  return formatMonthDay(month, { early: 1, mid: 11, late: 21 }[third]);
}

function getLastDay({ month, third }: MonthThird): MonthDay {
  // Day 0 is the last day of the previous month.
  if (third === 'late') return formatMonthDay(month + 1, 0);
  return formatMonthDay(month, { early: 10, mid: 20 }[third]);
}

/** Compares the short way round the year, so 12-20 is before 01-05. */
function isBefore(first: MonthDay, second: MonthDay): boolean {
  const dayCount = countDaysBetween(`${REFERENCE_YEAR}-${first}`, `${REFERENCE_YEAR}-${second}`);
  return (dayCount + DAYS_IN_YEAR) % DAYS_IN_YEAR < DAYS_IN_YEAR / 2;
}

/** Takes the earlier opening and the later closing of the dated and the usual season. */
export function buildSeason(row: RowValues<'seasons'>): Season {
  const usualOpening = { month: row.usual_opening_month, third: row.usual_opening_third };
  const usualClosing = { month: row.usual_closing_month, third: row.usual_closing_third };
  const usualOpens = getFirstDay(usualOpening);
  const usualCloses = getLastDay(usualClosing);
  const datedOpens = row.opens?.slice(5) ?? usualOpens;
  const datedCloses = row.closes?.slice(5) ?? usualCloses;
  return {
    opens: isBefore(datedOpens, usualOpens) ? datedOpens : usualOpens,
    closes: isBefore(datedCloses, usualCloses) ? usualCloses : datedCloses,
    usualOpening,
    usualClosing,
  };
}
