import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { createThemedStyles, radius, space } from './theme';
import { useAnnouncement } from './useAnnouncement';

type NoticeProps = {
  message: string;
  tone?: 'info' | 'warning';
  actions?: readonly ButtonAction[];
};

export function Notice({ message, tone = 'info', actions = [] }: NoticeProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(tone === 'warning' ? message : null);
  return (
    <View
      role={tone === 'warning' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, styles[tone]]}
    >
      <AppText
        variant="caption"
        tone={tone === 'warning' ? 'warning' : 'default'}
        style={[styles.message, actions.length > 1 && styles.fullWidth]}
      >
        {message}
      </AppText>
      {actions.map((action) => (
        <Button key={action.label} variant="plain" {...action} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginBottom: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
  },
  info: { backgroundColor: color.accentSoft },
  warning: { backgroundColor: color.warningSoft },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180, padding: space.sm },
  fullWidth: { flexBasis: '100%', paddingBottom: 0 },
}));
