import type * as L from 'leaflet';
import { useEffect, type ReactElement } from 'react';
import type { MapPin } from '../../../domain/mapScene';
import type { MapProps } from '../../../ports';
import { sortPinsByZOrder } from '../../map/pinOrder';
import { PinSymbol } from '../../map/PinSymbol';
import { revealPosition } from './cameraControls';
import { PortalMarker } from './PortalMarker';
import { useRovingFocus } from './useRovingFocus';
import { isPointerClick } from './useTapSelection';

type Props = Pick<MapProps, 'selectedId' | 'onSelect' | 'colors'> & {
  map: L.Map;
  pins: readonly MapPin[];
};

/** The pins form a toolbar with one tab stop, so that Tab reaches the list without visiting each. */
export function PinLayer({ map, pins, selectedId, onSelect, colors }: Props): ReactElement[] {
  const pinsByZOrder = sortPinsByZOrder(pins, selectedId);
  const getFocusProps = useRovingFocus(pins.length);

  useEffect(() => {
    const { markerPane } = map.getPanes();
    markerPane.setAttribute('role', 'toolbar');
    return () => markerPane.removeAttribute('role');
  }, [map]);

  // Leaflet appends each new marker, so index keys keep the DOM order equal to the order of `pins`.
  return pins.map((pin, index) => (
    <PortalMarker
      key={index}
      map={map}
      position={pin.position}
      zIndex={pinsByZOrder.indexOf(pin) + 1}
    >
      <button
        {...getFocusProps(index)}
        type="button"
        className="map-pin"
        aria-label={pin.accessibilityLabel}
        aria-current={pin.id === selectedId}
        onClick={(event) => {
          // Pointer clicks go to the map's hit test, which Leaflet skips at the end of a drag.
          if (!isPointerClick(event.nativeEvent)) onSelect(pin.id);
        }}
        onFocus={(event) => {
          if (event.target.matches(':focus-visible')) revealPosition(map, pin.position);
        }}
      >
        <PinSymbol pin={pin} isSelected={pin.id === selectedId} colors={colors} />
      </button>
    </PortalMarker>
  ));
}
