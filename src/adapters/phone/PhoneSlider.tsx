import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SliderProps } from '../../ports';

export function PhoneSlider(props: SliderProps): ReactElement {
  const { accessibilityLabel, value, maxValue, isDisabled, colors, onChange } = props;
  return (
    <Slider
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ min: 0, max: maxValue, now: value, text: String(value) }}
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
  );
}

const styles = StyleSheet.create({ slider: { height: 44 } });
