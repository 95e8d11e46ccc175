import range from 'lodash/range';

export type ParsedDate =
  /** `date` is `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
  { kind: 'parsed'; date: string } | { kind: 'ambiguous' } | { kind: 'invalid' };

const YEAR = String.raw`(?<year>\d{4})`;
const SHORT_YEAR = String.raw`(?<year>\d{4}|\d{2})`;
const MONTH = String.raw`(?<month>\d{1,2})`;
const MONTH_NAME = String.raw`(?<month>\p{L}+)\.?`;
const DAY = String.raw`(?<day>\d{1,2})`;
const MIDNIGHT = '(?:[ T]0?0:00(?::00)?)?';

/** ISO 8601 and the formats that spreadsheets write in its place. */
const DATE_PATTERNS = [
  `${YEAR}(?:[-/.]${MONTH}(?:[-/.]${DAY})?)?`,
  `${DAY}[.]${MONTH}[.]${SHORT_YEAR}`,
  `${DAY}[-/]${MONTH}[-/]${SHORT_YEAR}`,
  `${MONTH}[-/]${DAY}[-/]${SHORT_YEAR}`,
  `(?:${DAY}[-. ]+)?${MONTH_NAME}[- ]${SHORT_YEAR}`,
  `${MONTH_NAME} ${DAY},? ${YEAR}`,
].map((pattern) => new RegExp(`^${pattern}${MIDNIGHT}$`, 'u'));

const MONTH_BY_NAME = new Map(
  ['en-US', 'de', 'es', 'fr', 'it'].flatMap((locale) =>
    (['short', 'long'] as const).flatMap((style) =>
      range(12).map((index): [string, number] => [
        new Date(2000, index)
          .toLocaleString(locale, { month: style })
          .replace('.', '')
          .toLowerCase(),
        index + 1,
      ]),
    ),
  ),
);

function formatIsoDate({ year, month, day }: Partial<Record<string, string>>): string | null {
  const monthNumber = MONTH_BY_NAME.get(month?.toLowerCase() ?? '') ?? month;
  const date = [year?.padStart(4, '20'), monthNumber, day]
    .filter((part) => part !== undefined)
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  if (Number.isNaN(Date.parse(date))) return null;
  // Date rolls 30 February over into March, so a valid date is one that survives the round trip.
  return new Date(date).toISOString().startsWith(date) ? date : null;
}

/** `text` is ambiguous if two formats read it as different valid dates, as with `01/02/2026`. */
export function parseDate(text: string): ParsedDate {
  const readings = DATE_PATTERNS.flatMap((pattern) => {
    const groups = pattern.exec(text)?.groups;
    return (groups && formatIsoDate(groups)) ?? [];
  });
  const [date, otherDate] = new Set(readings);
  if (date === undefined) return { kind: 'invalid' };
  return otherDate === undefined ? { kind: 'parsed', date } : { kind: 'ambiguous' };
}
