import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';
import type { DayWeather } from '../domain/conditions';
import type { IsoDate } from '../domain/dates';
import { useTheme } from './theme';

/** Forecast days after this many are drawn paler. */
const CONFIDENT_DAY_COUNT = 5;
/** Keeps a light snowfall from filling a chart. */
const MIN_CHART_MAX_CM = 15;
const MIN_BAR_HEIGHT = 2;
const MIN_VISIBLE_SNOWFALL_CM = 0.5;
/** Horizontal sizes are viewBox units, which stretch to the width of the chart. */
const SLOT_WIDTH = 10;
const BAR_WIDTH = 7;

type BarKind = 'dry' | 'past' | 'near' | 'far';

type SnowBarsProps = {
  days: readonly DayWeather[];
  today: IsoDate;
  /** The snowfall that fills `height`. */
  maxCm: number;
  width: number | `${number}%`;
  height: number;
};

export function getChartMaxCm(days: readonly DayWeather[]): number {
  return Math.max(MIN_CHART_MAX_CM, ...days.map((day) => day.snowfallCm ?? 0));
}

export function createBarHeightScale(maxCm: number, height: number): (cm: number) => number {
  return scaleLinear([0, maxCm], [MIN_BAR_HEIGHT, height]).clamp(true);
}

/** One path for each kind of bar, which keeps a list row to a few native views. */
function buildPaths({ days, today, maxCm, height }: SnowBarsProps): Record<BarKind, string> {
  const getBarHeight = createBarHeightScale(maxCm, height);
  const pastDayCount = days.filter((day) => day.date < today).length;

  function getBarKind(snowfallCm: number, index: number): BarKind {
    if (snowfallCm < MIN_VISIBLE_SNOWFALL_CM) return 'dry';
    if (index < pastDayCount) return 'past';
    return index < pastDayCount + CONFIDENT_DAY_COUNT ? 'near' : 'far';
  }

  const paths = { dry: '', past: '', near: '', far: '' };
  days.forEach(({ snowfallCm }, index) => {
    if (snowfallCm === null) return;
    const x = index * SLOT_WIDTH + (SLOT_WIDTH - BAR_WIDTH) / 2;
    const top = Math.round(height - getBarHeight(snowfallCm));
    paths[getBarKind(snowfallCm, index)] += `M${x} ${height}V${top}h${BAR_WIDTH}V${height}z`;
  });
  return paths;
}

/** Daily snowfall. It is decorative: the parent supplies the spoken equivalent. */
export function SnowBars(props: SnowBarsProps): ReactElement {
  const { days, width, height } = props;
  const { color } = useTheme();
  const paths = buildPaths(props);
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`0 0 ${days.length * SLOT_WIDTH} ${height}`}
      preserveAspectRatio="none"
    >
      <Path d={paths.dry} fill={color.line} />
      {paths.past !== '' && <Path d={paths.past} fill={color.textMuted} fillOpacity={0.6} />}
      <Path d={paths.near} fill={color.factor.snow} />
      <Path d={paths.far} fill={color.factor.snow} fillOpacity={0.45} />
    </Svg>
  );
}
