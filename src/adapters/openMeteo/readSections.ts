import type { Conditions, DayWeather } from '../../domain/conditions';
import { getDateAtOffset, SECOND_MS } from '../../domain/dates';
import { HOUR_COUNT } from './request';
import type { DailySection, HourlySection } from './responseSchema';

const CM_PER_M = 100;
const HOURS_PER_SECOND = 1 / 3600;

type RecentSnow = Pick<Conditions, 'snowBaseCm' | 'snowfall72hCm' | 'snowfallSoFarCm'>;

export function readDays(daily: DailySection): DayWeather[] {
  return daily.time.map((date, index) => ({
    date,
    snowfallCm: daily.snowfall_sum?.[index] ?? null,
    precipitationMm: daily.precipitation_sum?.[index] ?? null,
    tMinC: daily.temperature_2m_min?.[index] ?? null,
    tMaxC: daily.temperature_2m_max?.[index] ?? null,
    windMaxKmh: daily.wind_speed_10m_max?.[index] ?? null,
    gustMaxKmh: daily.wind_gusts_10m_max?.[index] ?? null,
    sunshineHours: convertUnit(daily.sunshine_duration?.[index] ?? null, HOURS_PER_SECOND),
  }));
}

export function readRecentSnow(
  { time, snowfall = [], snow_depth: snowDepth = [] }: HourlySection,
  fetchedAtMs: number,
  utcOffsetSeconds: number,
): RecentSnow {
  const elapsedCount = countElapsedHours(time, fetchedAtMs + utcOffsetSeconds * SECOND_MS);
  const today = getDateAtOffset(fetchedAtMs, utcOffsetSeconds);
  // Each hourly value covers the hour before its timestamp.
  const elapsedSnowfall = snowfall.slice(0, elapsedCount);
  const recentSnowfall = elapsedSnowfall.slice(-HOUR_COUNT);
  const todaySnowfall = elapsedSnowfall.filter((_, index) => time[index]?.startsWith(today));
  return {
    snowBaseCm: convertUnit(snowDepth[elapsedCount - 1] ?? null, CM_PER_M),
    snowfall72hCm: recentSnowfall.length === HOUR_COUNT ? sumValues(recentSnowfall) : null,
    snowfallSoFarCm: todaySnowfall.length > 0 ? sumValues(todaySnowfall) : null,
  };
}

/**
 * The requested range ends at the server's latest full hour, whatever the device clock says.
 * Any other range may extend into the forecast, so it is cut at `localNowMs`.
 */
function countElapsedHours(localTimes: readonly string[], localNowMs: number): number {
  if (localTimes.length === HOUR_COUNT) return HOUR_COUNT;
  return localTimes.filter((localTime) => Date.parse(`${localTime}Z`) <= localNowMs).length;
}

/** One unknown value makes the sum unknown. */
function sumValues(values: readonly (number | null)[]): number | null {
  let total = 0;
  for (const value of values) {
    if (value === null) return null;
    total += value;
  }
  return roundToHundredths(total);
}

function convertUnit(value: number | null, factor: number): number | null {
  return value === null ? null : roundToHundredths(value * factor);
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}
