import type { Coordinates } from '../../../domain/geo';

/** Web Mercator coordinates: (0, 0) is the world's north-west corner and (1, 1) its south-east. */
export type WorldPoint = { x: number; y: number };

const RADIANS_PER_DEGREE = Math.PI / 180;

export function toWorldPoint({ lat, lon }: Coordinates): WorldPoint {
  return {
    x: 0.5 + lon / 360,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function fromWorldPoint({ x, y }: WorldPoint): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}
