import * as L from 'leaflet';
import { useEffect, useState, type ReactElement } from 'react';
import type { MapDot } from '../../../domain/mapScene';
import type { MapProps } from '../../../ports';
import { DOT_OUTLINE_WIDTH, DOT_RADIUS } from '../../map/appearance';
import { SelectedDotSymbol } from '../../map/SelectedDotSymbol';
import { toLatLng } from './latLng';
import { PortalMarker } from './PortalMarker';

type Props = Pick<MapProps, 'selectedId' | 'colors'> & { map: L.Map; dots: readonly MapDot[] };

export function DotLayer({ map, dots, selectedId, colors }: Props): ReactElement | null {
  const [canvas] = useState(createDotCanvas);

  useEffect(() => {
    map.addLayer(canvas.layer);
    return () => {
      map.removeLayer(canvas.layer);
    };
  }, [map, canvas]);

  useEffect(() => {
    canvas.drawDots(dots, colors.surface);
  }, [canvas, dots, colors.surface]);

  const selectedDot = dots.find((dot) => dot.id === selectedId);
  if (!selectedDot) return null;
  return (
    <PortalMarker map={map} position={selectedDot.position} zIndex={0}>
      <SelectedDotSymbol dot={selectedDot} colors={colors} />
    </PortalMarker>
  );
}

type DotCanvas = {
  layer: L.LayerGroup;
  drawDots(dots: readonly MapDot[], outlineColor: string): void;
};

/** Leaflet paints in insertion order, so reusing circles by index keeps later dots on top. */
function createDotCanvas(): DotCanvas {
  const layer = L.layerGroup();
  const circles: L.CircleMarker[] = [];
  const options: L.CircleMarkerOptions = {
    renderer: L.canvas({ padding: 0.3 }),
    radius: DOT_RADIUS,
    weight: DOT_OUTLINE_WIDTH,
    fillOpacity: 1,
    interactive: false,
  };

  return {
    layer,
    drawDots(dots, outlineColor) {
      for (const unusedCircle of circles.splice(dots.length)) layer.removeLayer(unusedCircle);

      dots.forEach((dot, index) => {
        const latLng = toLatLng(dot.position);
        circles[index] ??= L.circleMarker(latLng, options).addTo(layer);
        circles[index].setLatLng(latLng).setStyle({ color: outlineColor, fillColor: dot.color });
      });
    },
  };
}
