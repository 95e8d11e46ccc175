import * as L from 'leaflet';
import { useEffect, useState, type ReactNode, type ReactPortal } from 'react';
import { createPortal } from 'react-dom';
import type { Coordinates } from '../../../domain/geo';
import { toLatLng } from './latLng';

/** Leaflet adds a marker's y coordinate to its z-index, so a step must exceed a marker's height. */
const Z_INDEX_STEP = 100;

type Props = { map: L.Map; position: Coordinates; zIndex: number; children: ReactNode };

/** Centres `children` on `position`. React renders them, so Leaflet parses no text as HTML. */
export function PortalMarker({ map, position, zIndex, children }: Props): ReactPortal {
  const [{ marker, content }] = useState(() => createMarker(position));

  useEffect(() => {
    map.addLayer(marker);
    return () => {
      map.removeLayer(marker);
    };
  }, [map, marker]);

  useEffect(() => {
    marker.setLatLng(toLatLng(position)).setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [marker, position, zIndex]);

  return createPortal(children, content);
}

function createMarker(position: Coordinates): { marker: L.Marker; content: HTMLElement } {
  const content = L.DomUtil.create('div', 'map-marker-content');
  const icon = L.divIcon({ html: content, className: '', iconSize: [0, 0] });
  const marker = L.marker(toLatLng(position), { icon, interactive: false, keyboard: false });
  return { marker, content };
}
