import { computeDestinationPoint } from 'geolib';
import type { Coordinates } from '../../domain/geo';
import type { MapRing } from '../../domain/mapScene';

const LABEL_BEARING_DEG = 225;

/** Returns the position on `ring` at `bearingDeg`, clockwise from north. */
export function getRingPosition(ring: MapRing, bearingDeg: number): Coordinates {
  const { latitude, longitude } = computeDestinationPoint(ring.center, ring.radiusM, bearingDeg);
  return { lat: latitude, lon: longitude };
}

export function getRingLabelPosition(ring: MapRing): Coordinates {
  return getRingPosition(ring, LABEL_BEARING_DEG);
}
