import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { buildRankingPath } from '../../domain/address';
import { useLocalization } from '../../i18n/localization';
import { joinFacts } from '../../i18n/resortText';
import { useAppState } from '../../state/hooks';
import { selectRegionId, selectToday, selectTrip } from '../../state/selectors/preferences';
import { useActiveFilters, useEffectiveWeights, useRanking } from '../../state/useRanking';
import { Button } from '../../ui/Button';
import { useShare } from '../shared/useShare';

const SHARED_TOP_COUNT = 5;

export function ShareTopButton(): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const shareContent = useShare();
  const rows = useRanking();
  const isFiltered = useActiveFilters().length > 0;
  const weights = useEffectiveWeights();
  const regionId = useAppState(selectRegionId);
  const trip = useAppState(selectTrip);
  const today = useAppState(selectToday);

  function shareTopResorts(): void {
    const dates = formatDateRange(trip ?? { from: today, to: today });
    shareContent({
      // Filters can rest on private records, so the link leaves them out and the heading says so.
      heading: joinFacts([
        t('share.rankingHeading', { region: t(`regions.${regionId}`), dates }),
        isFiltered && t('share.filtered'),
      ]),
      resorts: rows.slice(0, SHARED_TOP_COUNT).map(({ scored }) => scored),
      isNumbered: true,
      path: buildRankingPath(regionId, weights, trip),
    });
  }

  return (
    <Button variant="plain" icon={Share} label={t('share.topFive')} onPress={shareTopResorts} />
  );
}
