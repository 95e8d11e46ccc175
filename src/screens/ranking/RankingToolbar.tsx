import ListFilter from 'lucide-react-native/icons/list-filter';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { REGION_IDS } from '../../domain/regions';
import { useLocalization } from '../../i18n/localization';
import { joinFacts } from '../../i18n/resortText';
import { useActions, useAppState } from '../../state/hooks';
import { selectHeldPasses, selectRegionId, selectTrip } from '../../state/selectors/preferences';
import { useActiveFilters } from '../../state/useRanking';
import { Chip } from '../../ui/Chip';
import { ChipScroller } from '../../ui/ChipScroller';
import { PillTabs } from '../../ui/PillTabs';
import { useAppNavigation } from '../navigation/routes';
import { TripChip } from '../shared/TripChip';
import { StatusLine } from './StatusLine';

function FiltersChip(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const includesSmallHills = useAppState((state) => state.user.filters.includesSmallHills);
  const filterCount = useActiveFilters().length + (includesSmallHills ? 1 : 0);
  const countLabel = filterCount > 0 ? String(filterCount) : undefined;
  const fullLabel = joinFacts([t('filters.title'), countLabel]);
  // The dates of a trip take the room that the word would need.
  const isCompact = useAppState(selectTrip) !== null;
  return (
    <Chip
      icon={ListFilter}
      label={isCompact ? countLabel : fullLabel}
      accessibilityLabel={fullLabel}
      onPress={() => navigation.navigate('Filters')}
    />
  );
}

export function RankingToolbar(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const { setRegion, updateFilters } = useActions();
  const regionId = useAppState(selectRegionId);
  const { passesOnly, favouritesOnly } = useAppState((state) => state.user.filters);
  const holdsPass = useAppState(selectHeldPasses).length > 0;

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
      <ChipScroller>
        <TripChip />
        <Chip label={t('filters.passesOnly')} isSelected={passesOnly} onPress={togglePassesOnly} />
        <Chip
          icon={Star}
          accessibilityLabel={t('filters.favouritesOnly')}
          isSelected={favouritesOnly}
          onPress={() => updateFilters({ favouritesOnly: !favouritesOnly })}
        />
        <FiltersChip />
      </ChipScroller>
      <StatusLine />
    </>
  );
}
