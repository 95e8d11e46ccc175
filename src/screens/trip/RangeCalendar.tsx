import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { addDays, listDates, type IsoDate } from '../../domain/dates';
import { createTrip, MAX_TRIP_DAY_COUNT, MAX_TRIP_LEAD_DAY_COUNT } from '../../domain/trip';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { selectToday, selectTrip } from '../../state/selectors/preferences';
import { LiveText } from '../../ui/LiveText';
import { CalendarDay, CalendarHeader, FIRST_WEEKDAY } from './CalendarParts';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

/** The first tap selects one day. A second tap on a later day extends the trip to it. */
export function RangeCalendar(): ReactElement {
  const { t } = useLocalization();
  const { setTrip } = useActions();
  const trip = useAppState(selectTrip);
  const today = useAppState(selectToday);
  const [firstDate, setFirstDate] = useState<IsoDate | null>(null);
  const tripDates = trip ? listDates(trip) : [];

  function handleDayPress({ dateString }: DateData): void {
    const endsRange = firstDate !== null && dateString >= firstDate;
    setTrip(createTrip({ from: endsRange ? firstDate : dateString, to: dateString }));
    setFirstDate(endsRange ? null : dateString);
  }

  return (
    <View>
      <LiveText variant="caption" tone="muted">
        {firstDate === null
          ? t('trip.pickFirstDay')
          : t('trip.pickLastDay', { maxDays: MAX_TRIP_DAY_COUNT })}
      </LiveText>
      <Calendar
        current={trip?.from ?? today}
        minDate={today}
        maxDate={
          firstDate === null
            ? addDays(today, MAX_TRIP_LEAD_DAY_COUNT)
            : addDays(firstDate, MAX_TRIP_DAY_COUNT - 1)
        }
        markedDates={Object.fromEntries(tripDates.map((date) => [date, { selected: true }]))}
        firstDay={FIRST_WEEKDAY}
        hideExtraDays
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        onDayPress={handleDayPress}
      />
    </View>
  );
}
