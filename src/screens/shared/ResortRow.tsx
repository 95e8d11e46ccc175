import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScoredResort } from '../../domain/scoring/scoreFactors';
import { useLocalization } from '../../i18n/localization';
import { useAppState } from '../../state/hooks';
import { AppText } from '../../ui/AppText';
import { commonStyles } from '../../ui/commonStyles';
import { FactorBarStrip } from '../../ui/FactorBarStrip';
import { PassBadges, WarningBadges } from '../../ui/ResortBadges';
import { SnowBars } from '../../ui/SnowBars';
import { createThemedStyles, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../navigation/routes';
import { FavouriteButton } from './FavouriteButton';
import { getResortRowText } from './resortRowText';
import { useToggleShortlisted } from './useToggleShortlisted';

/** Every row uses the same scale, so that strips compare at a glance. */
const STRIP_MAX_CM = 25;

type ResortRowProps = {
  scored: ScoredResort;
  rank: number;
  /** Formatted, so that a change below one point does not re-render the row. */
  total: string;
};

export function ResortRow({ scored, rank, total }: ResortRowProps): ReactElement {
  const { resort, outlook, today } = scored;
  const styles = useStyles();
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useAppNavigation();
  const toggleShortlisted = useToggleShortlisted();
  const isPending = useAppState((state) => state.pendingResortIds.has(resort.id));
  const text = getResortRowText(scored, isPending, localization);
  const spokenSentence = t('row.spoken', {
    rank,
    name: text.name,
    total,
    details: text.spokenDetails,
    scores: text.spokenScores,
  });

  return (
    <View testID="resort-row" style={styles.row}>
      <Touchable
        aria-label={spokenSentence}
        accessibilityActions={[{ name: 'longpress', label: t('compare.title') }]}
        onAccessibilityAction={() => toggleShortlisted(resort.id)}
        onLongPress={() => toggleShortlisted(resort.id)}
        onPress={() => navigation.navigate('Resort', { resortId: resort.id })}
        style={styles.button}
      >
        <AppText testID="resort-rank" variant="figure" tone="muted" style={styles.rank}>
          {rank}
        </AppText>
        <View style={commonStyles.fill}>
          <View style={styles.heading}>
            <View style={[commonStyles.wrappingRow, commonStyles.fill]}>
              <AppText testID="resort-name" variant="strong" style={commonStyles.shrink}>
                {text.name}
              </AppText>
              <PassBadges coverages={scored.passCoverage} />
            </View>
            <AppText testID="resort-total" variant="score" style={styles.total}>
              {total}
            </AppText>
          </View>
          <View style={[commonStyles.wrappingRow, styles.location]}>
            <AppText variant="caption" tone="muted" style={commonStyles.shrink}>
              {text.locationLine}
            </AppText>
            <WarningBadges outlook={outlook} />
          </View>
          <FactorBarStrip scored={scored} />
          <View style={styles.snow}>
            <AppText variant="caption" tone="muted" style={commonStyles.fill}>
              {text.snowLine}
            </AppText>
            {outlook && (
              <SnowBars
                days={outlook.forecastDays}
                today={today}
                maxCm={STRIP_MAX_CM}
                width="30%"
                height={20}
              />
            )}
          </View>
        </View>
      </Touchable>
      <View style={styles.favourite}>
        <FavouriteButton resort={resort} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  row: { borderBottomWidth: 1, borderBottomColor: color.line, backgroundColor: color.card },
  button: {
    flexDirection: 'row',
    paddingHorizontal: space.lg,
    paddingTop: 10,
    paddingBottom: space.sm,
  },
  rank: { minWidth: 26, paddingTop: space.xxs, paddingRight: space.xs, fontWeight: '600' },
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingRight: 32,
  },
  total: { marginVertical: -space.xs },
  location: { minHeight: 21 },
  snow: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, minHeight: 20 },
  favourite: { position: 'absolute', top: 0, right: space.xs },
}));
