import minBy from 'lodash/minBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { selectRegionId, selectTrip } from '../../state/selectors/preferences';
import { selectRegionsInSeason } from '../../state/selectors/resorts';
import {
  useActiveFactors,
  useEffectiveWeights,
  useListedResorts,
  useUnlistedResorts,
  useVisibleResorts,
} from '../../state/useRanking';
import { Notice } from '../../ui/Notice';
import { space } from '../../ui/theme';
import { ConditionsNotice } from '../shared/ConditionsNotice';
import { LocationStatus } from '../shared/LocationStatus';
import { OutOfSeasonNotice } from './OutOfSeasonNotice';

function ForecastRangeNotice(): ReactElement | null {
  const { t, formatDate } = useLocalization();
  const trip = useAppState(selectTrip);
  const hasForecast = useActiveFactors().includes('snow');
  const lastDate = useListedResorts()
    .find(({ outlook }) => outlook)
    ?.outlook?.forecastDays.at(-1)?.date;

  if (!hasForecast) return <Notice message={t('ranking.beyondForecast')} />;
  if (trip === null || lastDate === undefined || trip.to <= lastDate) return null;
  return <Notice message={t('ranking.partlyBeyondForecast', { date: formatDate(lastDate) })} />;
}

function NearerHillNotice(): ReactElement | null {
  const { t, formatResortName } = useLocalization();
  const { updateFilters } = useActions();
  const ranksByDistance = useEffectiveWeights().distance > 0;
  const visibleResorts = useVisibleResorts();
  const unlistedResorts = useUnlistedResorts();
  const nearest = minBy([...visibleResorts, ...unlistedResorts], 'distanceKm');
  if (!ranksByDistance || !nearest || visibleResorts.includes(nearest)) return null;

  return (
    <Notice
      message={t('ranking.nearerHill', { name: formatResortName(nearest.resort) })}
      actions={[
        {
          label: t('ranking.includeSmallHills'),
          onPress: () => updateFilters({ includesSmallHills: true }),
        },
      ]}
    />
  );
}

export function RankingNotices(): ReactElement {
  const { t } = useLocalization();
  const { dismissSharedWeights } = useActions();
  const hasSharedWeights = useAppState((state) => state.addressOverrides.weights !== undefined);
  const hasLostPosition = useAppState(
    ({ locationStatus, position }) =>
      position === null && (locationStatus === 'revoked' || locationStatus === 'failed'),
  );
  const isOutOfSeason = useAppState(
    (state) =>
      selectRegionId(state) in state.resortsByRegion &&
      !selectRegionsInSeason(state).includes(selectRegionId(state)),
  );

  return (
    <View style={styles.container}>
      <ConditionsNotice />
      {hasLostPosition && <LocationStatus />}
      {hasSharedWeights && (
        <Notice
          message={t('ranking.sharedWeights')}
          actions={[{ label: t('ranking.useMyWeights'), onPress: dismissSharedWeights }]}
        />
      )}
      {isOutOfSeason && <OutOfSeasonNotice />}
      <ForecastRangeNotice />
      <NearerHillNotice />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: space.md } });
