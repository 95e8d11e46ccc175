import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { ListProps } from '../../ports';

// By default FlashList follows the visible item after a re-sort, which scrolls rank 1 out of view.
const FIXED_SCROLL_POSITION = { disabled: true };

export function PhoneList<Item>({ isBehindSheet, ...props }: ListProps<Item>): ReactElement {
  return (
    <FlashList
      {...props}
      drawDistance={isBehindSheet ? 0 : undefined}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
    />
  );
}
