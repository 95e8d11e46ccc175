import once from 'lodash/once';
import { getDeviceDate, type DateRange, type IsoDate } from '../domain/dates';

/** The examples are British English. */
export type DateFormatter = {
  /** Sat */
  formatWeekday: (date: IsoDate) => string;
  /** Sat 9 */
  formatDay: (date: IsoDate) => string;
  /** Sat 9 Jan */
  formatDate: (date: IsoDate) => string;
  /** 9 January 2027 */
  formatFullDate: (date: IsoDate) => string;
  /** 9 Jan – 10 Jan */
  formatDateRange: (range: DateRange) => string;
  /** January, for `month` 1. */
  formatMonthName: (month: number) => string;
  /** January 2027, for `2027-01` or a date in it. */
  formatMonthAndYear: (month: string) => string;
  /** The device's time, with the date unless it is `today`. */
  formatTimestamp: (timestampMs: number, today: IsoDate) => string;
};

export function createDateFormatter(locale: string): DateFormatter {
  // Constructing an Intl format is slow, so each is built on first use.
  function createFormat(
    options: Intl.DateTimeFormatOptions,
    formatLocale = locale,
  ): (value: string | number) => string {
    const getFormat = once(() => new Intl.DateTimeFormat(formatLocale, options));
    return (value) => getFormat().format(new Date(value));
  }

  // An ISO date parses as midnight UTC, so any other zone could shift it by a day.
  const timeZone = 'UTC';
  // American English would write this as "9 Sat".
  const dayLocale = locale.startsWith('en') ? 'en-GB' : locale;
  const formatDayAndMonth = createFormat({ timeZone, day: 'numeric', month: 'short' });
  const formatMonth = createFormat({ timeZone, month: 'long' });
  const formatTime = createFormat({ hour: 'numeric', minute: '2-digit' });
  const formatDateAndTime = createFormat({
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });

  return {
    formatWeekday: createFormat({ timeZone, weekday: 'short' }),
    formatDay: createFormat({ timeZone, weekday: 'short', day: 'numeric' }, dayLocale),
    formatDate: createFormat({ timeZone, weekday: 'short', day: 'numeric', month: 'short' }),
    formatFullDate: createFormat({ timeZone, day: 'numeric', month: 'long', year: 'numeric' }),
    formatDateRange: ({ from, to }) =>
      from === to
        ? formatDayAndMonth(from)
        : `${formatDayAndMonth(from)} – ${formatDayAndMonth(to)}`,
    formatMonthName: (month) => formatMonth(Date.UTC(2000, month - 1)),
    formatMonthAndYear: createFormat({ timeZone, month: 'long', year: 'numeric' }),
    formatTimestamp: (timestampMs, today) =>
      getDeviceDate(timestampMs) === today
        ? formatTime(timestampMs)
        : formatDateAndTime(timestampMs),
  };
}
