import { useEffect, type ReactElement } from 'react';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { selectRegionsInSeason } from '../../state/selectors/resorts';
import { Notice } from '../../ui/Notice';

/** Offers the regions that are in season, which requires their catalogs. */
export function OutOfSeasonNotice(): ReactElement {
  const { t } = useLocalization();
  const { loadRegions, setRegion } = useActions();
  const regionIds = useAppState(selectRegionsInSeason);

  useEffect(() => {
    void loadRegions();
  }, [loadRegions]);

  const actions = regionIds.map((id) => ({
    label: t(`regions.${id}`),
    onPress: () => setRegion(id),
  }));
  return (
    <Notice
      message={t(actions.length > 0 ? 'ranking.otherRegionsInSeason' : 'ranking.regionOutOfSeason')}
      actions={actions}
    />
  );
}
