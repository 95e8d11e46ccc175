import isEqual from 'lodash/isEqual';
import { useLayoutEffect, useRef } from 'react';
import type { Coordinates } from '../../domain/geo';
import type { MapBounds } from '../../domain/mapScene';
import type { MapProps } from '../../ports';

export type CameraControls = {
  fitBounds(bounds: MapBounds): void;
  /** Centres the map on `position` if it is out of view. */
  revealPosition(position: Coordinates): void;
};

/**
 * Moves the camera when the values of `scene.bounds` or `selectedId` change, and at no other time,
 * so the user's pan and zoom survive other updates. While `controls` is `null`, moves are deferred.
 */
export function useCameraSync(
  { scene, selectedId }: Pick<MapProps, 'scene' | 'selectedId'>,
  controls: CameraControls | null,
): void {
  const fittedBoundsRef = useRef<MapBounds | null>(null);
  const revealedIdRef = useRef<string | null>(null);

  // A layout effect runs before the layers' effects: Leaflet needs a view before it can add paths.
  useLayoutEffect(() => {
    if (!controls) return;

    if (!isEqual(scene.bounds, fittedBoundsRef.current)) {
      fittedBoundsRef.current = scene.bounds;
      controls.fitBounds(scene.bounds);
    }

    if (selectedId !== revealedIdRef.current) {
      revealedIdRef.current = selectedId;
      const marker = [...scene.pins, ...scene.dots].find(({ id }) => id === selectedId);
      if (marker) controls.revealPosition(marker.position);
    }
  }, [controls, scene, selectedId]);
}
