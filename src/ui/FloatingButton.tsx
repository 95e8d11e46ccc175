import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { commonStyles } from './commonStyles';
import { createThemedStyles, radius, space, useTheme } from './theme';
import { Touchable } from './Touchable';

/** Bottom padding that lets scrolling content clear two rows of floating buttons. */
export const FLOATING_BAR_CLEARANCE = 132;

export function FloatingBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.bar, { bottom: bottom + space.lg }]}>{children}</View>;
}

type FloatingButtonProps = ButtonAction & {
  icon: LucideIcon;
  detail?: string;
  variant: 'primary' | 'secondary';
};

export function FloatingButton({
  icon: Icon,
  label,
  detail,
  variant,
  onPress,
}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const { color } = useTheme();
  const tone = variant === 'primary' ? 'onAccent' : 'accent';
  return (
    <Touchable
      aria-label={detail === undefined ? label : `${label}: ${detail}`}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <Icon size={18} color={color[tone]} />
      <AppText variant="label" tone={tone} style={commonStyles.shrink}>
        {label}
        {detail !== undefined && <AppText variant="caption" tone={tone}>{`  ${detail}`}</AppText>}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.full,
    boxShadow: `0 6px 16px ${color.shadow}`,
  },
  primary: { backgroundColor: color.accent },
  secondary: { backgroundColor: color.accentSoft },
}));
