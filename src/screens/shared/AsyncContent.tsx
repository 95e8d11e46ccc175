import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLocalization } from '../../i18n/localization';
import type { AsyncValue } from '../../state/useAsyncValue';
import { EmptyState } from '../../ui/EmptyState';
import { space, useTheme } from '../../ui/theme';

type AsyncContentProps<Value> = {
  result: AsyncValue<Value>;
  children: (value: Value) => ReactNode;
};

export function AsyncContent<Value>({ result, children }: AsyncContentProps<Value>): ReactNode {
  const { t } = useLocalization();
  const { color } = useTheme();
  switch (result.kind) {
    case 'loading':
      return (
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          color={color.accent}
          style={styles.indicator}
        />
      );
    case 'failed':
      return (
        <EmptyState
          message={t('common.loadFailed')}
          action={{ label: t('common.retry'), onPress: result.retry }}
        />
      );
    case 'loaded':
      return children(result.value);
  }
}

const styles = StyleSheet.create({ indicator: { padding: space.xl } });
