import type { ReactElement } from 'react';
import {
  getStateAreaId,
  listCountryCodes,
  listStates,
  toggleArea,
  type AreaId,
} from '../../domain/areas';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { useListedResorts } from '../../state/useRanking';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';

/** Offers the region's countries, and the states of each selected country. */
export function AreaFilter(): ReactElement {
  const { t, formatCountry, formatState } = useLocalization();
  const { updateFilters } = useActions();
  const areaIds = useAppState((state) => state.user.filters.areaIds);
  const resorts = useListedResorts().map(({ resort }) => resort);
  const countryCodes = listCountryCodes(resorts);
  const hasOneCountry = countryCodes.length === 1;
  const expandedCodes = countryCodes.filter((code) => hasOneCountry || areaIds.includes(code));

  function renderChip(areaId: AreaId, label: string): ReactElement {
    return (
      <Chip
        key={areaId}
        label={label}
        isSelected={areaIds.includes(areaId)}
        onPress={() => updateFilters({ areaIds: toggleArea(areaIds, areaId) })}
      />
    );
  }

  return (
    <>
      {!hasOneCountry && (
        <ChipGroup label={t('filters.country')}>
          {countryCodes.map((code) => renderChip(code, formatCountry(code)))}
        </ChipGroup>
      )}
      {expandedCodes.map((code) => (
        <ChipGroup key={code} label={formatCountry(code)}>
          {listStates(resorts, code).map((state) =>
            renderChip(getStateAreaId(code, state), formatState(state)),
          )}
        </ChipGroup>
      ))}
    </>
  );
}
