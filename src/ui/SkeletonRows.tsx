import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../i18n/localization';
import { createThemedStyles, radius, space } from './theme';

const ROW_COUNT = 7;

export function SkeletonRows(): ReactElement {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.line, styles.title]} />
          <View style={[styles.line, styles.subtitle]} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  row: {
    gap: space.lg,
    padding: space.lg,
    paddingLeft: 42,
    borderBottomWidth: 1,
    borderBottomColor: color.line,
    backgroundColor: color.card,
  },
  line: { height: 12, borderRadius: radius.sm, backgroundColor: color.line },
  title: { width: '50%', height: 16 },
  subtitle: { width: '30%' },
}));
