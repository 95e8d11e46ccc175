import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { ListProps } from '../../ports';

/** FlashList's recycling reorders the DOM, which would scramble the tab and reading order. */
export function BrowserList<Item>(props: ListProps<Item>): ReactElement {
  return <FlatList {...props} initialNumToRender={7} windowSize={2} />;
}
