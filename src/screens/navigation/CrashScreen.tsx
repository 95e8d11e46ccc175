import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { useLocalization } from '../../i18n/localization';
import { EmptyState } from '../../ui/EmptyState';
import { createThemedStyles } from '../../ui/theme';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <View role="main" style={styles.screen}>
      <EmptyState
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: color.background },
}));
