import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n/localization';
import { AppText } from '../../ui/AppText';
import { commonStyles } from '../../ui/commonStyles';
import { radius, space, useTheme } from '../../ui/theme';
import { THRESHOLDS, type MapMetric } from './colorScale';

export function Legend({ metric }: { metric: MapMetric }): ReactElement {
  const { t, formatSnow } = useLocalization();
  const { color } = useTheme();
  const bounds = THRESHOLDS[metric].map((value) =>
    metric === 'score' ? String(value) : formatSnow(value),
  );
  const labels = ['0', ...bounds.map((bound) => `${bound}+`)];

  return (
    <View
      accessible
      role="img"
      aria-label={t('map.legendSpoken', { lowest: labels[0], highest: labels.at(-1) })}
      style={styles.legend}
    >
      {color.scale.map((backgroundColor, index) => (
        <View key={backgroundColor} style={commonStyles.fill}>
          <View style={[styles.swatch, { backgroundColor }]} />
          <AppText variant="footnote" tone="muted">
            {labels[index]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    gap: space.xxs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  swatch: { height: 8, marginBottom: space.xxs, borderRadius: radius.full },
});
