import isString from 'lodash/isString';
import pickBy from 'lodash/pickBy';
import { z } from 'zod/v3';
import type { IsoDate } from './dates';
import { REGION_IDS, type RegionId } from './regions';
import type { ResortId } from './resort';
import { createTrip, findDateRangeProblem, type DateRangeProblem, type Trip } from './trip';
import { FACTORS, type Weights } from './weights';

export const APP_SCHEME = 'wheretoski';
export const MAX_ADDRESS_LENGTH = 2000;

export type AddressProblem =
  DateRangeProblem | 'invalidDates' | 'unknownRegion' | 'invalidWeights' | 'addressTooLong';

/** What an address asks to see. Each value present is shown in place of the saved one. */
export type AddressOverrides = { regionId?: RegionId; trip?: Trip | null; weights?: Weights };

export type AddressQuery = Partial<Record<'region' | 'from' | 'to' | 'weights', string>>;

export type ParsedAddress = { overrides: AddressOverrides; problem: AddressProblem | null };

const NOTHING_PARSED: ParsedAddress = { overrides: {}, problem: null };
const dateRangeSchema = z.object({ from: z.string().date(), to: z.string().date() });

function parseRegion(value: string | undefined): ParsedAddress {
  if (!value) return NOTHING_PARSED;
  const regionId = REGION_IDS.find((id) => id === value.toLowerCase());
  if (regionId === undefined) return { overrides: {}, problem: 'unknownRegion' };
  return { overrides: { regionId }, problem: null };
}

function parseTrip(
  from: string | undefined,
  to: string | undefined,
  today: IsoDate,
): ParsedAddress {
  if (!from && !to) return NOTHING_PARSED;
  const range = dateRangeSchema.safeParse({ from, to: to ?? from });
  if (!range.success) return { overrides: { trip: null }, problem: 'invalidDates' };
  const problem = findDateRangeProblem(range.data, today);
  return { overrides: { trip: problem === null ? createTrip(range.data) : null }, problem };
}

/** One digit for each factor, in the order of `FACTORS`. */
function encodeWeights(weights: Weights): string {
  return FACTORS.map((factor) => weights[factor]).join('');
}

function parseWeights(value: string | undefined): ParsedAddress {
  if (!value) return NOTHING_PARSED;
  if (!/^[0-5]{5}$/.test(value)) return { overrides: {}, problem: 'invalidWeights' };
  const entries = FACTORS.map((factor, index) => [factor, Number(value[index])]);
  // A shared ranking without dates is a ranking for Now, whatever trip the reader has saved.
  return {
    overrides: { weights: Object.fromEntries(entries) as Weights, trip: null },
    problem: null,
  };
}

/** Reads the query of `url`. A refused parameter does not discard the valid ones. */
export function parseAddress(url: string, today: IsoDate): ParsedAddress {
  if (url.length > MAX_ADDRESS_LENGTH) return { overrides: {}, problem: 'addressTooLong' };
  const query = new URLSearchParams(/\?([^#]*)/.exec(url)?.[1] ?? '');
  const getParameter = (name: string): string | undefined => query.get(name)?.trim();

  const region = parseRegion(getParameter('region'));
  const weights = parseWeights(getParameter('weights'));
  const trip = parseTrip(getParameter('from'), getParameter('to'), today);
  return {
    overrides: { ...region.overrides, ...weights.overrides, ...trip.overrides },
    problem: region.problem ?? trip.problem ?? weights.problem,
  };
}

/** Reads comma-separated slugs, ignoring case, spaces and repeats. A repeated parameter is an array. */
export function parseResortIds(value: string | readonly string[]): ResortId[] {
  const resortIds = String(value)
    .split(',')
    .map((slug) => slug.trim().toLowerCase());
  return [...new Set(resortIds)].filter((resortId) => resortId !== '');
}

/** The inverse of `parseAddress`. An absent override is `undefined`. */
export function encodeOverrides({ regionId, trip, weights }: AddressOverrides): AddressQuery {
  return {
    region: regionId,
    from: trip?.from,
    to: trip?.to,
    weights: weights && encodeWeights(weights),
  };
}

function buildPath(path: string, parameters: Record<string, string | undefined>): string {
  const query = new URLSearchParams(pickBy(parameters, isString)).toString();
  return query === '' ? path : `${path}?${query}`;
}

export function buildRankingPath(regionId: RegionId, weights: Weights, trip: Trip | null): string {
  return buildPath('/', encodeOverrides({ regionId, weights, trip }));
}

export function buildResortPath(resortId: ResortId, trip: Trip | null): string {
  return buildPath(`/resort/${resortId}`, encodeOverrides({ trip }));
}

export function buildComparePath(resortIds: readonly ResortId[], trip: Trip | null): string {
  return buildPath('/compare', { resorts: resortIds.join(','), ...encodeOverrides({ trip }) });
}
