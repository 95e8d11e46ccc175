import { z } from 'zod';
import { MINUTE_MS } from '../../../src/domain/dates';

/** Overpass answers a stock User-Agent with HTTP 406. */
const USER_AGENT = 'SkiResortComparison-CatalogRefresh/1.0';
/** Includes the time to read the body. */
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;

/** Sends a POST request if `form` is given, and otherwise a GET request. */
export function sendRequest(url: string, form?: URLSearchParams): Promise<Response> {
  return fetch(url, {
    method: form ? 'POST' : 'GET',
    body: form,
    headers: { 'User-Agent': USER_AGENT },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

/** Returns the result of `readBody`. Each error names the URL. */
export async function readResponse<Body>(
  response: Response,
  readBody: () => Promise<Body>,
): Promise<Body> {
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`${response.url} returned HTTP ${response.status}`);
  }
  try {
    return await readBody();
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : error;
    throw new Error(`${response.url} returned an invalid or truncated body`, { cause });
  }
}

export function readJson<Body>(response: Response, schema: z.ZodType<Body>): Promise<Body> {
  return readResponse(response, async () => schema.parse(await response.json()));
}
