import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { createThemedStyles, radius, space, useTheme } from './theme';

type BadgeProps = { label: string; tone?: 'accent' | 'warning'; icon?: LucideIcon };

export function Badge({ label, tone = 'accent', icon: Icon }: BadgeProps): ReactElement {
  const styles = useStyles();
  const { color } = useTheme();
  return (
    <View style={[styles.badge, styles[tone]]}>
      {Icon && <Icon size={12} color={color[tone]} />}
      <AppText variant="badge" tone={tone} style={commonStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    marginVertical: 1,
    paddingHorizontal: 6,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
  },
  accent: { backgroundColor: color.accentSoft },
  warning: { backgroundColor: color.warningSoft },
}));
