import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Coordinates } from '../../../domain/geo';
import type { MapProps } from '../../../ports';
import { sortPinsByZOrder } from '../../map/pinOrder';
import { PinSymbol } from '../../map/PinSymbol';
import { RingLabel } from '../../map/RingLabel';
import { getRingLabelPosition } from '../../map/rings';
import { SelectedDotSymbol } from '../../map/SelectedDotSymbol';
import { projectPosition, type Camera, type Size } from './camera';

/** Side of the transparent square that centres a marker. It exceeds the widest ring label. */
const ANCHOR_SIZE = 120;

type Props = Pick<MapProps, 'scene' | 'selectedId' | 'onSelect' | 'colors'> & {
  camera: Camera;
  size: Size;
};

/** The ring labels, pins and selected dot of the SVG map, as views that screen readers can reach. */
export function SvgMapMarkers(props: Props): ReactElement {
  const { scene, selectedId, onSelect, colors, camera, size } = props;
  const pinsByZOrder = sortPinsByZOrder(scene.pins, selectedId);
  const selectedDot = scene.dots.find((dot) => dot.id === selectedId);

  function getAnchorStyle(position: Coordinates, zIndex = 0): StyleProp<ViewStyle> {
    const { x, y } = projectPosition(camera, size, position);
    return [styles.anchor, { zIndex, transform: [{ translateX: x }, { translateY: y }] }];
  }

  return (
    <>
      {scene.rings.map((ring) => (
        <View key={ring.radiusM} style={getAnchorStyle(getRingLabelPosition(ring))}>
          <RingLabel label={ring.label} colors={colors} />
        </View>
      ))}
      {selectedDot && (
        <View style={getAnchorStyle(selectedDot.position)}>
          <SelectedDotSymbol dot={selectedDot} colors={colors} />
        </View>
      )}
      {scene.pins.map((pin) => (
        <View
          key={pin.id}
          testID={`map-pin-${pin.id}`}
          style={getAnchorStyle(pin.position, pinsByZOrder.indexOf(pin) + 1)}
        >
          <Pressable
            role="button"
            aria-label={pin.accessibilityLabel}
            aria-selected={pin.id === selectedId}
            onPress={() => onSelect(pin.id)}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <PinSymbol pin={pin} isSelected={pin.id === selectedId} colors={colors} />
          </Pressable>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: -ANCHOR_SIZE / 2,
    left: -ANCHOR_SIZE / 2,
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  pressed: { opacity: 0.7 },
});
