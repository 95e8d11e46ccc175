import { SECOND_MS } from '../../domain/dates';
import type { Clock } from '../../ports';
import { createRefusal, type Refusal } from './refusal';

const TIMEOUT_MS = 10 * SECOND_MS;
/** In bytes as declared, and in characters as decoded. A full batch takes about 150,000. */
export const MAX_BODY_LENGTH = 1_000_000;

export type HttpResponse = {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
};

/** The subset of the standard `fetch` that the client uses. */
export type Fetch = (url: string, init: { signal: AbortSignal }) => Promise<HttpResponse>;

export type Transport = { fetch: Fetch; clock: Clock };

/** The `detail` of a refusal for an HTTP status includes the response body. */
export type JsonResult = { kind: 'received'; json: unknown } | Refusal;

/** Sends one GET request. The timeout covers the body as well as the headers. Never rejects. */
export function fetchJson(url: string, { fetch, clock }: Transport): Promise<JsonResult> {
  return new Promise((resolve) => {
    const controller = new AbortController();
    const cancelTimeout = clock.startTimer(TIMEOUT_MS, () => {
      settleRequest(createRefusal('timeout', `no complete response within ${TIMEOUT_MS} ms`));
    });

    function settleRequest(result: JsonResult): void {
      cancelTimeout();
      resolve(result);
      // Stops the download of a body that is too late or too large.
      if (result.kind === 'refused') controller.abort();
    }

    requestJson(url, fetch, controller.signal).then(settleRequest, (error: unknown) => {
      settleRequest(createRefusal('network-error', String(error)));
    });
  });
}

async function requestJson(url: string, fetch: Fetch, signal: AbortSignal): Promise<JsonResult> {
  const response = await fetch(url, { signal }).catch(() => null);
  if (response === null) return createRefusal('unreachable', 'the connection failed');
  const declaredLength = Number(response.headers.get('content-length'));
  if (declaredLength > MAX_BODY_LENGTH) return refuseLength(declaredLength);
  const body = await response.text();
  if (body.length > MAX_BODY_LENGTH) return refuseLength(body.length);
  if (response.status !== 200) return refuseStatus(response.status, body);

  try {
    return { kind: 'received', json: JSON.parse(body) };
  } catch (error) {
    // A failure after the headers are sent leaves status 200 and ends the body in plain text.
    return createRefusal('invalid-json', String(error));
  }
}

function refuseLength(length: number): Refusal {
  return createRefusal('response-too-large', `body length ${length} exceeds ${MAX_BODY_LENGTH}`);
}

function refuseStatus(status: number, body: string): Refusal {
  const detail = `HTTP ${status}: ${body}`;
  if (status === 429) return createRefusal('rate-limited', detail);
  return createRefusal(status >= 500 ? 'server-error' : 'request-rejected', detail);
}
