import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Pistes } from '../domain/resort';
import { listPistesBySign, type PisteSign } from '../domain/terrain';
import { useLocalization, type Localization } from '../i18n/localization';
import { AppText } from './AppText';
import { createThemedStyles, radius, space, useTheme } from './theme';

function formatSection(
  { sign, km }: { sign: PisteSign; km: number },
  { t, formatLength }: Localization,
): string {
  return `${t(`pistes.${sign}`)} ${formatLength(km)}`;
}

/** Piste lengths in the colours of the local signs. */
export function TerrainBar({ pistes }: { pistes: Pistes }): ReactElement | null {
  const styles = useStyles();
  const { color } = useTheme();
  const localization = useLocalization();
  const sections = listPistesBySign(pistes);
  if (sections.length === 0) return null;
  const description = sections.map((section) => formatSection(section, localization)).join(', ');

  return (
    <View accessible role="img" aria-label={description} style={styles.bar}>
      {sections.map(({ sign, km }) => (
        <View
          key={sign}
          style={[styles.section, { flexGrow: km * 10, backgroundColor: color.piste[sign] }]}
        />
      ))}
    </View>
  );
}

export function TerrainLegend({ pistes }: { pistes: Pistes }): ReactElement {
  const styles = useStyles();
  const { color } = useTheme();
  const localization = useLocalization();
  return (
    <View aria-hidden style={styles.legend}>
      {listPistesBySign(pistes).map((section) => (
        <View key={section.sign} style={styles.legendItem}>
          <View style={[styles.section, { backgroundColor: color.piste[section.sign] }]} />
          <AppText variant="caption">{formatSection(section, localization)}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ color, isDark }) => ({
  bar: { flexDirection: 'row', alignSelf: 'stretch', gap: space.xxs },
  // The outline keeps black runs visible on a dark card.
  section: {
    width: 10,
    height: 10,
    borderRadius: radius.full,
    borderWidth: isDark ? 1 : 0,
    borderColor: color.textMuted,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
