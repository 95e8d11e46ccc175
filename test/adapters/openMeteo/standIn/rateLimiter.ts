import type { ForecastQuery } from '../../../../dev/weather/forecastQuery';

// Written from the service's rules without importing the client's, so that the two can disagree.

export const RATE_LIMIT_REASONS = {
  minute: 'Minutely API request limit exceeded. Please try again in one minute.',
  hour: 'Hourly API request limit exceeded. Please try again in the next hour.',
  day: 'Daily API request limit exceeded. Please try again tomorrow.',
  concurrency: 'Too many concurrent requests',
};

export type RateLimit = keyof typeof RATE_LIMIT_REASONS;

const WINDOWS = [
  { limit: 'minute', durationMs: 60_000, maxUnits: 600 },
  { limit: 'hour', durationMs: 3_600_000, maxUnits: 5_000 },
  { limit: 'day', durationMs: 86_400_000, maxUnits: 10_000 },
] as const;

const ROUNDING_TOLERANCE_UNITS = 1e-6;

export function calculateQueryUnits(query: ForecastQuery) {
  const variableCount = query.hourlyVariables.length + query.dailyVariables.length;
  const dayCount = query.pastDayCount + query.forecastDayCount;
  return query.sites.length * Math.max(1, (variableCount / 10) * Math.max(1, dayCount / 14));
}

/** Fixed windows that clear each minute, on the hour and at 00:00 UTC. */
export function createRateLimiter() {
  const counters = WINDOWS.map((window) => ({ ...window, windowIndex: 0, usedUnits: 0 }));
  let wasExceeded = false;

  function clearEndedWindows(nowMs: number) {
    for (const counter of counters) {
      const windowIndex = Math.floor(nowMs / counter.durationMs);
      if (windowIndex !== counter.windowIndex) counter.usedUnits = 0;
      counter.windowIndex = windowIndex;
    }
  }

  return {
    /** Only earlier use counts, so the request that crosses a limit succeeds. */
    findReachedLimit(nowMs: number): RateLimit | undefined {
      clearEndedWindows(nowMs);
      return counters.find(({ usedUnits, maxUnits }) => usedUnits >= maxUnits)?.limit;
    },

    chargeUnits(units: number, nowMs: number) {
      clearEndedWindows(nowMs);
      for (const counter of counters) {
        counter.usedUnits += units;
        wasExceeded ||= counter.usedUnits > counter.maxUnits + ROUNDING_TOLERANCE_UNITS;
      }
    },

    wasExceeded: () => wasExceeded,
  };
}
