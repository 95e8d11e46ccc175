import attempt from 'lodash/attempt';
import { z } from 'zod/v3';
import type { Conditions } from '../../domain/conditions';
import type { ResortId } from '../../domain/resort';

/** A cache of any other version is discarded. */
export const CACHE_FORMAT_VERSION = 1;

const ISO_DATE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

type Value = number | null;

/** Tuples make the cache a third of the size that named fields would. */
type PackedDay = [date: string, Value, Value, Value, Value, Value, Value, Value];
const PACKED_DAY_LENGTH: PackedDay['length'] = 8;

// A region has over 100,000 values, which is too many to give each a schema at launch.
function isPackedDay(day: unknown): day is PackedDay {
  if (!Array.isArray(day) || day.length !== PACKED_DAY_LENGTH) return false;
  return day.every((value, index) =>
    index === 0
      ? typeof value === 'string' && ISO_DATE.test(value)
      : value === null || typeof value === 'number',
  );
}

const rowSchema = z.object({
  fetchedAt: z.string().datetime(),
  utcOffsetSeconds: z.number().int().min(-86_400).max(86_400),
  snowBaseCm: z.number().nullable(),
  snowfall72hCm: z.number().nullable(),
  snowfallSoFarCm: z.number().nullable(),
  /** `PackedDay[]` as JSON, so that only the rows of an opened region are ever parsed. */
  days: z.string(),
});

export function encodeConditions(conditions: Conditions): z.infer<typeof rowSchema> {
  const { fetchedAt, utcOffsetSeconds, snowBaseCm, snowfall72hCm, snowfallSoFarCm } = conditions;
  return {
    fetchedAt,
    utcOffsetSeconds,
    snowBaseCm,
    snowfall72hCm,
    snowfallSoFarCm,
    days: JSON.stringify(
      conditions.days.map((day): PackedDay => [
        day.date,
        day.snowfallCm,
        day.precipitationMm,
        day.tMinC,
        day.tMaxC,
        day.windMaxKmh,
        day.gustMaxKmh,
        day.sunshineHours,
      ]),
    ),
  };
}

/** Returns `null` for a malformed `row`, which a refresh then replaces. */
export function decodeConditions(resortId: ResortId, row: unknown): Conditions | null {
  const result = rowSchema.safeParse(row);
  if (!result.success) return null;
  const packedDays = attempt((): unknown => JSON.parse(result.data.days));
  if (!Array.isArray(packedDays) || !packedDays.every(isPackedDay)) return null;

  const days = packedDays.map((day) => ({
    date: day[0],
    snowfallCm: day[1],
    precipitationMm: day[2],
    tMinC: day[3],
    tMaxC: day[4],
    windMaxKmh: day[5],
    gustMaxKmh: day[6],
    sunshineHours: day[7],
  }));
  return { ...result.data, resortId, source: 'primary', days };
}
