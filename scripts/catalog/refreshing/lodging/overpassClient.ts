import { z } from 'zod';
import { type IsoDate, SECOND_MS } from '../../../../src/domain/dates';
import { readJson, sendRequest } from '../http';
import type { RefreshOptions } from '../runRefresh';

const REQUEST_INTERVAL_MS = SECOND_MS;
/** 429 means that the quota is used up, and 504 that the server is busy. */
const RETRYABLE_STATUSES = [429, 504];
/** Overpass asks for at least 30 s after a 429. */
const RETRY_DELAYS_SECONDS = [30, 60, 120, 240];

const positionSchema = z.object({ lat: z.number(), lon: z.number() });

/** A node has `lat` and `lon`. A way or a relation has `center`. */
const elementSchema = positionSchema.partial().extend({
  type: z.enum(['node', 'way', 'relation']),
  id: z.int(),
  center: positionSchema.optional(),
  tags: z.record(z.string(), z.string()).default({}),
});

const responseSchema = z.object({
  osm3s: z.object({ timestamp_osm_base: z.iso.datetime() }),
  elements: z.array(elementSchema),
  remark: z.string().optional(),
});

export type OverpassElement = z.output<typeof elementSchema>;

async function sendWithRetries(
  form: URLSearchParams,
  { url, log, sleep }: RefreshOptions,
): Promise<Response> {
  for (const delaySeconds of RETRY_DELAYS_SECONDS) {
    const response = await sendRequest(url, form);
    if (!RETRYABLE_STATUSES.includes(response.status)) return response;
    await response.body?.cancel();
    log(`HTTP ${response.status}. Retrying in ${delaySeconds} s.`);
    await sleep(delaySeconds * SECOND_MS);
  }
  return sendRequest(url, form);
}

/** Overpass forbids parallel requests, so await each call. `date` is that of the map data. */
export async function queryOverpass(
  query: string,
  options: RefreshOptions,
): Promise<{ date: IsoDate; elements: OverpassElement[] }> {
  await options.sleep(REQUEST_INTERVAL_MS);
  const response = await sendWithRetries(new URLSearchParams({ data: query }), options);
  const { osm3s, elements, remark } = await readJson(response, responseSchema);
  // A query that exceeds its time or memory returns HTTP 200, with a remark and partial elements.
  if (remark !== undefined) throw new Error(`${options.url} returned a remark: ${remark}`);
  return { date: osm3s.timestamp_osm_base.slice(0, 'YYYY-MM-DD'.length), elements };
}
