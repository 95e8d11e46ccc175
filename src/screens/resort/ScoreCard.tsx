import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTotal } from '../../domain/scoring/rank';
import { getReason, type Reason } from '../../domain/scoring/reason';
import type { ScoredResort } from '../../domain/scoring/scoreFactors';
import { getVerdict } from '../../domain/scoring/verdict';
import { listWarnings } from '../../domain/scoring/weather';
import { FACTORS } from '../../domain/weights';
import { useLocalization, type Localization } from '../../i18n/localization';
import { formatReopening, formatScore, formatTripDates, joinFacts } from '../../i18n/resortText';
import { useAppState } from '../../state/hooks';
import { selectToday, selectTrip } from '../../state/selectors/preferences';
import { getRankingSelectors } from '../../state/selectors/ranking';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { commonStyles } from '../../ui/commonStyles';
import { WarningBadges } from '../../ui/ResortBadges';
import { space } from '../../ui/theme';
import { FactorRow } from './FactorRow';

function formatReason(reason: Reason, { t }: Localization): string {
  const strength = reason.strength && t(`reason.strength.${reason.strength}`);
  const weakness = reason.weakness && t(`reason.weakness.${reason.weakness}`);
  if (strength && weakness) return t('reason.both', { strength, weakness });
  if (strength) return t('reason.strengthOnly', { strength });
  return weakness ? t('reason.weaknessOnly', { weakness }) : t('reason.neither');
}

export function ScoreCard({ scored }: { scored: ScoredResort }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const selectors = getRankingSelectors(scored.resort.regionId);
  const rows = useAppState(selectors.selectRows);
  const listedResorts = useAppState(selectors.selectListedResorts);
  const weights = useAppState(selectors.selectEffectiveWeights);
  const trip = useAppState(selectTrip);
  const today = useAppState(selectToday);

  const total = formatScore(getTotal(scored.scores, weights));
  const rank = rows.findIndex((row) => row.scored === scored) + 1;
  const verdict = getVerdict(scored);
  // The reason compares the resort with those that its rank is among.
  const peers = rank > 0 && rows.length > 1 ? rows.map((row) => row.scored) : listedResorts;

  return (
    <Card>
      <View accessible style={styles.summary}>
        <AppText testID="detail-total" variant="display">
          {total}
        </AppText>
        <View style={styles.explanation}>
          <AppText variant="strong">
            {joinFacts([
              rank > 0 && t('resort.rank', { rank, total: rows.length }),
              verdict && t(`verdict.${verdict}`),
              trip && formatTripDates(trip, today, localization),
            ])}
          </AppText>
          <AppText variant="caption" tone="muted">
            {scored.isInSeason
              ? formatReason(getReason(scored, peers, weights), localization)
              : formatReopening(scored.resort, localization)}
          </AppText>
        </View>
      </View>
      {listWarnings(scored.outlook?.weather).length > 0 && (
        <View style={commonStyles.wrappingRow}>
          <WarningBadges outlook={scored.outlook} />
        </View>
      )}
      {FACTORS.map((factor) => (
        <FactorRow key={factor} scored={scored} factor={factor} weight={weights[factor]} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  explanation: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
