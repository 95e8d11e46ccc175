import type { MapPin } from '../../domain/mapScene';

// All lengths are in points, which are CSS pixels on the web.

export const LIFT_STROKE_WIDTH = 2;

export const RING_STROKE_WIDTH = 1.25;
export const RING_DASH_PATTERN = [5, 4];
export const RING_FILL_OPACITY = 0.05;

export const DOT_RADIUS = 5;
export const DOT_OUTLINE_WIDTH = 1;

/** Space between `scene.bounds` and the map's edges after a fit. */
export const FIT_PADDING = 16;

/** A marker whose centre is closer than this to an edge counts as out of view. */
export const VISIBILITY_MARGIN = 12;

/** Web Mercator zoom levels: at level `z` the world is `256 * 2 ** z` points wide. */
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 18;

export function getPinDiameter(pin: MapPin, isSelected: boolean): number {
  if (isSelected) return 38;
  return pin.number === null ? 24 : 26;
}
