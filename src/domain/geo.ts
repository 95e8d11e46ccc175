import { getDistance } from 'geolib';

/** WGS-84 degrees. */
export type Coordinates = { lat: number; lon: number };

/** Great-circle distance in whole metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to);
}
