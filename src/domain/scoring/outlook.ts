import {
  FORECAST_DAY_COUNT,
  PAST_DAY_COUNT,
  type Conditions,
  type DayWeather,
} from '../conditions';
import { isDateInRange, type IsoDate } from '../dates';
import type { Resort } from '../resort';
import type { ScoringMode, Trip } from '../trip';
import { getTripFreshSnow, type FreshSnow } from './freshSnow';
import { summarizeSnow, type SnowSummary } from './snow';
import { summarizeWeather, type WeatherSummary } from './weather';

const NOW_WEATHER_DAY_COUNT = 3;

/** The window to score. A `trip` of `null` is "Now". */
export type When = { nowMs: number; trip: Trip | null };

/** A resort's conditions, read for one window. */
export type Outlook = {
  mode: ScoringMode;
  pastDays: DayWeather[];
  /** From the resort's current date on. Never empty. */
  forecastDays: DayWeather[];
  snow: SnowSummary;
  freshSnow: FreshSnow | null;
  weather: WeatherSummary | null;
};

/** Returns `null` if every day of `conditions` is before `today`. */
export function getOutlook(
  resort: Resort,
  conditions: Conditions,
  today: IsoDate,
  { nowMs, trip }: When,
): Outlook | null {
  const { days } = conditions;
  const todayIndex = days.findIndex((day) => day.date >= today);
  if (todayIndex === -1) return null;
  const forecastDays = days.slice(todayIndex, todayIndex + FORECAST_DAY_COUNT);
  const pastDays = days.slice(Math.max(0, todayIndex - PAST_DAY_COUNT), todayIndex);
  const snow = summarizeSnow(conditions, pastDays, today, nowMs);

  if (trip === null) {
    const recentCm = snow.snowfall72hCm;
    const freshSnow = recentCm === null ? null : { totalCm: recentCm, scoredCm: recentCm };
    const weather = summarizeWeather(forecastDays.slice(0, NOW_WEATHER_DAY_COUNT), resort, 'now');
    return { mode: 'now', pastDays, forecastDays, snow, freshSnow, weather };
  }

  const skiDays = days.filter((day) => isDateInRange(day.date, trip));
  const freshSnow = getTripFreshSnow(days, skiDays, today);
  const weather = summarizeWeather(skiDays, resort, 'trip');
  return { mode: 'trip', pastDays, forecastDays, snow, freshSnow, weather };
}
