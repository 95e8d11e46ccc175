import takeRightWhile from 'lodash/takeRightWhile';
import { getFetchDate, sumSnowfallCm, type Conditions, type DayWeather } from '../conditions';
import { countDaysBetween, DAY_MS, type IsoDate } from '../dates';

const SNOW_DAY_CM = 1;
/** Glacier cells of the weather models hold tens of metres of ice. */
const MAX_PLAUSIBLE_BASE_CM = 800;
const BARE_GROUND_CM = 5;
const LASTING_SNOWFALL_CM = 30;

export type SnowSummary = {
  baseCm: number | null;
  snowfall72hCm: number | null;
  /** 0 is today. `null` if none of the past 14 days had snow. */
  daysSinceSnowfall: number | null;
};

function getPlausibleBaseCm(baseCm: number | null, pastDays: readonly DayWeather[]): number | null {
  if (baseCm === null || baseCm > MAX_PLAUSIBLE_BASE_CM) return null;
  if (baseCm >= BARE_GROUND_CM) return baseCm;
  // Depth can drop to 0 where one weather model hands over to the next.
  const daysSinceThaw = takeRightWhile(pastDays, (day) => day.tMaxC === null || day.tMaxC <= 0);
  return sumSnowfallCm(daysSinceThaw) >= LASTING_SNOWFALL_CM ? null : Math.max(0, baseCm);
}

function getSnowfall72hCm(
  conditions: Conditions,
  pastDays: readonly DayWeather[],
  nowMs: number,
): number | null {
  const isUnderOneDayOld = Math.abs(nowMs - Date.parse(conditions.fetchedAt)) < DAY_MS;
  if (isUnderOneDayOld && conditions.snowfall72hCm !== null) return conditions.snowfall72hCm;
  const knownDays = pastDays.slice(-3).filter((day) => day.snowfallCm !== null);
  return knownDays.length === 3 ? sumSnowfallCm(knownDays) : null;
}

function countDaysSinceSnowfall(
  conditions: Conditions,
  pastDays: readonly DayWeather[],
  today: IsoDate,
): number | null {
  // Today's daily total includes hours still to come, so only the elapsed hours count.
  const snowedOnFetchDate = (conditions.snowfallSoFarCm ?? 0) >= SNOW_DAY_CM;
  if (snowedOnFetchDate && getFetchDate(conditions) === today) return 0;
  const lastSnowDay = pastDays.findLast((day) => (day.snowfallCm ?? 0) >= SNOW_DAY_CM);
  return lastSnowDay ? countDaysBetween(lastSnowDay.date, today) : null;
}

export function summarizeSnow(
  conditions: Conditions,
  pastDays: readonly DayWeather[],
  today: IsoDate,
  nowMs: number,
): SnowSummary {
  return {
    baseCm: getPlausibleBaseCm(conditions.snowBaseCm, pastDays),
    snowfall72hCm: getSnowfall72hCm(conditions, pastDays, nowMs),
    daysSinceSnowfall: countDaysSinceSnowfall(conditions, pastDays, today),
  };
}
