import sortBy from 'lodash/sortBy';
import { getWeekday, isDateInRange, SATURDAY, SUNDAY, type IsoDate } from './dates';
import { HEMISPHERE_BY_REGION } from './regions';
import type { Pass, PassAccess, PassCondition, Resort } from './resort';

/** What a held pass gives at one resort on the ski dates. */
export type PassCoverage = {
  pass: Pass;
  validDates: IsoDate[];
  dayLimit: number;
  status: 'covered' | 'checkTerms' | 'dayLimit' | 'blackout' | 'notValid' | 'partlyValid';
};

const FIRST_MONTH_OF_NORTHERN_SEASON = 8;
const UNVERIFIABLE_CONDITIONS: readonly PassCondition[] = [
  'lodging',
  'lodging-at-weekends',
  'not-on-concert-days',
];

function isBlackedOut({ blackouts }: PassAccess, date: IsoDate): boolean {
  return Array.isArray(blackouts) && blackouts.some((range) => isDateInRange(date, range));
}

function isValidOn(pass: Pass, access: PassAccess, date: IsoDate): boolean {
  if (pass.validFrom !== null && date < pass.validFrom) return false;
  if (pass.validTo !== null && date > pass.validTo) return false;
  if (isBlackedOut(access, date)) return false;
  const weekday = getWeekday(date);
  if (access.conditions.includes('midweek')) return weekday !== SATURDAY && weekday !== SUNDAY;
  if (access.conditions.includes('no-saturdays')) return weekday !== SATURDAY;
  return true;
}

function isRosterOutdated({ season }: PassAccess, resort: Resort, date: IsoDate): boolean {
  const rosterEndYear = Number(season.slice(0, 4)) + (season.includes('-') ? 1 : 0);
  const endsNextYear =
    HEMISPHERE_BY_REGION[resort.regionId] === 'N' &&
    Number(date.slice(5, 7)) >= FIRST_MONTH_OF_NORTHERN_SEASON;
  return rosterEndYear < Number(date.slice(0, 4)) + (endsNextYear ? 1 : 0);
}

function hasUncertainTerms(access: PassAccess, resort: Resort, dates: readonly IsoDate[]): boolean {
  return (
    access.days === 'unknown' ||
    !Array.isArray(access.blackouts) ||
    access.conditions.some((condition) => UNVERIFIABLE_CONDITIONS.includes(condition)) ||
    dates.some((date) => isRosterOutdated(access, resort, date))
  );
}

function getCoverage(
  pass: Pass,
  access: PassAccess,
  resort: Resort,
  dates: readonly IsoDate[],
): PassCoverage {
  const validDates = dates.filter((date) => isValidOn(pass, access, date));
  const dayLimit = typeof access.days === 'number' ? access.days : Infinity;
  const coverage = { pass, validDates, dayLimit };

  if (dates.some((date) => isBlackedOut(access, date))) return { ...coverage, status: 'blackout' };
  if (validDates.length === 0) return { ...coverage, status: 'notValid' };
  if (validDates.length < dates.length) return { ...coverage, status: 'partlyValid' };
  if (dayLimit < dates.length) return { ...coverage, status: 'dayLimit' };
  if (hasUncertainTerms(access, resort, dates)) return { ...coverage, status: 'checkTerms' };
  return { ...coverage, status: 'covered' };
}

/** One entry for each of `heldPasses` whose roster includes `resort`. */
export function listPassCoverage(
  resort: Resort,
  heldPasses: readonly Pass[],
  dates: readonly IsoDate[],
): PassCoverage[] {
  return heldPasses.flatMap((pass) => {
    const access = resort.passAccess.find(({ passId }) => passId === pass.id);
    return access ? [getCoverage(pass, access, resort, dates)] : [];
  });
}

/** The number of `dates` that need a ticket once the passes' days are used. */
export function countPaidDays(
  coverages: readonly PassCoverage[],
  dates: readonly IsoDate[],
): number {
  if (coverages.length === 0) return dates.length;
  const balances = coverages.map(({ validDates, dayLimit }) => ({ validDates, days: dayLimit }));
  const balancesByDate = dates.map((date) =>
    balances.filter(({ validDates }) => validDates.includes(date)),
  );

  let paidDayCount = 0;
  // Dates with the fewest valid passes go first, so that limited days are spent where needed.
  for (const validBalances of sortBy(balancesByDate, 'length')) {
    const balance = validBalances.find(({ days }) => days > 0);
    if (balance) balance.days -= 1;
    else paidDayCount += 1;
  }
  return paidDayCount;
}

export function isOnHeldPass(resort: Resort, heldPasses: readonly Pass[]): boolean {
  return heldPasses.some((pass) => resort.passAccess.some(({ passId }) => passId === pass.id));
}
