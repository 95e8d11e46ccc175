import * as z from 'zod/mini';
import type { Conditions } from '../../domain/conditions';
import type { ResortId } from '../../domain/resort';

/** A cache of any other version is discarded. */
export const CACHE_FORMAT_VERSION = 1;

const value = z.nullable(z.number());

// Days are tuples, which makes the cache a third of the size that named fields would.
const rowSchema = z.object({
  fetchedAt: z.iso.datetime(),
  utcOffsetSeconds: z.int().check(z.gte(-86_400), z.lte(86_400)),
  snowBaseCm: value,
  snowfall72hCm: value,
  snowfallSoFarCm: value,
  days: z.array(z.tuple([z.iso.date(), value, value, value, value, value, value, value])),
});

export function encodeConditions(conditions: Conditions): z.infer<typeof rowSchema> {
  const { fetchedAt, utcOffsetSeconds, snowBaseCm, snowfall72hCm, snowfallSoFarCm } = conditions;
  return {
    fetchedAt,
    utcOffsetSeconds,
    snowBaseCm,
    snowfall72hCm,
    snowfallSoFarCm,
    days: conditions.days.map((day) => [
      day.date,
      day.snowfallCm,
      day.precipitationMm,
      day.tMinC,
      day.tMaxC,
      day.windMaxKmh,
      day.gustMaxKmh,
      day.sunshineHours,
    ]),
  };
}

/** Returns `null` for a malformed `row`, which a refresh then replaces. */
export function decodeConditions(resortId: ResortId, row: unknown): Conditions | null {
  const result = rowSchema.safeParse(row);
  if (!result.success) return null;
  const days = result.data.days.map((day) => ({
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
