import type { Conditions, DayWeather } from '../../src/domain/conditions';
import type { ForecastBatch, ForecastRequest, ForecastSource } from '../../src/ports';

const SNOW_CM_PER_PRECIPITATION_MM = 1;

/** Estimates conditions from each request's cached record, without a network call. */
export const localFallbackSource: ForecastSource = {
  fetchConditions(requests, options) {
    if (!options.signal.aborted && requests.length > 0) options.onBatch(estimateBatch(requests));
    return Promise.resolve();
  },
};

function estimateBatch(requests: readonly ForecastRequest[]): ForecastBatch {
  return {
    conditions: requests.flatMap(({ cached }) => (cached ? [estimateConditions(cached)] : [])),
    failedResortIds: requests.filter(({ cached }) => !cached).map(({ resort }) => resort.id),
  };
}

/** The base and the hourly sums describe the time of `fetchedAt`, so they carry over with it. */
function estimateConditions(cached: Conditions): Conditions {
  const days = cached.days.map((day) => ({ ...day, snowfallCm: estimateSnowfallCm(day) }));
  return { ...cached, source: 'fallback', days };
}

/** A day that lacks an input keeps its cached snowfall. */
function estimateSnowfallCm(day: DayWeather): number | null {
  const { precipitationMm, tMinC, tMaxC } = day;
  if (precipitationMm === null || tMinC === null || tMaxC === null) return day.snowfallCm;
  const meanTemperatureC = (tMinC + tMaxC) / 2;
  return meanTemperatureC <= 0 ? precipitationMm * SNOW_CM_PER_PRECIPITATION_MM : 0;
}
