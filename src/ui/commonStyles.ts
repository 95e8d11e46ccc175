import { StyleSheet } from 'react-native';
import { space } from './theme';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrappingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: space.sm,
  },
  centeredText: { textAlign: 'center' },
  rightAlignedText: { textAlign: 'right' },
});
