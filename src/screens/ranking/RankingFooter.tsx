import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n/localization';
import { useActions } from '../../state/hooks';
import { useUnlistedResorts } from '../../state/useRanking';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { space } from '../../ui/theme';

export function RankingFooter(): ReactElement | null {
  const { t } = useLocalization();
  const { updateFilters } = useActions();
  const smallHillCount = useUnlistedResorts().length;
  if (smallHillCount === 0) return null;

  return (
    <View style={styles.footer}>
      <AppText variant="caption" tone="muted">
        {t('ranking.smallHillCount', { count: smallHillCount })}
      </AppText>
      <Button
        label={t('ranking.includeSmallHills')}
        onPress={() => updateFilters({ includesSmallHills: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: space.sm, padding: space.lg },
});
