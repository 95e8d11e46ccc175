import * as z from 'zod/mini';

const MAX_UTC_OFFSET_SECONDS = 18 * 3600;
/** Above any value of any variable, and low enough that sums stay finite. */
const MAX_MAGNITUDE = 1e6;

const columnSchema = z.optional(
  z
    .array(z.nullable(z.number()))
    .check(
      z.refine(
        (values) => values.every((value) => value === null || Math.abs(value) <= MAX_MAGNITUDE),
        `a value exceeds ±${MAX_MAGNITUDE}`,
      ),
    ),
);

function createTimeColumnSchema(timeSchema: z.ZodMiniType<string>): z.ZodMiniType<string[]> {
  return z.array(timeSchema).check(z.refine(isAscending, 'times are not in ascending order'));
}

/** A variable that the weather model lacks has the unit `"undefined"` and only null values. */
function createUnitSchema(unit: string): z.ZodMiniOptional<z.ZodMiniLiteral<string>> {
  return z.optional(z.literal([unit, 'undefined'], `expected the unit ${unit}`));
}

function isAscending(times: readonly string[]): boolean {
  return times.every((time, index) => (times[index - 1] ?? '') < time);
}

const equalColumnLengths = z.refine<{ time: unknown[] }>(
  (section) => Object.values(section).every(({ length }) => length === section.time.length),
  'columns differ in length',
);

const hourlySchema = z
  .object({
    time: createTimeColumnSchema(z.string().check(z.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d$/))),
    snowfall: columnSchema,
    snow_depth: columnSchema,
  })
  .check(equalColumnLengths);

const dailySchema = z
  .object({
    time: createTimeColumnSchema(z.iso.date()),
    snowfall_sum: columnSchema,
    precipitation_sum: columnSchema,
    temperature_2m_max: columnSchema,
    temperature_2m_min: columnSchema,
    wind_speed_10m_max: columnSchema,
    wind_gusts_10m_max: columnSchema,
    sunshine_duration: columnSchema,
  })
  .check(equalColumnLengths);

/** One location's part of a response. Times are local to the location and carry no offset. */
export const locationSchema = z.object({
  /** The index in the request. Omitted when 0. */
  location_id: z.optional(z.int()),
  utc_offset_seconds: z.int().check(z.gte(-MAX_UTC_OFFSET_SECONDS), z.lte(MAX_UTC_OFFSET_SECONDS)),
  daily: dailySchema,
  daily_units: z.optional(
    z.object({
      snowfall_sum: createUnitSchema('cm'),
      precipitation_sum: createUnitSchema('mm'),
      temperature_2m_max: createUnitSchema('°C'),
      temperature_2m_min: createUnitSchema('°C'),
      wind_speed_10m_max: createUnitSchema('km/h'),
      wind_gusts_10m_max: createUnitSchema('km/h'),
      sunshine_duration: createUnitSchema('s'),
    }),
  ),
  hourly: z.optional(hourlySchema),
  hourly_units: z.optional(
    z.object({ snowfall: createUnitSchema('cm'), snow_depth: createUnitSchema('m') }),
  ),
});

export const errorSchema = z.object({ error: z.literal(true), reason: z.string() });

export type HourlySection = z.infer<typeof hourlySchema>;
export type DailySection = z.infer<typeof dailySchema>;
