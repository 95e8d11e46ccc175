import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { createThemedStyles, radius, space, useTheme } from './theme';
import { Touchable } from './Touchable';

const TONE_BY_VARIANT = {
  primary: 'onAccent',
  soft: 'accent',
  plain: 'accent',
  danger: 'danger',
} as const;

export type ButtonAction = { label: string; onPress: () => void };

type ButtonProps = ButtonAction & {
  variant?: keyof typeof TONE_BY_VARIANT;
  icon?: LucideIcon;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'soft', icon: Icon, isDisabled, style } = props;
  const styles = useStyles();
  const { color } = useTheme();
  const tone = TONE_BY_VARIANT[variant];

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[variant], style]}
    >
      {Icon && <Icon size={18} color={color[tone]} />}
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: color.accent },
  soft: { backgroundColor: color.accentSoft },
  plain: { paddingHorizontal: space.sm },
  danger: { paddingHorizontal: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
}));
