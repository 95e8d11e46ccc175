import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import { getDistanceM } from './geo';
import { getBoundsOfPoints, listCircleCorners, type MapBounds } from './mapScene';
import type { Base, Lodging, Surroundings } from './surroundings';

/** Ratio of walking distance to straight-line distance. */
const DETOUR_FACTOR = 1.3;
const MAX_WALK_M = 3000;

const FITTED_LODGING_COUNT = 5;

export const RING_RADII_M = [250, 500, 1000] as const;

export type ListedLodging = {
  /** The 1-based number on the row and on its map pin. */
  number: number;
  lodging: Lodging;
  walkingDistanceM: number;
  isWalkable: boolean;
};

/** The lodgings of `base` in ascending order of walking distance. */
export function listLodgings(base: Base): ListedLodging[] {
  const measured = base.lodgings.map((lodging) => ({
    lodging,
    straightM: getDistanceM(base.position, lodging.position),
  }));
  return sortBy(measured, 'straightM').map(({ lodging, straightM }, index) => {
    const walkingDistanceM = Math.round((straightM * DETOUR_FACTOR) / 10) * 10;
    return {
      number: index + 1,
      lodging,
      walkingDistanceM,
      isWalkable: walkingDistanceM <= MAX_WALK_M,
    };
  });
}

/** The first lift or, if it has no lodgings, the base that has most. */
export function getDefaultBase({ bases }: Surroundings): Base {
  const [firstLift] = bases;
  if (firstLift.lodgings.length > 0) return firstLift;
  return maxBy(bases, (base) => base.lodgings.length) ?? firstLift;
}

/** Covers the nearest places and the outer ring, or the middle ring in a dense village. */
export function getLodgingBounds({ position, lodgings }: Base): MapBounds {
  const [innerRadiusM, middleRadiusM, outerRadiusM] = RING_RADII_M;
  const positions = lodgings.map((lodging) => lodging.position);
  const innerCount = positions.filter(
    (other) => getDistanceM(position, other) <= innerRadiusM,
  ).length;
  const radiusM = innerCount > FITTED_LODGING_COUNT ? middleRadiusM : outerRadiusM;
  return getBoundsOfPoints([
    ...listCircleCorners(position, radiusM),
    ...positions.slice(0, FITTED_LODGING_COUNT),
  ]);
}
