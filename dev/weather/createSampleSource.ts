import { createOpenMeteoSource } from '../../src/adapters/openMeteo/createOpenMeteoSource';
import type { HttpResponse } from '../../src/adapters/openMeteo/fetchJson';
import type { Clock, ForecastSource, QuotaLog } from '../../src/ports';
import { parseForecastQuery } from './forecastQuery';
import { createStormModel, type StormOptions } from './stormModel';
import { buildWireLocations, serializeLocations } from './wireFormat';

/** Never contacted. The `.invalid` domain is reserved and cannot resolve. */
const SAMPLE_URL = 'https://sample-weather.invalid/v1/forecast';

/** Sample weather uses none of the real quota, so it neither waits for it nor is logged in it. */
const EMPTY_QUOTA_LOG: QuotaLog = { readEntries: () => [], writeEntries: () => undefined };

/** The real Open-Meteo client, reading generated storms through an in-memory `fetch`. */
export function createSampleSource(clock: Clock, stormOptions?: StormOptions): ForecastSource {
  const model = createStormModel(stormOptions);

  function fetchSample(url: string): Promise<HttpResponse> {
    const locations = buildWireLocations(parseForecastQuery(url), model, clock.getNowMs());
    const body = serializeLocations(locations);
    return Promise.resolve({
      status: 200,
      headers: { get: () => null },
      text: () => Promise.resolve(body),
    });
  }

  const client = createOpenMeteoSource({
    url: SAMPLE_URL,
    apiKey: null,
    clock,
    fetch: fetchSample,
  });
  return {
    isSample: true,
    fetchConditions: (requests, options) =>
      client.fetchConditions(requests, { ...options, quotaLog: EMPTY_QUOTA_LOG }),
  };
}
