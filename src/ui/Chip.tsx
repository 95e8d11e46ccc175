import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { createThemedStyles, radius, space, useTheme } from './theme';
import { Touchable } from './Touchable';

type ChipProps = {
  label?: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  shape?: 'outlined' | 'pill';
  isSelected?: boolean;
  onPress: () => void;
};

export function Chip(props: ChipProps): ReactElement {
  const { label, accessibilityLabel, shape = 'outlined', isSelected, onPress } = props;
  const { icon: Icon, trailingIcon: TrailingIcon } = props;
  const styles = useStyles();
  const { color } = useTheme();
  const iconColor = isSelected ? color.background : color.text;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, styles[shape], isSelected && styles.selected]}>
        {Icon && <Icon size={16} color={iconColor} />}
        {label !== undefined && (
          <AppText
            variant="label"
            tone={isSelected ? 'inverse' : 'default'}
            style={commonStyles.shrink}
          >
            {label}
          </AppText>
        )}
        {TrailingIcon && <TrailingIcon size={14} color={iconColor} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  target: { maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 36,
    paddingVertical: space.xs,
    borderWidth: 1,
  },
  outlined: { paddingHorizontal: 10, borderRadius: radius.md, borderColor: color.outline },
  pill: {
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderColor: color.card,
    backgroundColor: color.card,
  },
  selected: { borderColor: color.text, backgroundColor: color.text },
}));
