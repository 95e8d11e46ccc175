import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { getBoundsOfPoints, type MapScene } from '../../domain/mapScene';
import type { ResortId } from '../../domain/resort';
import type { RankedResort } from '../../domain/scoring/rank';
import { useLocalization } from '../../i18n/localization';
import { useAppState } from '../../state/hooks';
import { selectRegionId } from '../../state/selectors/preferences';
import { selectTravelLimitKm } from '../../state/selectors/ranking';
import { useListedResorts } from '../../state/useRanking';
import { useTheme } from '../../ui/theme';
import { SceneMap } from '../shared/SceneMap';
import { getColorIndex, getMetricValue, type MapMetric } from './colorScale';

type ResortDotsMapProps = {
  rows: readonly RankedResort[];
  metric: MapMetric;
  selectedId: ResortId;
  onSelect: (resortId: ResortId) => void;
};

export function ResortDotsMap({
  rows,
  metric,
  selectedId,
  onSelect,
}: ResortDotsMapProps): ReactElement {
  const { t } = useLocalization();
  const { color } = useTheme();
  const regionId = useAppState(selectRegionId);
  const listedResorts = useListedResorts();
  const hasTravelLimit = useAppState(selectTravelLimitKm) !== null;
  // Fitting only the rows within a travel limit would centre the tile requests on the user.
  const fittedResorts = hasTravelLimit ? listedResorts : rows.map((row) => row.scored);

  const dots = rows.map((row) => {
    const value = getMetricValue(row, metric);
    const scaleColor = value === null ? undefined : color.scale[getColorIndex(value, metric)];
    const { id, center } = row.scored.resort;
    return { id, position: center, color: scaleColor ?? color.outline, value };
  });
  const scene: MapScene = {
    bounds: getBoundsOfPoints(fittedResorts.map(({ resort }) => resort.center)),
    // At the scale of a region, the offset of Chinese base maps is under one pixel.
    showsTiles: true,
    lifts: [],
    rings: [],
    pins: [],
    dots: sortBy(dots, ({ value }) => value ?? -1),
  };

  return (
    <SceneMap
      scene={scene}
      description={t('map.spoken', { region: t(`regions.${regionId}`) })}
      selectedId={selectedId}
      onSelect={onSelect}
    />
  );
}
