import { type Coordinates, getDistanceM } from '../../../src/domain/geo';
import { isInRegionBounds, REGION_EXTENTS } from '../regionExtents';
import type { ResortRows } from '../tables/joinResorts';
import { createProblem, type Problem } from '../tables/problems';
import type { AnyRow } from '../tables/schema';

/** Covers the widest linked area and its lodging, yet catches a swapped or mistyped coordinate. */
const MAX_DISTANCE_FROM_CENTER_KM = 50;

function* checkElevations({ area, correction, baseLifts }: ResortRows): Iterable<Problem> {
  const summit = `summit_elev_m ${area.summit_elev_m}`;
  if (area.summit_elev_m <= area.base_elev_m) {
    const isCorrected = correction && (correction.summit_elev_m ?? correction.base_elev_m) !== null;
    const cause = `${summit} is not above base_elev_m ${area.base_elev_m}`;
    yield createProblem(isCorrected ? correction : area, cause);
    return;
  }
  // A base lift may start below base_elev_m, which is the lowest piste.
  for (const lift of baseLifts) {
    if (lift.elev_m > area.summit_elev_m) {
      yield createProblem(lift, `elev_m ${lift.elev_m} is above the resort's ${summit}`);
    }
  }
}

function* checkCountries({ resort, area, correction }: ResortRows): Iterable<Problem> {
  for (const code of [area.country_code, ...area.other_country_codes]) {
    if (!(code in REGION_EXTENTS[resort.region].currencyByCountry)) {
      const row = correction?.country_code === code ? correction : area;
      yield createProblem(row, `country "${code}" is outside region "${resort.region}"`);
    }
  }
}

function listPositions(rows: ResortRows): { row: AnyRow; position: Coordinates }[] {
  const { area, correction, baseLifts, lifts, lodging, lodgingExclusions } = rows;
  const isCorrected = correction && (correction.summit_lat ?? correction.summit_lon) !== null;
  return [
    {
      row: isCorrected ? correction : area,
      position: { lat: area.summit_lat, lon: area.summit_lon },
    },
    ...[...baseLifts, ...lodging, ...lodgingExclusions].map((row) => ({ row, position: row })),
    ...lifts.flatMap((row) => [
      { row, position: { lat: row.bottom_lat, lon: row.bottom_lon } },
      { row, position: { lat: row.top_lat, lon: row.top_lon } },
    ]),
  ];
}

function* checkPositions(rows: ResortRows): Iterable<Problem> {
  const { resort, area } = rows;
  if (!isInRegionBounds(area, resort.region)) {
    yield createProblem(
      area,
      `position ${area.lat}, ${area.lon} is outside region "${resort.region}"`,
    );
    return;
  }
  for (const { row, position } of listPositions(rows)) {
    const distanceKm = Math.round(getDistanceM(area, position) / 1000);
    if (distanceKm > MAX_DISTANCE_FROM_CENTER_KM) {
      const { lat, lon } = position;
      yield createProblem(row, `position ${lat}, ${lon} is ${distanceKm} km from "${resort.id}"`);
    }
  }
}

export function checkGeography(rows: ResortRows): Problem[] {
  return [...checkElevations(rows), ...checkCountries(rows), ...checkPositions(rows)];
}
