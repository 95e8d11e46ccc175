import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET_SIZE } from './theme';

type TouchableProps = Omit<PressableProps, 'style'> & {
  /** Marks the button as a toggle and gives its state. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A button with the minimum touch target and feedback when pressed. */
export function Touchable({ isSelected, style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      // Browsers read `aria-pressed`, and phones read `accessibilityState`.
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
