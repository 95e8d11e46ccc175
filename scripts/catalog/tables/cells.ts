// Schemas for one trimmed CSV cell. Each error message completes `<column> "<value>" ...`.
import { z } from 'zod';
import { parseDate } from './parseDate';

export type Cell<Value> = z.ZodType<Value, string>;

/** Neither a comma nor a semicolon, since spreadsheets use both as the field delimiter. */
export const LIST_SEPARATOR = '|';

export const text = z
  .string()
  .min(1, { error: 'must not be empty', abort: true })
  .refine((value) => !value.includes('\uFFFD'), 'is not UTF-8; save the file as "CSV UTF-8"');

export const slug = text
  .toLowerCase()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must contain only a-z, 0-9 and single hyphens');

export const countryCode = text.toUpperCase().regex(/^[A-Z]{2}$/, 'is not an ISO 3166-1 code');
export const currencyCode = text.toUpperCase().regex(/^[A-Z]{3}$/, 'is not an ISO 4217 code');
export const osmId = text
  .toLowerCase()
  .regex(/^(node|way|relation)\/\d+$/, 'is not an OpenStreetMap id such as way/123');

export const link = text.refine(
  (value) => /^https?:\/\/\S+$/i.test(value) && URL.canParse(value),
  'is not an http(s) link',
);

export const flag = text.pipe(z.stringbool({ error: 'must be yes or no' }));

/** Accepts a decimal point or a decimal comma. */
export const decimal = text
  .regex(/^[-+]?\d+([.,]\d+)?(e[-+]?\d+)?$/i, 'is not a number without units or digit grouping')
  .transform((value) => Number(value.replace(',', '.')));

/** For values that can reach 1,000, where `1,234` and `1.234` each have two readings. */
const largeDecimal = text
  .refine(
    (value) => !/^[1-9]\d{0,2}[.,]\d{3}$/.test(value),
    'is ambiguous; remove the digit grouping or use at most two decimals',
  )
  .pipe(decimal);

export const integer = largeDecimal.pipe(z.int('is not a whole number'));
export const price = largeDecimal.pipe(z.number().positive('must be above 0'));

export function bounded(cell: Cell<number>, min: number, max: number): Cell<number> {
  const error = `must be between ${min} and ${max}`;
  return cell.pipe(z.number().min(min, error).max(max, error));
}

export const latitude = bounded(decimal, -90, 90);
export const longitude = bounded(decimal, -180, 180);
export const elevation = bounded(integer, 0, 6000);
export const rank = bounded(integer, 1, 999);

/** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`: as precise as the source is. */
export const partialDate = text.transform((value, context) => {
  const result = parseDate(value);
  if (result.kind === 'parsed') return result.date;
  const cause = result.kind === 'ambiguous' ? 'has an ambiguous day and month' : 'is not a date';
  context.addIssue(`${cause}; format the column as YYYY-MM-DD`);
  return value;
});

export const month = partialDate
  .pipe(z.string().min('YYYY-MM'.length, 'must include a month'))
  .transform((date) => date.slice(0, 'YYYY-MM'.length));

export const fullDate = partialDate.pipe(
  z.string().length('YYYY-MM-DD'.length, 'must include a month and a day'),
);

export function oneOf<const Value extends string>(values: readonly Value[]): Cell<Value> {
  return text.toLowerCase().pipe(z.literal(values, `must be one of: ${values.join(', ')}`));
}

/** An empty cell is `null`. */
export function optional<Value>(cell: Cell<Value>): Cell<Value | null> {
  return z
    .string()
    .transform((value) => value || null)
    .pipe(cell.nullable());
}

/** An empty cell is an empty list. */
export function listOf<Value>(cell: Cell<Value>): Cell<Value[]> {
  return z
    .string()
    .transform((value) => (value ? value.split(LIST_SEPARATOR).map((item) => item.trim()) : []))
    .pipe(z.array(cell));
}
