import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { ReducedMotionContext } from './motion';
import { darkTheme, lightTheme, ThemeContext } from './theme';

/** Follows the system's colour scheme and reduced-motion setting. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </ThemeContext>
  );
}
