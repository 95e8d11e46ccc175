import type { ReactElement } from 'react';
import {
  FlatList,
  ScrollView,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import type { ListProps } from '../../ports';

/**
 * A covered screen has `display: none`, so everything in it measures 0. The list would then unmount
 * its rows and lose its scroll position.
 */
function ignoreHiddenLayout(onLayout: ViewProps['onLayout']): (event: LayoutChangeEvent) => void {
  return (event) => {
    if (event.nativeEvent.layout.width > 0) onLayout?.(event);
  };
}

function ListCell({ onLayout, children }: Pick<ViewProps, 'onLayout' | 'children'>): ReactElement {
  return <View onLayout={ignoreHiddenLayout(onLayout)}>{children}</View>;
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScrollView {...props} onLayout={ignoreHiddenLayout(props.onLayout)} />;
}

/** FlashList's recycling reorders the DOM, which would scramble the tab and reading order. */
export function BrowserList<Item>({ isBehindSheet, ...props }: ListProps<Item>): ReactElement {
  return (
    <FlatList
      {...props}
      initialNumToRender={7}
      windowSize={isBehindSheet ? 1 : 2}
      CellRendererComponent={ListCell}
      renderScrollComponent={renderScrollView}
    />
  );
}
