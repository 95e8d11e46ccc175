import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { markBest } from '../../domain/comparison';
import { getActiveScore, type ScoredResort } from '../../domain/scoring/scoreFactors';
import { useLocalization } from '../../i18n/localization';
import { formatScore, NO_VALUE } from '../../i18n/resortText';
import { AppText } from '../../ui/AppText';
import { commonStyles } from '../../ui/commonStyles';
import { FactorBar } from '../../ui/FactorBar';
import { FactorIcon } from '../../ui/FactorIcon';
import { createThemedStyles, radius, space, useTheme } from '../../ui/theme';
import type { CompareLine } from './compareLines';

type CompareRowProps = {
  line: CompareLine;
  resorts: readonly ScoredResort[];
  showsScores: boolean;
};

/** Renders nothing if no resort has a value on this line. */
export function CompareRow({ line, resorts, showsScores }: CompareRowProps): ReactElement | null {
  const styles = useStyles();
  const { color } = useTheme();
  const { t, formatResortName } = useLocalization();
  const cells = resorts.map(line.getCell);
  if (cells.every((cell) => cell === null)) return null;
  const bestMarks = markBest(cells.map((cell) => cell?.sortValue ?? null));

  function renderCell(scored: ScoredResort, index: number): ReactElement {
    const { text = NO_VALUE, detail, graphic } = cells[index] ?? {};
    const isBest = bestMarks[index];
    const score = showsScores && line.factor ? getActiveScore(scored, line.factor) : null;
    const spokenParts = [formatResortName(scored.resort), text, isBest && t('compare.best')];

    return (
      <View key={scored.resort.id} style={[styles.cell, isBest && styles.best]}>
        <View
          accessible
          role="img"
          aria-label={spokenParts.filter(Boolean).join(', ')}
          style={styles.inline}
        >
          <AppText variant={line.id === 'score' ? 'score' : 'label'} style={commonStyles.fill}>
            {text}
          </AppText>
          {isBest && (
            <View style={styles.check}>
              <Check size={12} strokeWidth={3} color={color.accent} />
            </View>
          )}
        </View>
        {detail !== undefined && (
          <AppText variant="footnote" tone="muted">
            {detail}
          </AppText>
        )}
        {graphic}
        {line.factor && score !== null && (
          <View style={[styles.inline, styles.scoreBar]}>
            <FactorBar factor={line.factor} score={score} />
            <AppText variant="badge" tone="muted">
              {formatScore(score)}
            </AppText>
          </View>
        )}
      </View>
    );
  }

  return (
    <View testID={`compare-${line.id}`} style={styles.line}>
      <View style={[styles.inline, styles.title]}>
        {line.factor && <FactorIcon factor={line.factor} size={13} />}
        <AppText
          role="heading"
          aria-level={2}
          variant="footnote"
          tone="muted"
          style={commonStyles.shrink}
        >
          {line.title}
        </AppText>
      </View>
      <View style={styles.cells}>{resorts.map(renderCell)}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  line: { gap: space.xxs, paddingVertical: 6, borderBottomWidth: 1, borderBottomColor: color.line },
  title: { paddingHorizontal: space.sm },
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  cells: { flexDirection: 'row', gap: space.xxs },
  cell: {
    flex: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  scoreBar: { marginTop: 'auto' },
  check: { marginHorizontal: -3 },
  best: { backgroundColor: color.accentSoft },
}));
