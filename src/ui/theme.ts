import memoize from 'lodash/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { PisteSign } from '../domain/terrain';
import type { Factor } from '../domain/weights';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { sm: 6, md: 12, lg: 18, full: 999 } as const;
export const TOUCH_TARGET_SIZE = 44;

export type Theme = {
  isDark: boolean;
  color: {
    background: string;
    card: string;
    text: string;
    textMuted: string;
    line: string;
    outline: string;
    accent: string;
    accentSoft: string;
    onAccent: string;
    warning: string;
    warningSoft: string;
    danger: string;
    favourite: string;
    favouriteOutline: string;
    pin: string;
    onPin: string;
    sliderThumb: string;
    scrim: string;
    shadow: string;
    factor: Record<Factor, string>;
    piste: Record<PisteSign, string>;
    /** Sequential map colours, from the lowest value to the highest. */
    scale: readonly [string, string, string, string, string];
  };
};

export const lightTheme: Theme = {
  isDark: false,
  color: {
    background: '#F3F6FA',
    card: '#FFFFFF',
    text: '#10233B',
    textMuted: '#586A80',
    line: '#E3E9F1',
    outline: '#B4C0CF',
    accent: '#1462D6',
    accentSoft: '#E4EEFD',
    onAccent: '#FFFFFF',
    warning: '#7A4B00',
    warningSoft: '#FDF0D5',
    danger: '#C0271D',
    favourite: '#F5B62E',
    favouriteOutline: '#C98500',
    pin: '#953F91',
    onPin: '#FFFFFF',
    sliderThumb: '#FFFFFF',
    scrim: 'rgba(11, 21, 34, 0.45)',
    shadow: 'rgba(16, 35, 59, 0.22)',
    factor: {
      snow: '#2385E6',
      weather: '#C98500',
      price: '#0B9A6E',
      lodging: '#AE58AA',
      distance: '#D95F28',
    },
    piste: {
      green: '#22A455',
      blue: '#2385E6',
      red: '#DA423C',
      black: '#10233B',
      doubleBlack: '#000000',
    },
    scale: ['#F2D06B', '#8FD0B4', '#3BAFC9', '#1F6FC5', '#1B2A80'],
  },
};

export const darkTheme: Theme = {
  isDark: true,
  color: {
    ...lightTheme.color,
    background: '#0B1522',
    card: '#142234',
    text: '#EDF3FA',
    textMuted: '#9AACC2',
    line: '#25364C',
    outline: '#4A5E78',
    accent: '#7DB4FF',
    accentSoft: '#1C3558',
    onAccent: '#0B1522',
    warning: '#FFD479',
    warningSoft: '#41330F',
    danger: '#FF9A90',
    scrim: 'rgba(0, 0, 0, 0.6)',
    shadow: 'rgba(0, 0, 0, 0.6)',
    piste: { ...lightTheme.color.piste, black: '#05090F' },
    scale: ['#4B4A8F', '#3273B8', '#2DB0BC', '#8EDC8C', '#FDEB6B'],
  },
};

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
