import chunk from 'lodash/chunk';
import { countMissingPastDays, FORECAST_DAY_COUNT } from '../../domain/conditions';
import type { ForecastRequest } from '../../ports';

/** The length of the hourly columns: the latest full hour and the 71 before it. */
export const HOUR_COUNT = 72;

const BATCH_SIZE = 40;
/** One past day costs no more than none, and covers a midnight that passes in the queue. */
const MIN_PAST_DAY_COUNT = 1;
/** One quota unit buys 10 variables over 14 days for one location. */
const VARIABLE_DAYS_PER_UNIT = 140;

const HOURLY_VARIABLES = ['snowfall', 'snow_depth'];
const DAILY_VARIABLES = [
  'snowfall_sum',
  'precipitation_sum',
  'temperature_2m_max',
  'temperature_2m_min',
  'wind_speed_10m_max',
  'wind_gusts_10m_max',
  'sunshine_duration',
];

export type Endpoint = { url: string; apiKey: string | null };

/** The resorts of one HTTP request. */
export type RequestBatch = { resorts: ForecastRequest['resort'][]; pastDayCount: number };

/**
 * `past_days` sets the cost of every resort in a request, so only resorts that lack the same number
 * of days share a batch. Each such group keeps the order of `requests`.
 */
export function planBatches(requests: readonly ForecastRequest[], nowMs: number): RequestBatch[] {
  const resortsByPastDayCount = new Map<number, RequestBatch['resorts']>();
  for (const { resort, cached } of requests) {
    const pastDayCount = Math.max(MIN_PAST_DAY_COUNT, countMissingPastDays(cached, nowMs));
    const group = resortsByPastDayCount.get(pastDayCount) ?? [];
    group.push(resort);
    resortsByPastDayCount.set(pastDayCount, group);
  }
  return [...resortsByPastDayCount].flatMap(([pastDayCount, group]) =>
    chunk(group, BATCH_SIZE).map((resorts) => ({ resorts, pastDayCount })),
  );
}

export function countQuotaUnits({ resorts, pastDayCount }: RequestBatch): number {
  const variableCount = HOURLY_VARIABLES.length + DAILY_VARIABLES.length;
  const dayCount = pastDayCount + FORECAST_DAY_COUNT;
  return resorts.length * Math.max(1, (variableCount * dayCount) / VARIABLE_DAYS_PER_UNIT);
}

export function buildRequestUrl(
  { url, apiKey }: Endpoint,
  { resorts, pastDayCount }: RequestBatch,
): string {
  const parameters = [
    `latitude=${resorts.map(({ summit }) => summit.lat.toFixed(4)).join(',')}`,
    `longitude=${resorts.map(({ summit }) => summit.lon.toFixed(4)).join(',')}`,
    `elevation=${resorts.map(({ summitElevM }) => summitElevM).join(',')}`,
    `hourly=${HOURLY_VARIABLES.join(',')}`,
    `past_hours=${HOUR_COUNT - 1}`,
    'forecast_hours=1',
    `daily=${DAILY_VARIABLES.join(',')}`,
    `past_days=${pastDayCount}`,
    `forecast_days=${FORECAST_DAY_COUNT}`,
    'timezone=auto',
  ];
  if (apiKey !== null) parameters.push(`apikey=${encodeURIComponent(apiKey)}`);
  return `${url}${url.includes('?') ? '&' : '?'}${parameters.join('&')}`;
}
