import range from 'lodash/range';
import { createOpenMeteoSource } from '../../../src/adapters/openMeteo/createOpenMeteoSource';
import type { Conditions } from '../../../src/domain/conditions';
import type {
  ForecastBatch,
  ForecastRequest,
  ForecastSource,
  QuotaEntry,
  QuotaLog,
} from '../../../src/ports';
import { createFakeClock } from '../../support/fakeClock';
import { createOpenMeteoStandIn } from '../../support/openMeteoStandIn';

export const START_MS = Date.parse('2027-01-08T10:20:30Z');
export const ENDPOINT = { url: 'https://weather.test/v1/forecast', apiKey: null };

/** Synthetic resorts named `resort-0`, `resort-1` and so on. */
export function buildRequests(resortCount: number, cached: Conditions | null = null) {
  return range(resortCount).map((index) => buildRequest(index, cached));
}

export function buildRequest(index: number, cached: Conditions | null = null): ForecastRequest {
  const summit = { lat: 45 + index / 1000, lon: 7 };
  return { resort: { id: `resort-${index}`, summit, summitElevM: 2000 + index }, cached };
}

export function buildCached(fetchedAt: string, overrides: Partial<Conditions> = {}): Conditions {
  return {
    resortId: 'resort-0',
    fetchedAt,
    source: 'primary',
    utcOffsetSeconds: 0,
    snowBaseCm: 100,
    snowfall72hCm: 0,
    snowfallSoFarCm: 0,
    days: [],
    ...overrides,
  };
}

export function createQuotaLog(initialEntries: readonly QuotaEntry[] = []): QuotaLog {
  let entries = initialEntries;
  return {
    readEntries: () => entries,
    writeEntries(newEntries) {
      entries = newEntries;
    },
  };
}

/** Starts `fetchConditions` and records all that it reports. */
export function recordCall(
  source: ForecastSource,
  requests: readonly ForecastRequest[],
  quotaLog = createQuotaLog(),
) {
  const controller = new AbortController();
  const call = {
    conditions: [] as Conditions[],
    failedResortIds: [] as string[],
    pauses: [] as (number | null)[],
    isResolved: false,
    abort: () => controller.abort(),
  };
  const options = {
    signal: controller.signal,
    quotaLog,
    onBatch({ conditions, failedResortIds }: ForecastBatch) {
      call.conditions.push(...conditions);
      call.failedResortIds.push(...failedResortIds);
    },
    onPause: (resumesAtMs: number | null) => call.pauses.push(resumesAtMs),
  };
  void source.fetchConditions(requests, options).then(() => (call.isResolved = true));
  return call;
}

/** The real client, connected to the stand-in on a fake clock. */
export function setUpClient(quotaEntries: QuotaEntry[] = []) {
  const clock = createFakeClock(START_MS);
  const server = createOpenMeteoStandIn({ clock });
  const quotaLog = createQuotaLog(quotaEntries);
  const createSource = () => createOpenMeteoSource({ ...ENDPOINT, clock, fetch: server.fetch });
  let source = createSource();

  return {
    clock,
    server,
    quotaLog,
    startCall: (requests: readonly ForecastRequest[]) => recordCall(source, requests, quotaLog),
    listSendOffsetsMs: () => server.requests.map(({ atMs }) => atMs - START_MS),
    restartClient() {
      source = createSource();
    },
  };
}
