import type { ReactElement } from 'react';
import { KM_PER_MILE } from '../../domain/units';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { selectOrigin, selectUnits } from '../../state/selectors/preferences';
import { ThresholdGroup } from '../../ui/ThresholdGroup';

const THRESHOLDS_KM = {
  km: [100, 200, 400, 800],
  mi: [50, 125, 250, 500].map((miles) => miles * KM_PER_MILE),
};

/** Renders nothing without a starting point. */
export function TravelLimitGroup(): ReactElement | null {
  const { t, formatDistance } = useLocalization();
  const { updateFilters } = useActions();
  const filters = useAppState((state) => state.user.filters);
  const origin = useAppState(selectOrigin);
  const units = useAppState(selectUnits);
  if (origin === null) return null;

  return (
    <ThresholdGroup
      label={t('trip.travelLimit')}
      thresholds={THRESHOLDS_KM[units.distance]}
      formatThreshold={formatDistance}
      value={filters.travelLimitKm}
      onChange={(travelLimitKm) => updateFilters({ travelLimitKm })}
    />
  );
}
