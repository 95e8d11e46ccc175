import { getBounds, getBoundsOfDistance } from 'geolib';
import groupBy from 'lodash/groupBy';
import uniqWith from 'lodash/uniqWith';
import type { IsoDate } from '../../../../src/domain/dates';
import { type Coordinates, getDistanceM } from '../../../../src/domain/geo';
import type { LodgingType } from '../../../../src/domain/surroundings';
import { roundCoordinates, TABLE_DECIMAL_COUNT } from '../../model/roundCoordinates';
import * as cell from '../../tables/cells';
import { normalizeCell } from '../../tables/parseTable';
import type { RowValues } from '../../tables/schema';
import { parseStars, parseWebsite } from '../parseTags';
import type { RefreshOptions } from '../runRefresh';
import { type OverpassElement, queryOverpass } from './overpassClient';

type Place = Omit<RowValues<'lodging'>, 'resort_id' | 'source' | 'date'>;
export type Survey = { date: IsoDate; places: Place[] };

const TYPE_BY_TOURISM_TAG = new Map<string, LodgingType>([
  ['hotel', 'hotel'],
  ['motel', 'hotel'],
  ['guest_house', 'hotel'],
  ['hostel', 'hostel'],
  ['chalet', 'chalet'],
  ['apartment', 'apartment'],
]);

const MAX_DUPLICATE_DISTANCE_M = 150;

/** One bounding box, because Overpass reads several points in `around` as a polyline. */
function buildQuery(centers: Coordinates[], radiusM: number): string {
  const corners = centers.flatMap((center) => getBoundsOfDistance(center, radiusM));
  const { minLat, minLng, maxLat, maxLng } = getBounds(corners);
  const box = [minLat, minLng, maxLat, maxLng].map((degrees) => degrees.toFixed(4)).join(',');
  const tourismTags = [...TYPE_BY_TOURISM_TAG.keys()].join('|');
  return `[out:json][timeout:120];nwr[tourism~"^(${tourismTags})$"][name](${box});out center tags;`;
}

/** `null` if `element` lacks a position, a valid name or a lodging type. */
function parsePlace(element: OverpassElement): Place | null {
  const { tags } = element;
  const { lat, lon } = element.center ?? element;
  const name = cell.text.safeParse(normalizeCell(tags.name ?? '')).data;
  const type = TYPE_BY_TOURISM_TAG.get(tags.tourism ?? '');
  if (lat === undefined || lon === undefined || !name || !type) return null;
  return {
    name,
    type,
    ...roundCoordinates({ lat, lon }, TABLE_DECIMAL_COUNT),
    stars: parseStars(tags.stars),
    website: parseWebsite([tags.website, tags['contact:website']]),
    source_id: `${element.type}/${element.id}`,
  };
}

/** A hotel is often mapped both as a node and as one or more buildings. */
function removeDuplicates(places: Place[]): Place[] {
  return Object.values(groupBy(places, ({ name }) => name.toLowerCase())).flatMap((group) =>
    uniqWith(group, (first, second) => getDistanceM(first, second) <= MAX_DUPLICATE_DISTANCE_M),
  );
}

/** Fetches the lodging in the bounding box that extends `radiusM` beyond `centers`. */
export async function fetchPlaces(
  centers: Coordinates[],
  radiusM: number,
  options: RefreshOptions,
): Promise<Survey> {
  const { date, elements } = await queryOverpass(buildQuery(centers, radiusM), options);
  const places = elements.flatMap((element) => parsePlace(element) ?? []);
  return { date, places: removeDuplicates(places) };
}
