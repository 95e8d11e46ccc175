import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { isSameRange, type DateRange } from '../../domain/dates';
import { createTrip, findShortcut, getShortcutRange, TRIP_SHORTCUTS } from '../../domain/trip';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { selectToday, selectTrip } from '../../state/selectors/preferences';
import { useAsyncValue } from '../../state/useAsyncValue';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { AsyncContent } from '../shared/AsyncContent';
import type * as RangeCalendarModule from './RangeCalendar';

function loadRangeCalendar(): Promise<typeof RangeCalendarModule> {
  return import('./RangeCalendar');
}

/** The calendar library is large, so it loads when first opened. */
function LazyRangeCalendar(): ReactElement {
  const result = useAsyncValue(loadRangeCalendar);
  return <AsyncContent result={result}>{({ RangeCalendar }) => <RangeCalendar />}</AsyncContent>;
}

export function DatesSection(): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const { setTrip } = useActions();
  const trip = useAppState(selectTrip);
  const today = useAppState(selectToday);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const hasCustomDates = trip !== null && findShortcut(trip, today) === undefined;

  function chooseDates(range: DateRange | null): void {
    setTrip(range && createTrip(range));
    setIsCalendarOpen(false);
  }

  return (
    <>
      <ChipGroup label={t('trip.dates')}>
        <Chip label={t('trip.now')} isSelected={trip === null} onPress={() => chooseDates(null)} />
        {TRIP_SHORTCUTS.map((shortcut) => {
          const range = getShortcutRange(shortcut, today);
          return (
            <Chip
              key={shortcut}
              label={t(`trip.${shortcut}`)}
              isSelected={trip !== null && isSameRange(trip, range)}
              onPress={() => chooseDates(range)}
            />
          );
        })}
        <Chip
          icon={Calendar}
          label={hasCustomDates ? formatDateRange(trip) : t('trip.pickDates')}
          isSelected={hasCustomDates}
          onPress={() => setIsCalendarOpen(!isCalendarOpen)}
        />
      </ChipGroup>
      {isCalendarOpen && <LazyRangeCalendar />}
    </>
  );
}
