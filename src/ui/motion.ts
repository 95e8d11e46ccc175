import { createContext, useContext } from 'react';
import { Animated, Easing, Platform } from 'react-native';

export const TRANSITION_DURATION_MS = 220;

export const ReducedMotionContext = createContext(true);

export function useIsMotionReduced(): boolean {
  return useContext(ReducedMotionContext);
}

export function animateToZero(value: Animated.Value): void {
  Animated.timing(value, {
    toValue: 0,
    duration: TRANSITION_DURATION_MS,
    easing: Easing.out(Easing.poly(3)),
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}
