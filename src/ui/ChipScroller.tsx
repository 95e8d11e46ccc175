import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from './theme';

/** One row of chips that scrolls sideways from edge to edge. */
export function ChipScroller({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
