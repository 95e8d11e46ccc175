import { useLayoutEffect, useState } from 'react';
import { Animated, type ViewStyle } from 'react-native';
import type { RankedResort } from '../../domain/scoring/rank';
import { animateToZero, useIsMotionReduced } from '../../ui/motion';

const SLIDE_DISTANCE = 18;

type TransitionStyle = Animated.WithAnimatedValue<ViewStyle>;

function createSlideStyle(remaining: Animated.Value, startOffset: number): TransitionStyle {
  const translateY = remaining.interpolate({ inputRange: [0, 1], outputRange: [0, startOffset] });
  return { transform: [{ translateY }] };
}

/** After a re-sort, slides each moved row in from the direction of its previous position. */
export function useReorderTransition(
  rows: readonly RankedResort[],
): (row: RankedResort, index: number) => TransitionStyle {
  const isMotionReduced = useIsMotionReduced();
  const [remaining] = useState(() => new Animated.Value(0));
  const [order, setOrder] = useState({ current: rows, previous: rows });
  if (order.current !== rows) setOrder({ current: rows, previous: order.current });

  useLayoutEffect(() => {
    if (isMotionReduced) return undefined;
    remaining.setValue(1);
    animateToZero(remaining);
    return () => remaining.setValue(0);
  }, [rows, remaining, isMotionReduced]);

  const fromBelow = createSlideStyle(remaining, SLIDE_DISTANCE);
  const fromAbove = createSlideStyle(remaining, -SLIDE_DISTANCE);
  const inPlace = createSlideStyle(remaining, 0);

  return (row, index) => {
    const previousIndex = order.previous.findIndex(
      ({ scored }) => scored.resort === row.scored.resort,
    );
    if (previousIndex === -1 || previousIndex === index) return inPlace;
    return previousIndex > index ? fromBelow : fromAbove;
  };
}
