import * as L from 'leaflet';
import { useEffect, type ReactElement } from 'react';
import type { MapRing } from '../../../domain/mapScene';
import type { MapProps } from '../../../ports';
import { RING_DASH_PATTERN, RING_FILL_OPACITY, RING_STROKE_WIDTH } from '../../map/appearance';
import { RingLabel } from '../../map/RingLabel';
import { getRingLabelPosition } from '../../map/rings';
import { toLatLng } from './latLng';
import { PortalMarker } from './PortalMarker';

type Props = Pick<MapProps, 'colors'> & { map: L.Map; rings: readonly MapRing[] };

export function RingLayer({ map, rings, colors }: Props): ReactElement[] {
  useEffect(() => {
    const circles = rings.map((ring) =>
      L.circle(toLatLng(ring.center), {
        radius: ring.radiusM,
        color: colors.ring,
        weight: RING_STROKE_WIDTH,
        dashArray: RING_DASH_PATTERN,
        lineCap: 'butt',
        fillOpacity: RING_FILL_OPACITY,
        interactive: false,
      }),
    );
    const layer = L.layerGroup(circles).addTo(map);
    return () => {
      map.removeLayer(layer);
    };
  }, [map, rings, colors.ring]);

  return rings.map((ring) => (
    <PortalMarker key={ring.radiusM} map={map} position={getRingLabelPosition(ring)} zIndex={0}>
      <RingLabel label={ring.label} colors={colors} />
    </PortalMarker>
  ));
}
