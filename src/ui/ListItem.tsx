import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { KeyboardEvent, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { space, useTheme } from './theme';
import { Touchable } from './Touchable';

type ItemProps = { title: string; subtitle?: string; onPress: () => void };

export function ItemText({ title, subtitle }: Omit<ItemProps, 'onPress'>): ReactElement {
  return (
    <View style={commonStyles.fill}>
      <AppText variant="strong">{title}</AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" tone="muted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

type ListItemProps = ItemProps & { icon?: LucideIcon; isExternal?: boolean; testID?: string };

export function ListItem({
  title,
  subtitle,
  onPress,
  icon: Icon,
  isExternal,
  testID,
}: ListItemProps): ReactElement {
  const { color } = useTheme();
  const TrailingIcon = isExternal ? ExternalLink : ChevronRight;
  return (
    <Touchable testID={testID} onPress={onPress} style={styles.item}>
      {Icon && <Icon size={20} color={color.accent} />}
      <ItemText title={title} subtitle={subtitle} />
      <TrailingIcon size={18} color={color.textMuted} />
    </Touchable>
  );
}

type CheckboxItemProps = ItemProps & { isChecked: boolean; isDisabled?: boolean };

export function CheckboxItem({
  title,
  subtitle,
  onPress,
  isChecked,
  isDisabled,
}: CheckboxItemProps): ReactElement {
  const { color } = useTheme();
  const Icon = isChecked ? SquareCheck : Square;
  // react-native-web activates only buttons on Space, but a checkbox must respond to it too.
  const browserProps: object = {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || isDisabled) return;
      event.preventDefault();
      onPress();
    },
  };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.item}
      {...browserProps}
    >
      <Icon
        size={24}
        color={isChecked ? color.accent : color.textMuted}
        fill={isChecked ? color.accentSoft : 'none'}
      />
      <ItemText title={title} subtitle={subtitle} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.sm,
  },
});
