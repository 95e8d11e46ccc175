import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScoredResort } from '../../domain/scoring/scoreFactors';
import { useLocalization } from '../../i18n/localization';
import { formatDistanceAway, formatStateAndCountry, joinFacts } from '../../i18n/resortText';
import { useAppState } from '../../state/hooks';
import { selectShortlistIds } from '../../state/selectors/resorts';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { commonStyles } from '../../ui/commonStyles';
import { PassBadges } from '../../ui/ResortBadges';
import { space } from '../../ui/theme';
import { useAppNavigation } from '../navigation/routes';

export function ResortHeader({ scored }: { scored: ScoredResort }): ReactElement {
  const { resort } = scored;
  const localization = useLocalization();
  const { t, formatResortName, formatElevation, formatLength } = localization;
  const navigation = useAppNavigation();
  const shortlistIds = useAppState(selectShortlistIds);
  const stateAndCountry = formatStateAndCountry(resort, localization);
  const regionName = t(`regions.${resort.regionId}`);

  return (
    <View style={styles.header}>
      <View style={commonStyles.wrappingRow}>
        <AppText role="heading" variant="title" style={commonStyles.shrink}>
          {formatResortName(resort)}
        </AppText>
        <PassBadges coverages={scored.passCoverage} />
      </View>
      <AppText variant="caption" tone="muted">
        {joinFacts([
          stateAndCountry,
          !stateAndCountry.endsWith(regionName) && regionName,
          formatDistanceAway(scored, localization),
        ])}
      </AppText>
      <AppText variant="caption" tone="muted">
        {joinFacts([
          `${formatElevation(resort.baseElevM)} – ${formatElevation(resort.summitElevM)}`,
          resort.pistes && t('resort.pisteLength', { length: formatLength(resort.pistes.totalKm) }),
          resort.liftCount > 0 && t('resort.liftCount', { count: resort.liftCount }),
        ])}
      </AppText>
      {shortlistIds.includes(resort.id) && (
        <View style={commonStyles.row}>
          <Chip
            icon={Columns2}
            label={t('ranking.compareShortlist', { number: shortlistIds.length })}
            onPress={() => navigation.navigate('Compare')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: space.xxs, paddingHorizontal: space.xs } });
