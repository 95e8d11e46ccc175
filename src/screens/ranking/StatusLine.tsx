import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n/localization';
import { joinFacts } from '../../i18n/resortText';
import { useActions, useAppState } from '../../state/hooks';
import { selectToday } from '../../state/selectors/preferences';
import { selectRefreshStatus } from '../../state/selectors/refresh';
import { useRowCount } from '../../state/useRanking';
import { AppText } from '../../ui/AppText';
import { commonStyles } from '../../ui/commonStyles';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { WeatherCredit } from '../shared/WeatherCredit';

/** The status is also a refresh button, because browsers and keyboards have no pull gesture. */
export function StatusLine(): ReactElement {
  const { t, formatTimestamp } = useLocalization();
  const { color } = useTheme();
  const { refreshNow } = useActions();
  const rowCount = useRowCount();
  const today = useAppState(selectToday);
  const { resortCount, pendingCount, fetchedAtMs } = useAppState(selectRefreshStatus);

  const status =
    pendingCount > 0
      ? t('ranking.progress', { loaded: resortCount - pendingCount, total: resortCount })
      : joinFacts([
          t('ranking.resortCount', { count: rowCount }),
          fetchedAtMs !== null &&
            t('ranking.updated', { time: formatTimestamp(fetchedAtMs, today) }),
        ]);

  return (
    <View style={styles.line}>
      <Touchable
        aria-label={t('ranking.refresh', { status })}
        onPress={() => void refreshNow()}
        style={styles.status}
      >
        <AppText variant="footnote" tone="muted" style={commonStyles.shrink}>
          {status}
        </AppText>
        <View>
          <RefreshCw size={12} color={color.textMuted} />
        </View>
      </Touchable>
      <View style={commonStyles.shrink}>
        <WeatherCredit />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    marginVertical: -space.xs,
    paddingHorizontal: space.lg,
  },
  status: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
  },
});
