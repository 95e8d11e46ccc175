import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getActiveScore, type ScoredResort } from '../domain/scoring/scoreFactors';
import { FACTORS } from '../domain/weights';
import { useFactorBarStyles } from './FactorBar';
import { FactorIcon } from './FactorIcon';
import { space } from './theme';

const ICON_SIZE = 13;

function EmptyBars(): ReactElement {
  const barStyles = useFactorBarStyles();
  return (
    <View style={styles.emptyBars}>
      {FACTORS.map((factor) => (
        <View key={factor} style={styles.slot}>
          <FactorIcon factor={factor} size={ICON_SIZE} />
          <View style={barStyles.track} />
        </View>
      ))}
    </View>
  );
}

/**
 * The five bars of a list row. The fills are a layer over static icons and tracks, and are sized by
 * a transform, so that showing another resort updates five views and needs no layout.
 */
export function FactorBarStrip({ scored }: { scored: ScoredResort }): ReactElement {
  const barStyles = useFactorBarStyles();
  return (
    <View style={styles.strip}>
      <EmptyBars />
      {FACTORS.map((factor) => {
        const transform = [{ scaleX: (getActiveScore(scored, factor) ?? 0) / 100 }];
        return (
          <View
            key={factor}
            style={[barStyles.track, barStyles[factor], styles.fill, { transform }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    height: ICON_SIZE + space.sm,
  },
  emptyBars: { position: 'absolute', inset: 0, flexDirection: 'row', gap: space.sm },
  slot: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fill: { marginLeft: ICON_SIZE + space.xs, transformOrigin: 'left' },
});
