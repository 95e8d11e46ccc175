import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { MapProps } from '../../ports';

type Props = Pick<MapProps, 'colors'> & { label: string };

/** The opaque background keeps the text's contrast over any base map. */
export function RingLabel({ label, colors }: Props): ReactElement {
  return (
    <View style={[styles.container, { backgroundColor: colors.surface }]}>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={[styles.text, { color: colors.ring }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: 8, paddingHorizontal: 5, paddingVertical: 1 },
  text: { fontSize: 11, fontWeight: '600', fontVariant: ['tabular-nums'] },
});
