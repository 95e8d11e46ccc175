import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapDot } from '../../domain/mapScene';
import type { MapProps } from '../../ports';

type Props = Pick<MapProps, 'colors'> & { dot: MapDot };

export function SelectedDotSymbol({ dot, colors }: Props): ReactElement {
  return (
    <View
      testID="map-selected-dot"
      style={[styles.outline, { backgroundColor: colors.surface, borderColor: colors.text }]}
    >
      <View style={[styles.fill, { backgroundColor: dot.color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { width: 26, height: 26, borderRadius: 13, borderWidth: 3, padding: 2 },
  fill: { flex: 1, borderRadius: 8 },
});
