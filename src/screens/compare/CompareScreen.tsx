import ListPlus from 'lucide-react-native/icons/list-plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buildComparePath, parseResortIds } from '../../domain/address';
import { findCommonRegionId } from '../../domain/regions';
import type { ScoredResort } from '../../domain/scoring/scoreFactors';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '../../domain/userData';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { selectToday, selectTrip } from '../../state/selectors/preferences';
import { getRankingSelectors } from '../../state/selectors/ranking';
import { selectShortlistIds } from '../../state/selectors/resorts';
import { useResorts } from '../../state/useResorts';
import { commonStyles } from '../../ui/commonStyles';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { useGutterWidth } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { space } from '../../ui/theme';
import type { ScreenProps } from '../navigation/routes';
import { AsyncContent } from '../shared/AsyncContent';
import { ConditionsNotice } from '../shared/ConditionsNotice';
import { PartyChip } from '../shared/PartyChip';
import { Screen } from '../shared/Screen';
import { TripChip } from '../shared/TripChip';
import { useOpenResorts } from '../shared/useOpenResorts';
import { useShare } from '../shared/useShare';
import { CompareTable } from './CompareTable';

function Comparison({ resorts }: { resorts: readonly ScoredResort[] }): ReactElement {
  const { t } = useLocalization();
  const regionId = findCommonRegionId(resorts.map(({ resort }) => resort));
  const weights = useAppState(
    (state) => regionId && getRankingSelectors(regionId).selectEffectiveWeights(state),
  );
  useOpenResorts(resorts.map(({ resort }) => resort.id));

  return (
    <>
      <View style={styles.inset}>
        <ConditionsNotice />
        {regionId === null && <Notice message={t('compare.acrossRegions')} />}
        <View style={commonStyles.wrappingRow}>
          <TripChip />
          <PartyChip />
        </View>
      </View>
      <CompareTable resorts={resorts} weights={weights} />
    </>
  );
}

function ShareComparisonButton({ resorts }: { resorts: readonly ScoredResort[] }): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const shareContent = useShare();
  const trip = useAppState(selectTrip);
  const today = useAppState(selectToday);
  const heading = t('share.compareHeading', {
    dates: formatDateRange(trip ?? { from: today, to: today }),
  });
  const path = buildComparePath(
    resorts.map(({ resort }) => resort.id),
    trip,
  );
  return (
    <IconButton
      icon={Share}
      label={t('share.action')}
      onPress={() => shareContent({ heading, resorts, path })}
    />
  );
}

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>): ReactElement {
  const { t } = useLocalization();
  const { toggleShortlisted } = useActions();
  const gutterWidth = useGutterWidth();
  const { bottom } = useSafeAreaInsets();
  const shortlistIds = useAppState(selectShortlistIds);
  const requestedIds = route.params?.resorts ? parseResortIds(route.params.resorts) : shortlistIds;
  const resortIds = requestedIds.slice(0, MAX_COMPARED_COUNT);
  const result = useResorts(resortIds);
  const resorts = result.kind === 'loaded' ? result.value : [];
  const canCompare = resorts.length >= MIN_COMPARED_COUNT;

  /** The resorts of a link become the shortlist only if that is empty, so none is overwritten. */
  function editShortlist(): void {
    if (shortlistIds.length === 0) resorts.forEach(({ resort }) => toggleShortlisted(resort.id));
    navigation.setParams({ resorts: undefined });
    navigation.navigate('Shortlist');
  }

  return (
    <Screen
      title={t('compare.title')}
      actions={
        <>
          <IconButton icon={ListPlus} label={t('compare.choose')} onPress={editShortlist} />
          {canCompare && <ShareComparisonButton resorts={resorts} />}
        </>
      }
    >
      <View style={[commonStyles.fill, { paddingHorizontal: gutterWidth, paddingBottom: bottom }]}>
        <View style={styles.inset}>
          {requestedIds.length > MAX_COMPARED_COUNT && (
            <Notice message={t('compare.full', { max: MAX_COMPARED_COUNT })} />
          )}
          {result.kind === 'loaded' && resorts.length < resortIds.length && (
            <Notice tone="warning" message={t('compare.unknownResorts')} />
          )}
        </View>
        <AsyncContent result={result}>
          {() =>
            canCompare ? (
              <Comparison resorts={resorts} />
            ) : (
              <EmptyState
                message={t('compare.tooFew')}
                action={{ label: t('compare.choose'), onPress: editShortlist }}
              />
            )
          }
        </AsyncContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.md } });
