import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Svg } from 'react-native-svg';
import type { MapProps } from '../../../ports';
import { findTappedMarker } from '../../map/hitTest';
import { useCameraSync } from '../../map/useCameraSync';
import { ZoomButtons } from '../../map/ZoomButtons';
import {
  centerCamera,
  fitCamera,
  getCameraTransform,
  isPositionVisible,
  moveCamera,
  projectPosition,
  zoomCamera,
  type Camera,
  type Size,
} from './camera';
import { SvgMapMarkers } from './SvgMapMarkers';
import { SvgMapShapes } from './SvgMapShapes';
import { useMapGestures } from './useMapGestures';

type Props = MapProps & { size: Size };

/** A map without tiles. It never animates, so `isMotionReduced` needs no handling. */
export function SvgMap(props: Props): ReactElement {
  const { scene, colors, labels, size } = props;
  const viewRef = useRef<View>(null);
  const [camera, setCamera] = useState(() => fitCamera(scene.bounds, size));

  // A gesture updates one transform on each frame, and reprojects the shapes only when it ends.
  const [gestureStartCamera, setGestureStartCamera] = useState<Camera | null>(null);
  const shapesCamera = gestureStartCamera ?? camera;

  useCameraSync(props, {
    fitBounds: (bounds) => setCamera(fitCamera(bounds, size)),
    revealPosition: (position) =>
      setCamera((current) =>
        isPositionVisible(current, size, position) ? current : centerCamera(current, position),
      ),
  });

  const gestureHandlers = useMapGestures(viewRef, {
    onMove: (move) => {
      setGestureStartCamera(shapesCamera);
      setCamera((current) => moveCamera(current, size, move));
    },
    onMoveEnd: () => setGestureStartCamera(null),
    onTap: (point) => {
      const marker = findTappedMarker(props, point, (position) =>
        projectPosition(camera, size, position),
      );
      if (marker) props.onSelect(marker.id);
    },
  });

  return (
    <>
      <View
        ref={viewRef}
        role="group"
        aria-label={labels.map}
        style={styles.viewport}
        {...gestureHandlers}
      >
        <Svg width={size.width} height={size.height} pointerEvents="none" aria-hidden>
          <G transform={getCameraTransform(shapesCamera, camera, size)}>
            <SvgMapShapes scene={scene} colors={colors} camera={shapesCamera} size={size} />
          </G>
        </Svg>
        <SvgMapMarkers {...props} camera={camera} />
      </View>
      <ZoomButtons
        colors={colors}
        labels={labels}
        onZoom={(zoomDelta) => setCamera((current) => zoomCamera(current, zoomDelta))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Isolation keeps the pins, which have z-indexes, under the zoom buttons.
  viewport: { position: 'absolute', inset: 0, isolation: 'isolate' },
});
