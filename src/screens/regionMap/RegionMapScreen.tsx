import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ResortId } from '../../domain/resort';
import { useLocalization } from '../../i18n/localization';
import { formatScore } from '../../i18n/resortText';
import { useAppState } from '../../state/hooks';
import { selectRegionId } from '../../state/selectors/preferences';
import { useRanking } from '../../state/useRanking';
import { Chip } from '../../ui/Chip';
import { commonStyles } from '../../ui/commonStyles';
import { IconButton } from '../../ui/IconButton';
import { useGutterWidth } from '../../ui/layout';
import { space } from '../../ui/theme';
import type { ScreenProps } from '../navigation/routes';
import { EmptyRanking } from '../shared/EmptyRanking';
import { ResortRow } from '../shared/ResortRow';
import { Screen } from '../shared/Screen';
import { TripChip } from '../shared/TripChip';
import { WeatherCredit } from '../shared/WeatherCredit';
import type { MapMetric } from './colorScale';
import { Legend } from './Legend';
import { ResortDotsMap } from './ResortDotsMap';

/** The map with the selected resort's row. The arrows reach every dot without a pointer. */
function RankedMap({ metric }: { metric: MapMetric }): ReactElement {
  const { t } = useLocalization();
  const rows = useRanking();
  const [selectedId, setSelectedId] = useState<ResortId>();
  const index = Math.max(
    0,
    rows.findIndex(({ scored }) => scored.resort.id === selectedId),
  );
  const row = rows[index];
  if (!row) return <EmptyRanking />;

  function selectIndex(newIndex: number): void {
    setSelectedId(rows[newIndex]?.scored.resort.id);
  }

  return (
    <>
      <View style={styles.map}>
        <ResortDotsMap
          rows={rows}
          metric={metric}
          selectedId={row.scored.resort.id}
          onSelect={setSelectedId}
        />
      </View>
      <ResortRow scored={row.scored} rank={index + 1} total={formatScore(row.total)} />
      <View style={[commonStyles.row, styles.footer]}>
        <View style={styles.credit}>
          <WeatherCredit />
        </View>
        <IconButton
          icon={ChevronLeft}
          label={t('map.previous')}
          isDisabled={index === 0}
          onPress={() => selectIndex(index - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('map.next')}
          isDisabled={index === rows.length - 1}
          onPress={() => selectIndex(index + 1)}
        />
      </View>
    </>
  );
}

export function RegionMapScreen({ navigation }: ScreenProps<'RegionMap'>): ReactElement {
  const { t } = useLocalization();
  const regionId = useAppState(selectRegionId);
  const gutterWidth = useGutterWidth('map');
  const { bottom } = useSafeAreaInsets();
  const [metric, setMetric] = useState<MapMetric>('score');

  return (
    <Screen
      contentKind="map"
      title={t(`regions.${regionId}`)}
      actions={
        <>
          <IconButton
            icon={SlidersHorizontal}
            label={t('weights.open')}
            onPress={() => navigation.navigate('Weights')}
          />
          <IconButton
            icon={ListFilter}
            label={t('filters.title')}
            onPress={() => navigation.navigate('Filters')}
          />
        </>
      }
    >
      <ScrollView
        bounces={false}
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: gutterWidth, paddingBottom: bottom },
        ]}
      >
        <View style={[commonStyles.wrappingRow, styles.chips]}>
          <Chip
            shape="pill"
            label={t('map.score')}
            isSelected={metric === 'score'}
            onPress={() => setMetric('score')}
          />
          <Chip
            shape="pill"
            label={t('map.freshSnow')}
            isSelected={metric === 'freshSnow'}
            onPress={() => setMetric('freshSnow')}
          />
          <TripChip />
        </View>
        <Legend metric={metric} />
        <RankedMap metric={metric} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  map: { flex: 1, minHeight: 200 },
  chips: { paddingHorizontal: space.lg },
  footer: { paddingLeft: space.lg, paddingRight: space.xs },
  credit: { flex: 1, alignItems: 'flex-start' },
});
