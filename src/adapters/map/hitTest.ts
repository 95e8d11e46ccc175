import minBy from 'lodash/minBy';
import type { Coordinates } from '../../domain/geo';
import type { MapDot, MapPin } from '../../domain/mapScene';
import type { MapProps } from '../../ports';
import { getPinDiameter } from './appearance';
import { sortPinsByZOrder } from './pinOrder';
import { getPointDistance, type Point } from './point';

/** Half of a 44-point touch target. */
const HIT_RADIUS = 22;

/**
 * Returns the topmost pin under `tapPoint`, or else the nearest pin or dot within `HIT_RADIUS`.
 * Enlarging each marker's own hit area instead would make it cover its visible neighbours.
 */
export function findTappedMarker(
  { scene, selectedId }: Pick<MapProps, 'scene' | 'selectedId'>,
  tapPoint: Point,
  projectPosition: (position: Coordinates) => Point,
): MapPin | MapDot | null {
  const getTapDistance = (marker: MapPin | MapDot): number =>
    getPointDistance(tapPoint, projectPosition(marker.position));

  // The lift pin is drawn over the nearest places, but must not take their taps.
  const numberedPins = scene.pins.filter((pin) => pin.number !== null);
  const topmostPin = sortPinsByZOrder(numberedPins, selectedId).findLast(
    (pin) => getTapDistance(pin) <= getPinDiameter(pin, pin.id === selectedId) / 2,
  );
  if (topmostPin) return topmostPin;

  const nearestMarker = minBy([...scene.pins, ...scene.dots], getTapDistance);
  return nearestMarker && getTapDistance(nearestMarker) <= HIT_RADIUS ? nearestMarker : null;
}
