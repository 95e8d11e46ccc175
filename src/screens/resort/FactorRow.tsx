import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getActiveScore, type ScoredResort } from '../../domain/scoring/scoreFactors';
import type { Factor } from '../../domain/weights';
import { useLocalization } from '../../i18n/localization';
import { formatScore } from '../../i18n/resortText';
import { useAppState } from '../../state/hooks';
import { AppText } from '../../ui/AppText';
import { commonStyles } from '../../ui/commonStyles';
import { FactorBar } from '../../ui/FactorBar';
import { FactorIcon } from '../../ui/FactorIcon';
import { useIsNarrow, useScaledWidth } from '../../ui/layout';
import { formatFactorValue } from './factorValueText';

type FactorRowProps = { scored: ScoredResort; factor: Factor; weight: number };

export function FactorRow({ scored, factor, weight }: FactorRowProps): ReactElement {
  const localization = useLocalization();
  const { t, formatFactor } = localization;
  const isNarrow = useIsNarrow();
  const nameWidth = useScaledWidth(76);
  const scoreWidth = useScaledWidth(28);
  const isPending = useAppState((state) => state.pendingResortIds.has(scored.resort.id));
  const isLoading =
    isPending && scored.outlook === null && (factor === 'snow' || factor === 'weather');
  const score = getActiveScore(scored, factor);

  return (
    <View accessible style={commonStyles.wrappingRow}>
      <FactorIcon factor={factor} size={17} />
      <AppText variant="label" style={{ minWidth: nameWidth }}>
        {formatFactor(factor)}
      </AppText>
      <FactorBar factor={factor} score={score} />
      <AppText
        testID={`factor-score-${factor}`}
        variant="label"
        style={[commonStyles.rightAlignedText, { minWidth: scoreWidth }]}
      >
        {formatScore(score)}
      </AppText>
      <AppText
        variant="footnote"
        tone="muted"
        style={isNarrow ? styles.valueBelow : styles.valueBeside}
      >
        {isLoading ? t('common.loading') : formatFactorValue(scored, factor, localization)}
        {score !== null && weight === 0 && `\n${t('resort.weightZero')}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  valueBeside: { width: 108, textAlign: 'right' },
  valueBelow: { width: '100%', paddingLeft: 25 },
});
