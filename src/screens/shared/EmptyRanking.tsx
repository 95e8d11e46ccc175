import type { ReactElement } from 'react';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { selectRegionId } from '../../state/selectors/preferences';
import { EmptyState } from '../../ui/EmptyState';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { NoMatches } from './NoMatches';

/** Explains why the selected region has no rows. */
export function EmptyRanking(): ReactElement {
  const { t } = useLocalization();
  const { loadRegions } = useActions();
  const regionId = useAppState(selectRegionId);
  const isLoaded = useAppState((state) => regionId in state.resortsByRegion);
  const hasFailed = useAppState((state) => state.hasCatalogFailed);

  if (isLoaded) return <NoMatches />;
  if (!hasFailed) return <SkeletonRows />;
  return (
    <EmptyState
      message={t('common.loadFailed')}
      action={{ label: t('common.retry'), onPress: () => void loadRegions([regionId]) }}
    />
  );
}
