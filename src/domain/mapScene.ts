import { getBounds, getBoundsOfDistance } from 'geolib';
import type { Coordinates } from './geo';
import type { RegionId } from './regions';
import type { LiftLine } from './surroundings';

export type MapBounds = { southWest: Coordinates; northEast: Coordinates };

export type MapRing = { center: Coordinates; radiusM: number; label: string };

/** A focusable marker. A scene has a few dozen at most. */
export type MapPin = {
  id: string;
  position: Coordinates;
  /** The number to draw in the pin; `null` draws the lift icon. */
  number: number | null;
  color: string;
  contentColor: string;
  accessibilityLabel: string;
};

/** A lightweight marker. A scene has up to several hundred; later ones draw on top. */
export type MapDot = { id: string; position: Coordinates; color: string };

export type MapScene = {
  /** The map fits these bounds on mount and whenever their values change. */
  bounds: MapBounds;
  /** `false` where base maps are offset from WGS-84 coordinates. */
  showsTiles: boolean;
  lifts: readonly LiftLine[];
  rings: readonly MapRing[];
  pins: readonly MapPin[];
  dots: readonly MapDot[];
};

/** `points` must not be empty. */
export function getBoundsOfPoints(points: readonly Coordinates[]): MapBounds {
  const { minLat, minLng, maxLat, maxLng } = getBounds([...points]);
  return { southWest: { lat: minLat, lon: minLng }, northEast: { lat: maxLat, lon: maxLng } };
}

/** The corners of the square that contains a circle. */
export function listCircleCorners(center: Coordinates, radiusM: number): Coordinates[] {
  return getBoundsOfDistance(center, radiusM).map(({ latitude, longitude }) => ({
    lat: latitude,
    lon: longitude,
  }));
}

/** Base maps of China use GCJ-02, which shifts WGS-84 points by up to 700 m. */
export function canShowTiles(regionId: RegionId): boolean {
  return regionId !== 'china';
}
