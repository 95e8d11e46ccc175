import isEqual from 'lodash/isEqual';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type MapPressEvent } from 'react-native-maps';
import type { Coordinates } from '../../../domain/geo';
import type { MapBounds } from '../../../domain/mapScene';
import type { MapProps } from '../../../ports';
import { findTappedMarker } from '../../map/hitTest';
import type { Point } from '../../map/point';
import { useCameraSync } from '../../map/useCameraSync';
import { ZoomButtons } from '../../map/ZoomButtons';
import {
  centerCamera,
  fitCamera,
  isPositionVisible,
  projectPosition,
  zoomCamera,
  type Camera,
  type Size,
} from './camera';
import { fromLatLng, fromRegion, toRegion } from './nativeCoordinates';
import { NativeMapFeatures } from './NativeMapFeatures';

const ANIMATION_DURATION_MS = 250;

type Props = MapProps & { size: Size };

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMap(props: Props): ReactElement {
  // Android reads `userInterfaceStyle` only when it creates the map.
  const key = Platform.OS === 'android' ? String(props.isDark) : undefined;
  return <NativeMapInstance key={key} {...props} />;
}

function NativeMapInstance(props: Props): ReactElement {
  const { scene, isDark, isMotionReduced, colors, labels, size } = props;
  const [initialCamera] = useState(() => fitCamera(scene.bounds, size));
  const [isReady, setIsReady] = useState(false);
  const mapRef = useRef<MapView>(null);
  const cameraRef = useRef(initialCamera);
  const animationDurationMs = isMotionReduced ? 0 : ANIMATION_DURATION_MS;

  function setCamera(camera: Camera, durationMs: number): void {
    cameraRef.current = camera;
    mapRef.current?.animateToRegion(toRegion(camera, size), durationMs);
  }

  function fitBounds(bounds: MapBounds): void {
    const camera = fitCamera(bounds, size);
    // `initialRegion` has already applied the first fit.
    if (!isEqual(camera, cameraRef.current)) setCamera(camera, 0);
  }

  function revealPosition(position: Coordinates): void {
    if (isPositionVisible(cameraRef.current, size, position)) return;
    setCamera(centerCamera(cameraRef.current, position), animationDurationMs);
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // The marker's own `onPress` handles a press on a marker.
    if (nativeEvent.action === 'marker-press') return;
    const toPoint = (position: Coordinates): Point =>
      projectPosition(cameraRef.current, size, position);
    const marker = findTappedMarker(props, toPoint(fromLatLng(nativeEvent.coordinate)), toPoint);
    if (marker) props.onSelect(marker.id);
  }

  useCameraSync(props, isReady ? { fitBounds, revealPosition } : null);

  return (
    <>
      <MapView
        ref={mapRef}
        accessibilityLabel={labels.map}
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion(initialCamera, size)}
        mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        showsUserLocation={false}
        showsMyLocationButton={false}
        showsPointsOfInterests={false}
        poiClickEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        // `Camera` describes a flat, north-up map.
        rotateEnabled={false}
        pitchEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={(region) => {
          cameraRef.current = fromRegion(region, size);
        }}
        onPress={handlePress}
      >
        <NativeMapFeatures {...props} />
      </MapView>
      <ZoomButtons
        colors={colors}
        labels={labels}
        onZoom={(zoomDelta) =>
          setCamera(zoomCamera(cameraRef.current, zoomDelta), animationDurationMs)
        }
      />
    </>
  );
}
