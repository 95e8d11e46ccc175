import range from 'lodash/range';
import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import type { MapRing } from '../../../domain/mapScene';
import type { MapProps } from '../../../ports';
import { RING_DASH_PATTERN, RING_STROKE_WIDTH } from '../../map/appearance';
import { RingLabel } from '../../map/RingLabel';
import { getRingLabelPosition, getRingPosition } from '../../map/rings';
import { toLatLng } from './nativeCoordinates';
import { CenteredMarker } from './NativeMarkers';

const BEARING_STEP_DEG = 3;
const BEARINGS_DEG = range(0, 360 + BEARING_STEP_DEG, BEARING_STEP_DEG);

// Android reads `lineDashPattern` in pixels, and iOS in points.
const DASH_SCALE = Platform.OS === 'android' ? PixelRatio.get() : 1;
const DASH_PATTERN = RING_DASH_PATTERN.map((length) => length * DASH_SCALE);

type Props = Pick<MapProps, 'colors'> & { ring: MapRing };

/** Draws `ring` as a closed polyline, because `Circle` cannot be dashed on Android. */
export function NativeRing({ ring, colors }: Props): ReactElement {
  return (
    <>
      <Polyline
        testID="map-ring"
        coordinates={BEARINGS_DEG.map((bearingDeg) => toLatLng(getRingPosition(ring, bearingDeg)))}
        strokeColor={colors.ring}
        strokeWidth={RING_STROKE_WIDTH}
        lineDashPattern={DASH_PATTERN}
        // With the default round cap, Android draws dots instead of dashes.
        lineCap="butt"
      />
      <CenteredMarker position={getRingLabelPosition(ring)}>
        <RingLabel label={ring.label} colors={colors} />
      </CenteredMarker>
    </>
  );
}
