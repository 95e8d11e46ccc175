import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumSnowfallCm } from '../../domain/conditions';
import type { IsoDate } from '../../domain/dates';
import type { Outlook } from '../../domain/scoring/outlook';
import { useLocalization } from '../../i18n/localization';
import { AppText } from '../../ui/AppText';
import { createBarHeightScale, getChartMaxCm, SnowBars } from '../../ui/SnowBars';
import { space } from '../../ui/theme';

const CHART_HEIGHT = 64;
const LABEL_WIDTH = 32;
const MIN_LABELLED_CM = 3;

/** Only local maxima are labelled, because the labels of adjacent bars would overlap. */
function isLabelled(amountsCm: readonly number[], index: number): boolean {
  const [previous = 0, current = 0, next = 0] = [index - 1, index, index + 1].map(
    (dayIndex) => amountsCm[dayIndex],
  );
  return current >= MIN_LABELLED_CM && current > previous && current >= next;
}

export function SnowChart({ outlook, today }: { outlook: Outlook; today: IsoDate }): ReactElement {
  const { pastDays, forecastDays } = outlook;
  const { t, formatSnow, formatSnowNumber } = useLocalization();
  const days = [...pastDays, ...forecastDays];
  const amountsCm = days.map((day) => day.snowfallCm ?? 0);
  const maxCm = getChartMaxCm(days);
  const getBarHeight = createBarHeightScale(maxCm, CHART_HEIGHT);
  const description = t('resort.chartSpoken', {
    past: formatSnow(sumSnowfallCm(pastDays)),
    forecast: formatSnow(sumSnowfallCm(forecastDays)),
  });

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View>
        <SnowBars days={days} today={today} maxCm={maxCm} width="100%" height={CHART_HEIGHT} />
        {amountsCm.map(
          (amountCm, index) =>
            isLabelled(amountsCm, index) && (
              <AppText
                key={index}
                variant="badge"
                tone="muted"
                allowFontScaling={false}
                style={[
                  styles.label,
                  {
                    left: `${((index + 0.5) / days.length) * 100}%`,
                    bottom: getBarHeight(amountCm),
                  },
                ]}
              >
                {formatSnowNumber(amountCm)}
              </AppText>
            ),
        )}
      </View>
      <View style={styles.axis}>
        <AppText variant="footnote" tone="muted" style={{ flex: pastDays.length }}>
          {t('resort.daysAgo', { days: pastDays.length })}
        </AppText>
        <View style={[styles.axis, { flex: forecastDays.length }]}>
          <AppText variant="footnote" style={styles.today}>
            {t('resort.today')}
          </AppText>
          <AppText variant="footnote" tone="muted">
            {t('resort.lessCertain')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs, paddingTop: space.md },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
  axis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  today: { fontWeight: '700', paddingRight: space.xs },
});
