import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { MapProps } from '../../ports';

type Props = Pick<MapProps, 'colors' | 'labels'> & { onZoom: (zoomDelta: number) => void };

export function ZoomButtons({ colors, labels, onZoom }: Props): ReactElement {
  const buttons = [
    { Icon: Plus, label: labels.zoomIn, zoomDelta: 1 },
    { Icon: Minus, label: labels.zoomOut, zoomDelta: -1 },
  ];
  return (
    <View style={[styles.group, { backgroundColor: colors.surface }]}>
      {buttons.map(({ Icon, label, zoomDelta }) => (
        <Pressable
          key={zoomDelta}
          role="button"
          aria-label={label}
          onPress={() => onZoom(zoomDelta)}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Icon size={20} color={colors.text} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    position: 'absolute',
    top: 10,
    right: 10,
    borderRadius: 12,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.2)',
  },
  button: {
    width: 44,
    height: 44,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.4 },
});
