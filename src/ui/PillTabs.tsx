import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './ChipGroup';
import { ChipScroller } from './ChipScroller';
import { useIsMotionReduced } from './motion';

/** Leaves the end of the previous pill in view, which shows that the row scrolls. */
const SCROLL_MARGIN = 56;

/** One scrolling row of choices that keeps the selected one in view. */
export function PillTabs<Value>({ choices, value, onChange }: ChoiceProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<number, number>>({});
  const isMotionReduced = useIsMotionReduced();
  const selectedOffset = offsets[choices.findIndex((choice) => choice.value === value)] ?? 0;
  const scrollX = Math.max(0, selectedOffset - SCROLL_MARGIN);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollX, animated: !isMotionReduced });
  }, [scrollX, isMotionReduced]);

  return (
    <ChipScroller ref={scrollRef}>
      {choices.map((choice, index) => (
        <View
          key={index}
          onLayout={({ nativeEvent }) =>
            setOffsets((previous) => ({ ...previous, [index]: nativeEvent.layout.x }))
          }
        >
          <Chip
            shape="pill"
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        </View>
      ))}
    </ChipScroller>
  );
}
