import { useEffect, type ReactElement } from 'react';
import { REGION_IDS } from '../../domain/regions';
import { isRegionInSeason } from '../../domain/season';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { selectToday, selectTrip } from '../../state/selectors/preferences';
import { Notice } from '../../ui/Notice';

/** Offers the regions that are in season, which requires their catalogs. */
export function OutOfSeasonNotice(): ReactElement {
  const { t } = useLocalization();
  const { loadRegions, setRegion } = useActions();
  const resortsByRegion = useAppState((state) => state.resortsByRegion);
  const date = useAppState((state) => selectTrip(state)?.from ?? selectToday(state));

  useEffect(() => {
    void loadRegions();
  }, [loadRegions]);

  const actions = REGION_IDS.filter((id) => isRegionInSeason(resortsByRegion[id] ?? [], date)).map(
    (id) => ({
      label: t(`regions.${id}`),
      onPress: () => setRegion(id),
    }),
  );
  return (
    <Notice
      message={t(actions.length > 0 ? 'ranking.otherRegionsInSeason' : 'ranking.regionOutOfSeason')}
      actions={actions}
    />
  );
}
