import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { ScoredResort } from '../../domain/scoring/scoreFactors';
import type { Weights } from '../../domain/weights';
import { useLocalization } from '../../i18n/localization';
import { useAppState } from '../../state/hooks';
import { selectCostContext, selectHeldPasses } from '../../state/selectors/preferences';
import { AppText } from '../../ui/AppText';
import { commonStyles } from '../../ui/commonStyles';
import { useGutterWidth, useScaledWidth } from '../../ui/layout';
import { getChartMaxCm } from '../../ui/SnowBars';
import { createThemedStyles, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../navigation/routes';
import { WeatherCredit } from '../shared/WeatherCredit';
import { listCompareLines } from './compareLines';
import { CompareRow } from './CompareRow';

const MIN_COLUMN_WIDTH = 92;

type CompareTableProps = {
  resorts: readonly ScoredResort[];
  /** `null` across regions, where scores are not comparable. */
  weights: Weights | null;
};

/** The names and the lodging buttons stay in view. Columns that do not fit scroll sideways. */
export function CompareTable({ resorts, weights }: CompareTableProps): ReactElement {
  const styles = useStyles();
  const localization = useLocalization();
  const { t, formatResortName } = localization;
  const navigation = useAppNavigation();
  const costContext = useAppState(selectCostContext);
  const holdsPass = useAppState(selectHeldPasses).length > 0;
  const availableWidth = useWindowDimensions().width - 2 * (useGutterWidth() + space.sm);
  const tableWidth = Math.max(availableWidth, useScaledWidth(MIN_COLUMN_WIDTH) * resorts.length);

  const maxSnowfallCm = getChartMaxCm(
    resorts.flatMap(({ outlook }) => outlook?.forecastDays ?? []),
  );
  const lines = listCompareLines({ localization, costContext, weights, maxSnowfallCm }).filter(
    (line) => holdsPass || line.id !== 'pass',
  );

  return (
    <ScrollView horizontal contentContainerStyle={styles.scroller}>
      <View style={[styles.table, { width: tableWidth }]}>
        <View style={[styles.columns, styles.header]}>
          {resorts.map(({ resort }) => (
            <Touchable
              key={resort.id}
              onPress={() => navigation.navigate('Resort', { resortId: resort.id })}
              style={styles.column}
            >
              <AppText testID="compare-name" variant="label">
                {formatResortName(resort)}
              </AppText>
            </Touchable>
          ))}
        </View>
        <ScrollView nestedScrollEnabled tabIndex={0}>
          {lines.map((line) => (
            <CompareRow
              key={line.id}
              line={line}
              resorts={resorts}
              showsScores={weights !== null}
            />
          ))}
          <View style={styles.credit}>
            <WeatherCredit />
          </View>
        </ScrollView>
        <View style={styles.columns}>
          {resorts.map(({ resort }) => (
            <Touchable
              key={resort.id}
              aria-label={t('lodging.openSpoken', { name: formatResortName(resort) })}
              onPress={() => navigation.navigate('Lodging', { resortId: resort.id })}
              style={[styles.column, styles.lodgingButton]}
            >
              <AppText variant="label" tone="accent" style={commonStyles.centeredText}>
                {t('lodging.open')}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  scroller: { padding: space.sm },
  table: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
    backgroundColor: color.card,
  },
  columns: { flexDirection: 'row', gap: space.xxs, paddingVertical: space.xs },
  header: { borderBottomWidth: 1, borderBottomColor: color.line },
  column: { flex: 1, paddingHorizontal: space.sm },
  lodgingButton: {
    paddingHorizontal: space.xxs,
    borderRadius: radius.md,
    backgroundColor: color.accentSoft,
  },
  credit: { alignItems: 'flex-start', paddingHorizontal: space.sm },
}));
