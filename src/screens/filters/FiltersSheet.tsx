import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DEFAULT_FILTERS } from '../../domain/filters';
import { SKILL_LEVELS } from '../../domain/terrain';
import { KM_PER_MILE, M_PER_FOOT } from '../../domain/units';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { selectHeldPasses, selectUnits } from '../../state/selectors/preferences';
import { useRowCount } from '../../state/useRanking';
import { LiveText } from '../../ui/LiveText';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipGroup, ChoiceGroup } from '../../ui/ChipGroup';
import { commonStyles } from '../../ui/commonStyles';
import { ThresholdGroup } from '../../ui/ThresholdGroup';
import { Sheet } from '../shared/Sheet';
import { TravelLimitGroup } from '../shared/TravelLimitGroup';
import { AreaFilter } from './AreaFilter';

const PISTE_THRESHOLDS_KM = {
  km: [25, 50, 100, 200],
  mi: [15, 30, 60, 120].map((miles) => miles * KM_PER_MILE),
};
const SUMMIT_THRESHOLDS_M = {
  km: [2000, 2500, 3000],
  mi: [6000, 8000, 10_000].map((feet) => feet * M_PER_FOOT),
};

export function FiltersSheet(): ReactElement {
  const { t, formatDistance, formatElevation } = useLocalization();
  const { updateFilters } = useActions();
  const filters = useAppState((state) => state.user.filters);
  const holdsPass = useAppState(selectHeldPasses).length > 0;
  const units = useAppState(selectUnits);
  const rowCount = useRowCount();

  function renderToggle(
    name: 'favouritesOnly' | 'passesOnly' | 'includesSmallHills',
    label: string,
  ): ReactElement {
    return (
      <Chip
        label={label}
        isSelected={filters[name]}
        onPress={() => updateFilters({ [name]: !filters[name] })}
      />
    );
  }

  return (
    <Sheet title={t('filters.title')}>
      <ChipGroup label={t('filters.show')}>
        {renderToggle('favouritesOnly', t('filters.favouritesOnly'))}
        {holdsPass && renderToggle('passesOnly', t('filters.passesOnly'))}
        {renderToggle('includesSmallHills', t('ranking.includeSmallHills'))}
      </ChipGroup>
      <AreaFilter />
      <ThresholdGroup
        label={t('filters.minPistes')}
        thresholds={PISTE_THRESHOLDS_KM[units.distance]}
        formatThreshold={formatDistance}
        value={filters.minPisteKm}
        onChange={(minPisteKm) => updateFilters({ minPisteKm })}
      />
      <ThresholdGroup
        label={t('filters.minSummit')}
        thresholds={SUMMIT_THRESHOLDS_M[units.distance]}
        formatThreshold={formatElevation}
        value={filters.minSummitElevM}
        onChange={(minSummitElevM) => updateFilters({ minSummitElevM })}
      />
      <ChoiceGroup
        label={t('filters.terrain')}
        choices={[
          { value: null, label: t('common.any') },
          ...SKILL_LEVELS.map((level) => ({ value: level, label: t(`filters.${level}`) })),
        ]}
        value={filters.skillLevel}
        onChange={(skillLevel) => updateFilters({ skillLevel })}
      />
      <TravelLimitGroup />
      <View style={commonStyles.row}>
        <LiveText variant="strong">{t('ranking.resortCount', { count: rowCount })}</LiveText>
        <Button
          label={t('filters.clearAll')}
          onPress={() => updateFilters(DEFAULT_FILTERS)}
          style={commonStyles.shrink}
        />
      </View>
    </Sheet>
  );
}
