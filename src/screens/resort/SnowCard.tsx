import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScoredResort } from '../../domain/scoring/scoreFactors';
import type { SnowSummary } from '../../domain/scoring/snow';
import { useLocalization, type Localization } from '../../i18n/localization';
import { NO_VALUE } from '../../i18n/resortText';
import { useAppState } from '../../state/hooks';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { commonStyles } from '../../ui/commonStyles';
import { StatRow } from '../../ui/StatRow';
import { space, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { FootnoteLink } from '../shared/FootnoteLink';
import { WeatherCredit } from '../shared/WeatherCredit';
import { SnowChart } from './SnowChart';

function formatDaysAgo(days: number | null, { t }: Localization): string {
  if (days === null) return t('resort.over14Days');
  if (days === 0) return t('resort.today');
  return days === 1 ? t('resort.yesterday') : t('resort.daysAgo', { days });
}

function SnowStats({ snow }: { snow: SnowSummary }): ReactElement {
  const localization = useLocalization();
  const { t, formatSnow } = localization;
  return (
    <StatRow
      stats={[
        {
          label: t('resort.base'),
          value: snow.baseCm === null ? t('resort.baseUnknown') : formatSnow(snow.baseCm),
          testID: 'snow-base',
        },
        {
          label: t('resort.last72h'),
          value: snow.snowfall72hCm === null ? NO_VALUE : formatSnow(snow.snowfall72hCm),
          testID: 'snowfall-72h',
        },
        {
          label: t('resort.lastSnowed'),
          value: formatDaysAgo(snow.daysSinceSnowfall, localization),
        },
      ]}
    />
  );
}

export function SnowCard({ scored }: { scored: ScoredResort }): ReactElement {
  const { resort, outlook, today } = scored;
  const { t } = useLocalization();
  const isPending = useAppState((state) => state.pendingResortIds.has(resort.id));

  return (
    <Card>
      {outlook ? (
        <>
          <SnowStats snow={outlook.snow} />
          <SnowChart outlook={outlook} today={today} />
        </>
      ) : (
        <AppText variant="strong">{t(isPending ? 'common.loading' : 'common.noData')}</AppText>
      )}
      <View style={[commonStyles.wrappingRow, styles.links]}>
        <WeatherCredit />
        {resort.website !== null && (
          <FootnoteLink label={t('resort.website')} url={resort.website} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  links: {
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -space.md,
  },
});
