import type { Conditions } from '../../domain/conditions';
import type { ResortId } from '../../domain/resort';
import { readDays, readRecentSnow } from './readSections';
import { createRefusal, type Refusal } from './refusal';
import { errorSchema, locationSchema, type DailySection } from './responseSchema';

const MAX_DETAIL_ISSUE_COUNT = 2;

export type LocationReading = { kind: 'read'; conditions: Conditions } | Refusal;

/** `locations` has one item for each requested resort, in request order. */
export type ResponseReading = { kind: 'read'; locations: LocationReading[] } | Refusal;

type LocationContext = { resortId: ResortId; index: number; fetchedAtMs: number };

/** Accepts any JSON value and never throws. Each location is validated alone. */
export function readResponse(
  json: unknown,
  resortIds: readonly ResortId[],
  fetchedAtMs: number,
): ResponseReading {
  const errorBody = errorSchema.safeParse(json);
  if (errorBody.success) return createRefusal('error-response', errorBody.data.reason);

  // A request for one location is answered with a lone object.
  const parts: unknown[] = Array.isArray(json) ? json : [json];
  if (parts.length !== resortIds.length) {
    const detail = `expected ${resortIds.length} locations, received ${parts.length}`;
    return createRefusal('location-count-mismatch', detail);
  }
  // A part carries its grid cell's coordinates, not the resort's, so parts are matched by index.
  const locations = resortIds.map((resortId, index) =>
    readLocation(parts[index], { resortId, index, fetchedAtMs }),
  );
  return { kind: 'read', locations };
}

function readLocation(
  part: unknown,
  { resortId, index, fetchedAtMs }: LocationContext,
): LocationReading {
  const parsed = locationSchema.safeParse(part);
  if (!parsed.success) {
    const details = parsed.error.issues
      .slice(0, MAX_DETAIL_ISSUE_COUNT)
      .map(({ path, message }) => `${['location', ...path].join('.')}: ${message}`);
    return createRefusal('invalid-location', details.join('; '));
  }

  const { daily, hourly = { time: [] } } = parsed.data;
  const { location_id: locationId = 0, utc_offset_seconds: utcOffsetSeconds } = parsed.data;
  if (locationId !== index) {
    return createRefusal('location-id-mismatch', `location_id is ${locationId} at index ${index}`);
  }
  if (!hasAnyValue(daily)) return createRefusal('empty-location', 'daily holds no values');

  const conditions: Conditions = {
    resortId,
    fetchedAt: new Date(fetchedAtMs).toISOString(),
    source: 'primary',
    utcOffsetSeconds,
    ...readRecentSnow(hourly, fetchedAtMs, utcOffsetSeconds),
    days: readDays(daily),
  };
  return { kind: 'read', conditions };
}

function hasAnyValue(daily: DailySection): boolean {
  return Object.values(daily).some((column) => column.some((value) => typeof value === 'number'));
}
