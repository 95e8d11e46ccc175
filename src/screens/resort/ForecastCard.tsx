import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DayWeather } from '../../domain/conditions';
import { isDateInRange, type IsoDate } from '../../domain/dates';
import { classifySky, hasLiftClosingGusts, type Sky } from '../../domain/scoring/weather';
import { useLocalization } from '../../i18n/localization';
import { formatWarning, NO_VALUE } from '../../i18n/resortText';
import { useAppState } from '../../state/hooks';
import { selectTrip } from '../../state/selectors/preferences';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { useIsNarrow } from '../../ui/layout';
import { createThemedStyles, space, useTheme } from '../../ui/theme';

const ICON_BY_SKY: Record<Sky, LucideIcon> = {
  snow: CloudSnow,
  rain: CloudRain,
  sun: Sun,
  partlyCloudy: CloudSun,
  cloud: Cloud,
};

function SkyIcon({ sky }: { sky: Sky }): ReactElement {
  const { color } = useTheme();
  const Icon = ICON_BY_SKY[sky];
  return <Icon size={18} color={color.textMuted} />;
}

function formatKnown(value: number | null, format: (value: number) => string): string {
  return value === null ? NO_VALUE : format(value);
}

function ForecastRow({ day, isToday }: { day: DayWeather; isToday: boolean }): ReactElement {
  const styles = useStyles();
  const { color } = useTheme();
  const localization = useLocalization();
  const { t, formatDay, formatSnow, formatTemperature, formatSpeed } = localization;
  const trip = useAppState(selectTrip);
  const isNarrow = useIsNarrow();
  const sky = classifySky(day);
  const hasGusts = hasLiftClosingGusts(day);
  const text = {
    day: isToday ? t('resort.today') : formatDay(day.date),
    sky: sky ? t(`weather.sky.${sky}`) : t('common.noData'),
    snow: formatKnown(day.snowfallCm, formatSnow),
    min: formatKnown(day.tMinC, formatTemperature),
    max: formatKnown(day.tMaxC, formatTemperature),
    wind: formatKnown(day.windMaxKmh, formatSpeed),
  };
  const spokenParts = [
    t('resort.forecastSpoken', text),
    hasGusts && formatWarning({ kind: 'gusts', date: day.date }, localization),
  ];

  return (
    <View
      testID="forecast-day"
      accessible
      role="img"
      aria-label={spokenParts.filter(Boolean).join('. ')}
      style={[styles.row, trip && isDateInRange(day.date, trip) && styles.tripDay]}
    >
      <AppText variant="label" style={styles.day}>
        {text.day}
      </AppText>
      <View style={styles.snow}>
        <View style={styles.icon}>{sky && <SkyIcon sky={sky} />}</View>
        <AppText
          variant={day.snowfallCm ? 'label' : 'figure'}
          tone={day.snowfallCm ? 'accent' : 'muted'}
        >
          {text.snow}
        </AppText>
      </View>
      <AppText variant={isNarrow ? 'caption' : 'figure'} style={styles.temperature}>
        {[text.min, text.max].join(isNarrow ? '/' : ' / ')}
      </AppText>
      <View style={styles.wind}>
        {hasGusts && <Wind size={13} color={color.warning} />}
        <AppText variant="caption" tone={hasGusts ? 'warning' : 'muted'}>
          {text.wind}
        </AppText>
      </View>
    </View>
  );
}

export function ForecastCard({
  days,
  today,
}: {
  days: readonly DayWeather[];
  today: IsoDate;
}): ReactElement {
  const { t } = useLocalization();
  return (
    <Card title={t('resort.forecast')}>
      <View>
        {days.map((day) => (
          <ForecastRow key={day.date} day={day} isToday={day.date === today} />
        ))}
      </View>
    </Card>
  );
}

// Minimum widths align the columns, and let large text wrap to a second line.
const useStyles = createThemedStyles(({ color }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 9,
    borderTopWidth: 1,
    borderTopColor: color.line,
  },
  tripDay: { backgroundColor: color.accentSoft },
  day: { minWidth: '23%', paddingRight: space.xs },
  snow: { flexDirection: 'row', alignItems: 'center', minWidth: '26%', paddingRight: space.xs },
  icon: { width: 23 },
  temperature: { flexGrow: 1 },
  wind: { flexDirection: 'row', alignItems: 'center', gap: space.xxs, marginLeft: 'auto' },
}));
