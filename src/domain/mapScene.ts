import type { Coordinates } from './geo';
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
