import type * as L from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import type { MapProps } from '../../../ports';
import { findTappedMarker } from '../../map/hitTest';
import { toLatLng } from './latLng';

/** `false` for a click from a keyboard or a screen reader, which has no pointer position. */
export function isPointerClick(event: MouseEvent): boolean {
  return event.detail > 0;
}

/** Calls `onSelect` with the pin or dot at each pointer click on `map`. */
export function useTapSelection(
  map: L.Map | null,
  props: Pick<MapProps, 'scene' | 'selectedId' | 'onSelect'>,
): void {
  const handleClick = useEffectEvent(({ containerPoint, originalEvent }: L.LeafletMouseEvent) => {
    if (!map || !isPointerClick(originalEvent)) return;
    const marker = findTappedMarker(props, containerPoint, (position) =>
      map.latLngToContainerPoint(toLatLng(position)),
    );
    if (marker) props.onSelect(marker.id);
  });

  useEffect(() => {
    map?.on('click', handleClick);
    return () => {
      map?.off('click', handleClick);
    };
  }, [map]);
}
