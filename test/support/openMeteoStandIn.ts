import { InvalidQueryError, parseForecastQuery } from '../../dev/weather/forecastQuery';
import type { Site, WeatherModel } from '../../dev/weather/weatherModel';
import { buildWireLocations, serializeLocations } from '../../dev/weather/wireFormat';
import type { Fetch } from '../../src/adapters/openMeteo/fetchJson';
import type { Coordinates } from '../../src/domain/geo';
import type { Clock } from '../../src/ports';
import {
  applyFault,
  createErrorResponse,
  createRateLimitResponse,
  type Fault,
  type StandInResponse,
} from '../adapters/openMeteo/standIn/faults';
import { calculateQueryUnits, createRateLimiter } from '../adapters/openMeteo/standIn/rateLimiter';
import {
  applyWeatherScript,
  calmModel,
  type WeatherScript,
} from '../adapters/openMeteo/standIn/scriptedWeather';

export type { Fault };

/** With `isMalformed`, the resort's part of each response fails validation. */
export type ResortScript = WeatherScript & { isMalformed?: boolean };

/** `units` is the quota that the request was charged. */
export type LoggedRequest = { url: string; atMs: number; status: number; units: number };

export type OpenMeteoStandIn = ReturnType<typeof createOpenMeteoStandIn>;

type StandInOptions = { clock: Pick<Clock, 'getNowMs'>; model?: WeatherModel };

/** Open-Meteo's forecast endpoint with its quota, answering with synthetic weather. */
export function createOpenMeteoStandIn({ clock, model = calmModel }: StandInOptions) {
  const rateLimiter = createRateLimiter();
  const scriptsBySummit = new Map<string, ResortScript>();
  const requests: LoggedRequest[] = [];
  let faultQueue: { fault: Fault; remainingCount: number }[] = [];
  let responseGate = Promise.resolve();

  function getSiteWeather(site: Site) {
    const script = scriptsBySummit.get(getSummitKey(site));
    return script ? applyWeatherScript(model(site), script) : model(site);
  }

  function answerQuery(url: string, nowMs: number): { response: StandInResponse; units: number } {
    const reachedLimit = rateLimiter.findReachedLimit(nowMs);
    if (reachedLimit) return { response: createRateLimitResponse(reachedLimit), units: 0 };
    try {
      const query = parseForecastQuery(url);
      const locations = buildWireLocations(query, getSiteWeather, nowMs);
      const parts = query.sites.map((site, index) => ({
        ...locations[index],
        ...(scriptsBySummit.get(getSummitKey(site))?.isMalformed && { daily: 'malformed' }),
      }));
      return {
        response: { status: 200, body: serializeLocations(parts), delivery: 'complete' },
        units: calculateQueryUnits(query),
      };
    } catch (error) {
      if (!(error instanceof InvalidQueryError)) throw error;
      return { response: createErrorResponse(400, error.message), units: 1 };
    }
  }

  function takeFault() {
    const queued = faultQueue.find(({ remainingCount }) => remainingCount > 0);
    if (queued) queued.remainingCount -= 1;
    return queued?.fault;
  }

  function respond(url: string): StandInResponse {
    const atMs = clock.getNowMs();
    let chargedUnits = 0;

    function serveRequest() {
      const { response, units } = answerQuery(url, atMs);
      rateLimiter.chargeUnits(units, atMs);
      chargedUnits = units;
      return response;
    }

    const fault = takeFault();
    const response = fault ? applyFault(fault, serveRequest) : serveRequest();
    requests.push({ url, atMs, status: response.status, units: chargedUnits });
    return response;
  }

  const fetch: Fetch = async (url, { signal }) => {
    const { status, body, delivery } = respond(url);
    await responseGate;
    if (delivery === 'network-error') throw new TypeError('Network request failed');
    if (delivery === 'timeout' || signal.aborted) return rejectOnAbort(signal);
    return {
      status,
      headers: { get: () => null },
      text: async () => (delivery === 'stalled-body' ? rejectOnAbort(signal) : body),
    };
  };

  return {
    respond,
    fetch,
    requests: requests as readonly LoggedRequest[],
    listRateLimitedRequests: () => requests.filter(({ status }) => status === 429),
    /** Stricter than the absence of 429s, because the request that crosses a limit succeeds. */
    wasQuotaExceeded: rateLimiter.wasExceeded,

    /** Replaces any earlier script for the resort. */
    scriptResort(summit: Coordinates, script: ResortScript) {
      scriptsBySummit.set(getSummitKey(summit), script);
    },

    /** Faults apply in order of injection, one to a request. `requestCount` may be `Infinity`. */
    injectFault(fault: Fault, requestCount = 1) {
      faultQueue.push({ fault, remainingCount: requestCount });
    },

    clearFaults() {
      faultQueue = [];
    },

    /** Keeps later `fetch` calls in flight until the returned function is called. */
    holdResponses() {
      let releaseResponses = () => {};
      responseGate = new Promise((resolve) => (releaseResponses = resolve));
      return releaseResponses;
    },
  };
}

/** Requests carry coordinates with four decimals. */
function getSummitKey({ lat, lon }: Coordinates) {
  return `${lat.toFixed(4)},${lon.toFixed(4)}`;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    const rejectRequest = () => reject(new Error('The request was aborted'));
    if (signal.aborted) rejectRequest();
    signal.addEventListener('abort', rejectRequest);
  });
}
