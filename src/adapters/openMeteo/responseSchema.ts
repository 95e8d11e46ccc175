import { z } from 'zod/v3';

const MAX_UTC_OFFSET_SECONDS = 18 * 3600;
/** Above any value of any variable, and low enough that sums stay finite. */
const MAX_MAGNITUDE = 1e6;

function isColumnValue(value: unknown): boolean {
  return value === null || (typeof value === 'number' && Math.abs(value) <= MAX_MAGNITUDE);
}

// One check for the whole column is several times faster than a schema for each value.
const columnSchema = z
  .custom<(number | null)[]>(
    (column) => Array.isArray(column) && column.every(isColumnValue),
    `expected an array of nulls and numbers within ±${MAX_MAGNITUDE}`,
  )
  .optional();

function isAscending(times: readonly string[]): boolean {
  return times.every((time, index) => (times[index - 1] ?? '') < time);
}

function createTimeColumnSchema(timeSchema: z.ZodString): z.ZodType<string[]> {
  return z.array(timeSchema).refine(isAscending, 'times are not in ascending order');
}

/** A variable that the weather model lacks has the unit `"undefined"` and only null values. */
function createUnitSchema(unit: string): z.ZodType<string | undefined> {
  return z
    .enum([unit, 'undefined'], { errorMap: () => ({ message: `expected the unit ${unit}` }) })
    .optional();
}

function hasEqualColumnLengths(section: { time: unknown[] }): boolean {
  return Object.values(section).every(({ length }) => length === section.time.length);
}

const hourlySchema = z
  .object({
    time: createTimeColumnSchema(z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d$/)),
    snowfall: columnSchema,
    snow_depth: columnSchema,
  })
  .refine(hasEqualColumnLengths, 'columns differ in length');

const dailySchema = z
  .object({
    time: createTimeColumnSchema(z.string().date()),
    snowfall_sum: columnSchema,
    precipitation_sum: columnSchema,
    temperature_2m_max: columnSchema,
    temperature_2m_min: columnSchema,
    wind_speed_10m_max: columnSchema,
    wind_gusts_10m_max: columnSchema,
    sunshine_duration: columnSchema,
  })
  .refine(hasEqualColumnLengths, 'columns differ in length');

/** One location's part of a response. Times are local to the location and carry no offset. */
export const locationSchema = z.object({
  /** The index in the request. Omitted when 0. */
  location_id: z.number().int().optional(),
  utc_offset_seconds: z.number().int().min(-MAX_UTC_OFFSET_SECONDS).max(MAX_UTC_OFFSET_SECONDS),
  daily: dailySchema,
  daily_units: z
    .object({
      snowfall_sum: createUnitSchema('cm'),
      precipitation_sum: createUnitSchema('mm'),
      temperature_2m_max: createUnitSchema('°C'),
      temperature_2m_min: createUnitSchema('°C'),
      wind_speed_10m_max: createUnitSchema('km/h'),
      wind_gusts_10m_max: createUnitSchema('km/h'),
      sunshine_duration: createUnitSchema('s'),
    })
    .optional(),
  hourly: hourlySchema.optional(),
  hourly_units: z
    .object({ snowfall: createUnitSchema('cm'), snow_depth: createUnitSchema('m') })
    .optional(),
});

export const errorSchema = z.object({ error: z.literal(true), reason: z.string() });

export type HourlySection = z.infer<typeof hourlySchema>;
export type DailySection = z.infer<typeof dailySchema>;
