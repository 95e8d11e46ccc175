import type * as L from 'leaflet';
import type { ReactElement } from 'react';
import type { MapPin } from '../../../domain/mapScene';
import type { MapProps } from '../../../ports';
import { sortPinsByZOrder } from '../../map/pinOrder';
import { PinSymbol } from '../../map/PinSymbol';
import { revealPosition } from './cameraControls';
import { PortalMarker } from './PortalMarker';
import { isPointerClick } from './useTapSelection';

type Props = Pick<MapProps, 'selectedId' | 'onSelect' | 'colors'> & {
  map: L.Map;
  pins: readonly MapPin[];
};

export function PinLayer({ map, pins, selectedId, onSelect, colors }: Props): ReactElement[] {
  const pinsByZOrder = sortPinsByZOrder(pins, selectedId);

  // Leaflet appends each new marker, so index keys keep the tab order equal to the order of `pins`.
  return pins.map((pin, index) => (
    <PortalMarker
      key={index}
      map={map}
      position={pin.position}
      zIndex={pinsByZOrder.indexOf(pin) + 1}
    >
      <button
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
