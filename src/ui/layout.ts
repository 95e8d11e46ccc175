import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_TABLE_WIDTH = 350;
const MIN_HEIGHT_FOR_TOOLBAR = 500;
const MAX_CONTENT_WIDTHS = { text: 640, map: 1120 };

export type ContentKind = keyof typeof MAX_CONTENT_WIDTHS;

/** The side padding that centres content at a readable width and clears a landscape notch. */
export function useGutterWidth(contentKind: ContentKind = 'text'): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.max(left, right, (width - MAX_CONTENT_WIDTHS[contentKind]) / 2);
}

/** `true` if a narrow screen or large text leaves too little room for columns of text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TABLE_WIDTH;
}

/** `true` if landscape or large text leaves too little height to pin a toolbar. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_HEIGHT_FOR_TOOLBAR;
}

/** Scales the width of a text column with the user's text size. */
export function useScaledWidth(width: number): number {
  return width * useWindowDimensions().fontScale;
}
