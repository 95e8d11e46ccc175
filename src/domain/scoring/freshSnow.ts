import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';
import { sumSnowfallCm, type DayWeather } from '../conditions';
import { countDaysBetween, type IsoDate } from '../dates';
import { hasLiftClosingGusts } from './weather';

/** Snow is fresh on the day that it falls and on this many days after. */
const FRESH_DAY_COUNT = 2;
const CONFIDENCE_LOSS_PER_DAY = 0.05;
const CLOSED_LIFTS_MULTIPLIER = 0.2;

export type FreshSnow = {
  /** The snowfall to display. */
  totalCm: number;
  /** The value to score. On a trip it is the mean per ski day, discounted for lead time and gusts. */
  scoredCm: number;
};

function getDiscountedSnowfallCm(day: DayWeather, today: IsoDate): number {
  if (!day.snowfallCm) return 0;
  const leadDayCount = Math.max(0, countDaysBetween(today, day.date));
  return day.snowfallCm * Math.max(0, 1 - CONFIDENCE_LOSS_PER_DAY * leadDayCount);
}

/** `skiDays` are elements of `days`. Returns `null` if none of them has a snowfall value. */
export function getTripFreshSnow(
  days: readonly DayWeather[],
  skiDays: readonly DayWeather[],
  today: IsoDate,
): FreshSnow | null {
  const knownSkiDays = skiDays.filter((day) => day.snowfallCm !== null);
  if (knownSkiDays.length === 0) return null;

  function listContributingDays(skiDay: DayWeather): DayWeather[] {
    const index = days.indexOf(skiDay);
    return days.slice(Math.max(0, index - FRESH_DAY_COUNT), index + 1);
  }

  function getSkiableCm(skiDay: DayWeather): number {
    const freshCm = sumBy(listContributingDays(skiDay), (day) =>
      getDiscountedSnowfallCm(day, today),
    );
    return hasLiftClosingGusts(skiDay) ? freshCm * CLOSED_LIFTS_MULTIPLIER : freshCm;
  }

  const contributingDays = [...new Set(knownSkiDays.flatMap(listContributingDays))];
  return {
    totalCm: sumSnowfallCm(contributingDays),
    scoredCm: meanBy(knownSkiDays, getSkiableCm),
  };
}
