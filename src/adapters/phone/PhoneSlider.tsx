import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import type { SliderProps } from '../../ports';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The wrapper is the accessible element, because VoiceOver cannot adjust the library's view. */
export function PhoneSlider(props: SliderProps): ReactElement {
  const { accessibilityLabel, value, maxValue, isDisabled, colors, onChange } = props;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    if (!isDisabled) onChange(clamp(value + step, 0, maxValue));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={accessibilityLabel}
      accessibilityState={{ disabled: isDisabled }}
      accessibilityValue={{ min: 0, max: maxValue, now: value, text: String(value) }}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <Slider
        importantForAccessibility="no"
        value={value}
        minimumValue={0}
        maximumValue={maxValue}
        step={1}
        tapToSeek
        disabled={isDisabled}
        minimumTrackTintColor={colors.fill}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.fill}
        onValueChange={onChange}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: 44 } });
