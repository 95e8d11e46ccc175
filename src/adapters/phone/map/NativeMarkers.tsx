import { useEffect, useRef, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Marker, type MapMarker, type MapMarkerProps } from 'react-native-maps';
import type { Coordinates } from '../../../domain/geo';
import type { MapDot, MapPin } from '../../../domain/mapScene';
import type { MapProps } from '../../../ports';
import { DOT_OUTLINE_WIDTH, DOT_RADIUS } from '../../map/appearance';
import { PinSymbol } from '../../map/PinSymbol';
import { toLatLng } from './nativeCoordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const DOT_DIAMETER = 2 * DOT_RADIUS + DOT_OUTLINE_WIDTH;

type CenteredMarkerProps = Omit<MapMarkerProps, 'coordinate'> & {
  position: Coordinates;
  ref?: Ref<MapMarker>;
};

/**
 * Android draws a marker as a bitmap of its first native child, which must not be flattened.
 * `tracksViewChanges` keeps its default: tracking stops by itself once layout has settled, and
 * disabling it can leave the bitmap without its text.
 */
export function CenteredMarker({
  position,
  children,
  ...props
}: CenteredMarkerProps): ReactElement {
  return (
    <Marker {...props} coordinate={toLatLng(position)} anchor={CENTER_ANCHOR}>
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

type SelectableMarkerProps = Pick<MapProps, 'colors' | 'onSelect'> & { zIndex: number };
type PinMarkerProps = SelectableMarkerProps & { pin: MapPin; isSelected: boolean };
type DotMarkerProps = SelectableMarkerProps & { dot: MapDot };

/** `isSelected` sets only the accessibility state. A separate marker draws the selection. */
export function PinMarker(props: PinMarkerProps): ReactElement {
  const { pin, isSelected, zIndex, colors, onSelect } = props;
  return (
    <CenteredMarker
      position={pin.position}
      zIndex={zIndex}
      accessible
      accessibilityRole="button"
      accessibilityLabel={pin.accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onSelect(pin.id)}
    >
      <PinSymbol pin={pin} isSelected={false} colors={colors} />
    </CenteredMarker>
  );
}

export function DotMarker({ dot, zIndex, colors, onSelect }: DotMarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  const drawnColorRef = useRef(dot.color);

  // A colour change causes no layout, so Android does not refresh the bitmap by itself.
  useEffect(() => {
    if (Platform.OS === 'android' && dot.color !== drawnColorRef.current)
      markerRef.current?.redraw();
    drawnColorRef.current = dot.color;
  }, [dot.color]);

  return (
    <CenteredMarker
      ref={markerRef}
      testID="map-dot"
      position={dot.position}
      zIndex={zIndex}
      onPress={() => onSelect(dot.id)}
    >
      <View style={[styles.dot, { backgroundColor: dot.color, borderColor: colors.surface }]} />
    </CenteredMarker>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: DOT_DIAMETER / 2,
    borderWidth: DOT_OUTLINE_WIDTH,
  },
});
