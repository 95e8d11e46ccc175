import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isSelected?: boolean;
  /** The icon's colours while `isSelected`. The default is the accent colour. */
  selectedColors?: { stroke: string; fill: string };
};

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon: Icon, label, onPress, isDisabled, isSelected, selectedColors } = props;
  const { color } = useTheme();
  const { stroke, fill } = isSelected
    ? (selectedColors ?? { stroke: color.accent, fill: color.accentSoft })
    : { stroke: color.text, fill: 'none' };

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      isSelected={isSelected}
      style={styles.button}
    >
      <Icon size={22} strokeWidth={1.8} color={stroke} fill={fill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
