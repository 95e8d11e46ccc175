import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { space } from './theme';

type Stat = { value: string; label: string; testID?: string };

/** Headline figures side by side, each above its label. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label, testID }) => (
        <View key={label} accessible style={styles.stat}>
          <AppText testID={testID} variant="heading">
            {value}
          </AppText>
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  stat: { flexGrow: 1, maxWidth: '100%' },
});
