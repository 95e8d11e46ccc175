import * as L from 'leaflet';
import { useEffect } from 'react';
import type { LiftLine } from '../../../domain/surroundings';
import { LIFT_STROKE_WIDTH } from '../../map/appearance';
import { toLatLng } from './latLng';

type Props = { map: L.Map; lifts: readonly LiftLine[]; color: string };

export function LiftLayer({ map, lifts, color }: Props): null {
  useEffect(() => {
    const lines = lifts.map((lift) => lift.map(toLatLng));
    const layer = L.polyline(lines, { color, weight: LIFT_STROKE_WIDTH, interactive: false });
    map.addLayer(layer);
    return () => {
      map.removeLayer(layer);
    };
  }, [map, lifts, color]);

  return null;
}
