import ListFilter from 'lucide-react-native/icons/list-filter';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { REGION_IDS } from '../../domain/regions';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { selectHeldPasses, selectRegionId } from '../../state/selectors/preferences';
import { useActiveFilters } from '../../state/useRanking';
import { Chip } from '../../ui/Chip';
import { PillTabs } from '../../ui/PillTabs';
import { space } from '../../ui/theme';
import { useAppNavigation } from '../navigation/routes';
import { TripChip } from '../shared/TripChip';
import { StatusLine } from './StatusLine';

export function RankingToolbar(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const { setRegion, updateFilters } = useActions();
  const regionId = useAppState(selectRegionId);
  const { passesOnly, favouritesOnly, includesSmallHills } = useAppState(
    (state) => state.user.filters,
  );
  const holdsPass = useAppState(selectHeldPasses).length > 0;
  const filterCount = useActiveFilters().length + (includesSmallHills ? 1 : 0);

  function togglePassesOnly(): void {
    if (passesOnly || holdsPass) updateFilters({ passesOnly: !passesOnly });
    else navigation.navigate('Passes', { purpose: 'filter' });
  }

  return (
    <>
      <PillTabs
        choices={REGION_IDS.map((id) => ({ value: id, label: t(`regions.${id}`) }))}
        value={regionId}
        onChange={setRegion}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <TripChip />
        <Chip label={t('filters.passesOnly')} isSelected={passesOnly} onPress={togglePassesOnly} />
        <Chip
          icon={Star}
          accessibilityLabel={t('filters.favouritesOnly')}
          isSelected={favouritesOnly}
          onPress={() => updateFilters({ favouritesOnly: !favouritesOnly })}
        />
        <Chip
          icon={ListFilter}
          label={
            filterCount === 0
              ? t('filters.title')
              : t('filters.titleWithCount', { number: filterCount })
          }
          onPress={() => navigation.navigate('Filters')}
        />
      </ScrollView>
      <StatusLine />
    </>
  );
}

const styles = StyleSheet.create({ chips: { gap: space.sm, paddingHorizontal: space.lg } });
