import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_WEIGHT, type Factor } from '../../domain/weights';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState, usePorts } from '../../state/hooks';
import { selectWeights } from '../../state/selectors/preferences';
import { useActiveFactors } from '../../state/useRanking';
import { AppText } from '../../ui/AppText';
import { commonStyles } from '../../ui/commonStyles';
import { FactorIcon } from '../../ui/FactorIcon';
import { useScaledWidth } from '../../ui/layout';
import { useTheme } from '../../ui/theme';

/** Why a factor does not count. Price always counts. */
const INACTIVE_MESSAGE_KEYS = {
  snow: 'weights.needsForecast',
  weather: 'weights.needsForecast',
  lodging: 'weights.needsNights',
  distance: 'weights.needsLocation',
} as const;

export function WeightSlider({ factor }: { factor: Factor }): ReactElement {
  const { t, formatFactor } = useLocalization();
  const { color } = useTheme();
  const { components, haptics } = usePorts();
  const { setWeight } = useActions();
  const isActive = useActiveFactors().includes(factor);
  const weight = useAppState((state) => (isActive ? selectWeights(state)[factor] : 0));
  const labelWidth = useScaledWidth(106);

  function handleChange(newWeight: number): void {
    if (newWeight === weight) return;
    haptics.playSelectionFeedback();
    setWeight(factor, newWeight);
  }

  return (
    <View>
      <View style={commonStyles.wrappingRow}>
        <View aria-hidden style={[commonStyles.row, { minWidth: labelWidth }]}>
          <FactorIcon factor={factor} size={18} />
          <AppText variant="label" tone={isActive ? 'default' : 'muted'}>
            {formatFactor(factor)}
          </AppText>
        </View>
        <View style={[commonStyles.row, styles.control]}>
          <View style={commonStyles.fill}>
            <components.Slider
              accessibilityLabel={formatFactor(factor)}
              value={weight}
              maxValue={MAX_WEIGHT}
              isDisabled={!isActive}
              colors={{ fill: color.factor[factor], track: color.line, thumb: color.sliderThumb }}
              onChange={handleChange}
            />
          </View>
          <AppText aria-hidden variant="strong" style={styles.value}>
            {weight}
          </AppText>
        </View>
      </View>
      {!isActive && factor !== 'price' && (
        <AppText variant="caption" tone="muted">
          {t(INACTIVE_MESSAGE_KEYS[factor])}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1, flexBasis: 150 },
  value: { minWidth: 16, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
