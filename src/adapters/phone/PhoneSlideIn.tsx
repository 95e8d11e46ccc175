import type { ReactElement } from 'react';
import { Animated, useAnimatedValue } from 'react-native';
import type { SlideInProps } from '../../ports';
import { useChangeEffect } from '../useChangeEffect';

export function PhoneSlideIn({
  trigger,
  offset,
  durationMs,
  children,
}: SlideInProps): ReactElement {
  const translateY = useAnimatedValue(0);

  useChangeEffect(trigger, () => {
    if (offset === 0) return;
    translateY.setValue(offset);
    Animated.timing(translateY, {
      toValue: 0,
      duration: durationMs,
      useNativeDriver: true,
    }).start();
  });

  return <Animated.View style={{ transform: [{ translateY }] }}>{children}</Animated.View>;
}
