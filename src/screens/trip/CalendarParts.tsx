// The library's own header and day have English-only labels and no keyboard support.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { listDates } from '../../domain/dates';
import { useLocalization } from '../../i18n/localization';
import { AppText } from '../../ui/AppText';
import { LiveText } from '../../ui/LiveText';
import { IconButton } from '../../ui/IconButton';
import { createThemedStyles, radius } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Monday in every locale, so that a weekend is never split across two rows. */
export const FIRST_WEEKDAY = 1;
const MONDAY_TO_SUNDAY = listDates({ from: '2024-01-01', to: '2024-01-07' });
/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.4;

type CalendarHeaderProps = {
  month: { toString: (format: string) => string };
  addMonth: (count: number) => void;
};

export function CalendarHeader({ month, addMonth }: CalendarHeaderProps): ReactElement {
  const styles = useStyles();
  const { t, formatMonthAndYear, formatWeekday } = useLocalization();
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('trip.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <LiveText variant="strong" style={styles.month}>
          {formatMonthAndYear(month.toString('yyyy-MM'))}
        </LiveText>
        <IconButton icon={ChevronRight} label={t('trip.nextMonth')} onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden style={styles.row}>
        {MONDAY_TO_SUNDAY.map((date) => (
          <AppText
            key={date}
            variant="footnote"
            tone="muted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.column}
          >
            {formatWeekday(date)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

type CalendarDayProps = {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
};

export function CalendarDay({
  date,
  state,
  marking,
  onPress,
}: CalendarDayProps): ReactElement | null {
  const styles = useStyles();
  const { formatFullDate, formatWeekday } = useLocalization();
  if (!date) return null;
  const isSelected = marking?.selected === true;

  return (
    <Touchable
      aria-label={`${formatWeekday(date.dateString)} ${formatFullDate(date.dateString)}`}
      isSelected={isSelected}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <AppText
        variant="label"
        tone={isSelected ? 'onAccent' : 'default'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {date.day}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { textAlign: 'center' },
  column: { flex: 1, textAlign: 'center' },
  day: { alignItems: 'center', width: '96%', minWidth: 0, borderRadius: radius.md },
  selectedDay: { backgroundColor: color.accent },
}));
