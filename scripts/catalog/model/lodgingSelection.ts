import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { type Coordinates, getDistanceM } from '../../../src/domain/geo';
import type { RegionId } from '../../../src/domain/regions';
import type { ResortRows } from '../tables/joinResorts';
import { roundCoordinates } from './roundCoordinates';

type Candidate = Coordinates & { name: string };

/** `baseIndex` indexes `ResortRows.baseLifts`. */
export type SelectedPlace<Place> = { place: Place; baseIndex: number; distanceM: number };

export const NEAR_RADIUS_M = 5_000;
export const FAR_RADIUS_M = 30_000;
export const MIN_NEAR_PLACE_COUNT = 5;
const MAX_PLACES_PER_BASE = 36;
/** A resort that needs the far radius lists its nearest town, not every motel of a city. */
const MAX_FAR_PLACE_COUNT = 12;
const MAX_WALK_M = 3_000;
/** Bounds the search for the bases of other resorts. 0.5 degrees is over 35 km in the Alps. */
const NEIGHBOR_SPAN_DEGREES = 0.5;

function assignToBase<Place extends Candidate>(
  place: Place,
  baseLifts: Coordinates[],
): SelectedPlace<Place> {
  // Measured as packed, so that the distances that the app computes are in the same order.
  const position = roundCoordinates(place);
  const distances = baseLifts.map((lift) => getDistanceM(roundCoordinates(lift), position));
  const distanceM = Math.min(...distances);
  return { place, baseIndex: distances.indexOf(distanceM), distanceM };
}

function listNeighborBases({ resort, area }: ResortRows, allResorts: ResortRows[]): Coordinates[] {
  return allResorts
    .filter(
      (other) =>
        Math.abs(other.area.lat - area.lat) < NEIGHBOR_SPAN_DEGREES &&
        Math.abs(other.area.lon - area.lon) < NEIGHBOR_SPAN_DEGREES &&
        other.resort.id !== resort.id,
    )
    .flatMap((other) => other.baseLifts);
}

/**
 * The catalog has no terrain model. A place that is beyond a walk, and less than half as far from
 * another resort's base, is taken to lie across a ridge.
 */
function isInOtherValley(
  { place, distanceM }: SelectedPlace<Candidate>,
  neighborBases: Coordinates[],
): boolean {
  return (
    distanceM > MAX_WALK_M &&
    neighborBases.some((base) => getDistanceM(base, place) < distanceM / 2)
  );
}

export function needsFarRadius(regionId: RegionId, nearPlaceCount: number): boolean {
  return regionId !== 'alps' && nearPlaceCount < MIN_NEAR_PLACE_COUNT;
}

/** Returns the `candidates` that belong to the resort, ordered by base and then by distance. */
export function selectLodging<Place extends Candidate>(
  candidates: readonly Place[],
  rows: ResortRows,
  allResorts: ResortRows[],
): SelectedPlace<Place>[] {
  const assigned = candidates
    .filter((place) =>
      rows.lodgingExclusions.every((zone) => getDistanceM(zone, place) > zone.radius_m),
    )
    .map((place) => assignToBase(place, rows.baseLifts));
  const byDistance = sortBy(assigned, 'distanceM', 'place.name', 'place.lat', 'place.lon');

  let selected = byDistance.filter(({ distanceM }) => distanceM <= NEAR_RADIUS_M);
  if (rows.resort.region === 'alps') {
    const neighborBases = listNeighborBases(rows, allResorts);
    selected = selected.filter((entry) => !isInOtherValley(entry, neighborBases));
  }
  if (needsFarRadius(rows.resort.region, selected.length)) {
    selected = byDistance
      .filter(({ distanceM }) => distanceM <= FAR_RADIUS_M)
      .slice(0, MAX_FAR_PLACE_COUNT);
  }
  return Object.values(groupBy(selected, 'baseIndex')).flatMap((entries) =>
    entries.slice(0, MAX_PLACES_PER_BASE),
  );
}
