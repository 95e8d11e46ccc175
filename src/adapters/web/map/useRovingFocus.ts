import { useRef, useState, type KeyboardEvent, type RefCallback } from 'react';

type RovingItemProps = {
  ref: RefCallback<HTMLElement>;
  tabIndex: 0 | -1;
  onFocusCapture: () => void;
  onKeyDown: (event: KeyboardEvent) => void;
};

/**
 * Makes `itemCount` elements one tab stop, within which the arrow keys, Home and End move focus.
 * Returns a function that gives the props of the element at an index.
 */
export function useRovingFocus(itemCount: number): (index: number) => RovingItemProps {
  const elementsRef = useRef<(HTMLElement | null)[]>([]);
  const [lastFocusedIndex, setLastFocusedIndex] = useState(0);
  const tabStopIndex = lastFocusedIndex < itemCount ? lastFocusedIndex : 0;

  return (index) => ({
    ref: (element) => {
      elementsRef.current[index] = element;
    },
    tabIndex: index === tabStopIndex ? 0 : -1,
    onFocusCapture: () => setLastFocusedIndex(index),
    onKeyDown: (event) => {
      const targetIndex = getTargetIndex(event.key, index, itemCount);
      if (targetIndex === null || event.altKey || event.metaKey) return;
      event.preventDefault();
      elementsRef.current[targetIndex]?.focus({ preventScroll: true });
    },
  });
}

function getTargetIndex(key: string, index: number, itemCount: number): number | null {
  switch (key) {
    case 'ArrowRight':
    case 'ArrowDown':
      return (index + 1) % itemCount;
    case 'ArrowLeft':
    case 'ArrowUp':
      return (index + itemCount - 1) % itemCount;
    case 'Home':
      return 0;
    case 'End':
      return itemCount - 1;
    default:
      return null;
  }
}
