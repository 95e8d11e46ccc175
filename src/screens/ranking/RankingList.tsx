import { useNavigationState } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RankedResort } from '../../domain/scoring/rank';
import { useLocalization } from '../../i18n/localization';
import { formatScore } from '../../i18n/resortText';
import { useActions, useAppState, usePorts } from '../../state/hooks';
import { useRanking } from '../../state/useRanking';
import { FLOATING_BAR_CLEARANCE } from '../../ui/FloatingButton';
import { useGutterWidth } from '../../ui/layout';
import { TRANSITION_DURATION_MS } from '../../ui/motion';
import { SectionHeading } from '../../ui/SectionHeading';
import { space } from '../../ui/theme';
import type { RouteParams } from '../navigation/routes';
import { EmptyRanking } from '../shared/EmptyRanking';
import { ResortRow } from '../shared/ResortRow';
import { RankingFooter } from './RankingFooter';
import { RankingNotices } from './RankingNotices';
import { ShareTopButton } from './ShareTopButton';
import { useSlideOffsets } from './useSlideOffsets';
import { useScrollReset } from './useScrollReset';

const SHEET_NAMES: readonly (keyof RouteParams)[] = ['Weights', 'Trip', 'Filters'];
/** The share button follows this rank, which keeps it off the first screen. */
const SHARE_BUTTON_RANK = 10;

/** `toolbar` scrolls away with the list. */
export function RankingList({ toolbar }: { toolbar: ReactNode }): ReactElement {
  const { t } = useLocalization();
  const { List, SlideIn } = usePorts().components;
  const { refreshNow } = useActions();
  const scrollResetProps = useScrollReset();
  const rows = useRanking();
  const getSlideOffset = useSlideOffsets(rows);
  const isBehindSheet = useNavigationState(({ routes }) =>
    SHEET_NAMES.some((name) => name === routes[1]?.name),
  );
  const gutterWidth = useGutterWidth();
  const { bottom } = useSafeAreaInsets();
  const isPaused = useAppState((state) => state.resumesAtMs !== null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refreshNow().then(() => setIsRefreshing(false));
  }

  function renderRow({ item, index }: { item: RankedResort; index: number }): ReactElement {
    const startsOutOfSeason = item.isDemoted && !rows[index - 1]?.isDemoted;
    return (
      <>
        {startsOutOfSeason && (
          <View style={styles.heading}>
            <SectionHeading title={t('ranking.outOfSeasonHeading')} />
          </View>
        )}
        <SlideIn
          trigger={rows}
          offset={getSlideOffset(item, index)}
          durationMs={TRANSITION_DURATION_MS}
        >
          <ResortRow scored={item.scored} rank={index + 1} total={formatScore(item.total)} />
        </SlideIn>
        {index + 1 === Math.min(rows.length, SHARE_BUTTON_RANK) && <ShareTopButton />}
      </>
    );
  }

  return (
    <List
      {...scrollResetProps}
      data={rows}
      isBehindSheet={isBehindSheet}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          {toolbar}
          <RankingNotices />
        </>
      }
      ListEmptyComponent={<EmptyRanking />}
      ListFooterComponent={<RankingFooter />}
      contentContainerStyle={{
        paddingHorizontal: gutterWidth,
        paddingBottom: bottom + FLOATING_BAR_CLEARANCE,
      }}
      refreshing={isRefreshing && !isPaused}
      onRefresh={handleRefresh}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: space.sm } });
