import * as L from 'leaflet';
import type { Coordinates } from '../../../domain/geo';
import { FIT_PADDING, VISIBILITY_MARGIN } from '../../map/appearance';
import type { CameraControls } from '../../map/useCameraSync';
import { toLatLng } from './latLng';

export function createCameraControls(map: L.Map): CameraControls {
  return {
    fitBounds: ({ southWest, northEast }) =>
      map.fitBounds([toLatLng(southWest), toLatLng(northEast)], {
        padding: [FIT_PADDING, FIT_PADDING],
        animate: false,
      }),
    revealPosition: (position) => revealPosition(map, position),
  };
}

/** Centres `map` on `position` if it is out of view. */
export function revealPosition(map: L.Map, position: Coordinates): void {
  const latLng = toLatLng(position);
  const margin = L.point(VISIBILITY_MARGIN, VISIBILITY_MARGIN);
  const visibleArea = L.bounds(margin, map.getSize().subtract(margin));
  if (!visibleArea.contains(map.latLngToContainerPoint(latLng))) map.panTo(latLng);
}
