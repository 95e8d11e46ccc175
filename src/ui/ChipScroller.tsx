import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { commonStyles } from './commonStyles';
import { useGutterWidth } from './layout';
import { space } from './theme';

/** A chip row that scrolls sideways. On wide screens, which may have only a mouse, it wraps. */
export function ChipScroller({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactElement {
  const isWide = useGutterWidth() > 0;
  if (isWide) return <View style={[commonStyles.wrappingRow, styles.content]}>{children}</View>;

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
  content: { columnGap: space.sm, paddingHorizontal: space.lg },
});
