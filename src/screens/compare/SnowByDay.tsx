import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DayWeather } from '../../domain/conditions';
import type { IsoDate } from '../../domain/dates';
import { useLocalization } from '../../i18n/localization';
import { SnowBars } from '../../ui/SnowBars';

type SnowByDayProps = { days: readonly DayWeather[]; today: IsoDate; maxCm: number };

export function SnowByDay(props: SnowByDayProps): ReactElement {
  const { t, formatDay, formatSnow } = useLocalization();
  const snowDays = props.days.flatMap(({ date, snowfallCm }) =>
    snowfallCm ? [`${formatDay(date)} ${formatSnow(snowfallCm)}`] : [],
  );
  const description = t('compare.snowByDaySpoken', { days: snowDays.join(', ') || formatSnow(0) });
  return (
    <View accessible role="img" aria-label={description}>
      <SnowBars {...props} width="100%" height={26} />
    </View>
  );
}
