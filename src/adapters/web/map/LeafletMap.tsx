import 'leaflet/dist/leaflet.css';
import './map.css';
import { useEffect, type ReactElement } from 'react';
import type { MapProps } from '../../../ports';
import { useCameraSync } from '../../map/useCameraSync';
import { ZoomButtons } from '../../map/ZoomButtons';
import { BaseMap, type TileSettings } from './BaseMap';
import { createCameraControls } from './cameraControls';
import { DotLayer } from './DotLayer';
import { LiftLayer } from './LiftLayer';
import { PinLayer } from './PinLayer';
import { RingLayer } from './RingLayer';
import { useLeafletMap } from './useLeafletMap';
import { useTapSelection } from './useTapSelection';

type Props = MapProps & { tileSettings: TileSettings };

export function LeafletMap(props: Props): ReactElement {
  const { scene, selectedId, isDark, isMotionReduced, colors, labels } = props;
  const { hostRef, map, canMoveCamera } = useLeafletMap(isMotionReduced);

  useCameraSync(props, map && canMoveCamera ? createCameraControls(map) : null);
  useTapSelection(map, props);

  useEffect(() => {
    map?.getContainer().setAttribute('aria-label', labels.map);
  }, [map, labels.map]);

  return (
    <>
      <div ref={hostRef} className="map-host" data-dark={isDark} style={{ color: colors.text }} />
      {map && (
        <>
          <RingLayer map={map} rings={scene.rings} colors={colors} />
          <LiftLayer map={map} lifts={scene.lifts} color={colors.lift} />
          <DotLayer map={map} dots={scene.dots} selectedId={selectedId} colors={colors} />
          {scene.pins.length > 0 && (
            <PinLayer
              map={map}
              pins={scene.pins}
              selectedId={selectedId}
              onSelect={(id) => props.onSelect(id)}
              colors={colors}
            />
          )}
          <ZoomButtons
            colors={colors}
            labels={labels}
            onZoom={(zoomDelta) => map.setZoom(map.getZoom() + zoomDelta)}
          />
          {scene.showsTiles && <BaseMap map={map} colors={colors} {...props.tileSettings} />}
        </>
      )}
    </>
  );
}
