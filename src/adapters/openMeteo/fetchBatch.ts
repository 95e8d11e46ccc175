import { SECOND_MS } from '../../domain/dates';
import type { ForecastBatch, ForecastOptions } from '../../ports';
import { fetchJson, type Transport } from './fetchJson';
import type { Pacer } from './pacer';
import { getRateLimitEndMs } from './quota';
import { readResponse, type ResponseReading } from './readResponse';
import type { RefusalCause } from './refusal';
import { buildRequestUrl, countQuotaUnits, type Endpoint, type RequestBatch } from './request';
import { waitUnlessAborted } from './waitUnlessAborted';

const RETRY_DELAY_MS = 5 * SECOND_MS;
const RETRIED_CAUSES: readonly RefusalCause[] = ['rate-limited', 'server-error', 'invalid-json'];
/** The server charges before it sends the body, so any other failure may have been charged. */
const UNCHARGED_CAUSES: readonly RefusalCause[] = ['rate-limited', 'unreachable'];

type BatchContext = Endpoint &
  Transport &
  Pick<ForecastOptions, 'signal' | 'quotaLog'> & { pacer: Pacer };

/**
 * Sends `batch`, with at most one retry. Resolves with `null` if it is aborted before it is sent.
 * An abort after that cancels only the retry.
 */
export async function fetchBatch(
  batch: RequestBatch,
  context: BatchContext,
): Promise<ForecastBatch | null> {
  const reading = await sendBatch(batch, context);
  if (reading === null) return null;

  const shouldRetry = reading.kind === 'refused' && RETRIED_CAUSES.includes(reading.cause);
  const retryReading = shouldRetry ? await retryBatch(batch, context) : null;
  return buildForecastBatch(batch, retryReading ?? reading);
}

async function sendBatch(
  batch: RequestBatch,
  context: BatchContext,
): Promise<ResponseReading | null> {
  const reservation = await context.pacer.reserveUnits(countQuotaUnits(batch), context);
  if (reservation === null) return null;

  // With the send time as `fetchedAt`, a slow response cannot pass for newer than a later one.
  const sentAtMs = context.clock.getNowMs();
  const result = await fetchJson(buildRequestUrl(context, batch), context);

  if (result.kind === 'refused' && UNCHARGED_CAUSES.includes(result.cause))
    reservation.refundUnits();
  else reservation.chargeUnits();

  if (result.kind === 'refused') return result;
  const resortIds = batch.resorts.map(({ id }) => id);
  return readResponse(result.json, resortIds, sentAtMs);
}

async function retryBatch(
  batch: RequestBatch,
  context: BatchContext,
): Promise<ResponseReading | null> {
  const { clock, pacer, signal } = context;
  const hasWaited = await waitUnlessAborted<true>(signal, (deliver) =>
    clock.startTimer(RETRY_DELAY_MS, () => deliver(true)),
  );
  if (!hasWaited) return null;

  const reading = await sendBatch(batch, context);
  if (reading?.kind === 'refused' && reading.cause === 'rate-limited') {
    pacer.pauseUntil(getRateLimitEndMs(reading.detail, clock.getNowMs()));
  }
  return reading;
}

function buildForecastBatch({ resorts }: RequestBatch, reading: ResponseReading): ForecastBatch {
  const locations = reading.kind === 'read' ? reading.locations : [];
  return {
    conditions: locations.flatMap((location) =>
      location.kind === 'read' ? [location.conditions] : [],
    ),
    failedResortIds: resorts
      .filter((_, index) => locations[index]?.kind !== 'read')
      .map(({ id }) => id),
  };
}
