import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Factor } from '../domain/weights';
import { createThemedStyles, radius } from './theme';

/** `score` is 0 to 100, or `null` for an empty track. The bar fills the rest of its row. */
export function FactorBar({
  factor,
  score,
}: {
  factor: Factor;
  score: number | null;
}): ReactElement {
  const styles = useFactorBarStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, styles[factor], { width: `${Math.round(score ?? 0)}%` }]} />
    </View>
  );
}

export const useFactorBarStyles = createThemedStyles(({ color }) => ({
  track: { flex: 1, height: 6, borderRadius: radius.full, backgroundColor: color.line },
  fill: { height: '100%', borderRadius: radius.full },
  snow: { backgroundColor: color.factor.snow },
  weather: { backgroundColor: color.factor.weather },
  price: { backgroundColor: color.factor.price },
  lodging: { backgroundColor: color.factor.lodging },
  distance: { backgroundColor: color.factor.distance },
}));
