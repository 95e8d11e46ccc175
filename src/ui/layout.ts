import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from './theme';

const MIN_TABLE_WIDTH = 350;

/** The side padding that centres content at a readable width and clears a landscape notch. */
export function useGutterWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.max(left, right, (width - MAX_CONTENT_WIDTH) / 2);
}

/** `true` if a narrow screen or large text leaves too little room for columns of text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TABLE_WIDTH;
}

/** Scales the width of a text column with the user's text size. */
export function useScaledWidth(width: number): number {
  return width * useWindowDimensions().fontScale;
}
