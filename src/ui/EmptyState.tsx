import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveText } from './LiveText';
import { Button, type ButtonAction } from './Button';
import { commonStyles } from './commonStyles';
import { space, useTheme } from './theme';

export function EmptyState({
  message,
  action,
}: {
  message: string;
  action?: ButtonAction;
}): ReactElement {
  const { color } = useTheme();
  return (
    <View style={styles.container}>
      <MountainSnow size={40} strokeWidth={1.5} color={color.textMuted} />
      <LiveText style={commonStyles.centeredText}>{message}</LiveText>
      {action && <Button variant="primary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: 40,
  },
});
