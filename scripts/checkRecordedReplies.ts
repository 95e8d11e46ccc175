// Usage: tsx scripts/checkRecordedReplies.ts DIRECTORY
//
// Runs the response reader over recorded Open-Meteo responses. They answer other requests than the
// app's, so the expected outcome is derived from each file's raw JSON, without the reader's code.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import round from 'lodash/round';
import sum from 'lodash/sum';
import { readResponse, type LocationReading } from '../src/adapters/openMeteo/readResponse';
import type { RefusalCause } from '../src/adapters/openMeteo/refusal';
import type { Conditions } from '../src/domain/conditions';
import { SECOND_MS } from '../src/domain/dates';

type RawSection = { time: string[] } & Partial<Record<string, (number | null)[]>>;
type RawPart = {
  error?: true;
  utc_offset_seconds?: number;
  daily?: RawSection;
  hourly?: RawSection;
};
type Outcome = { isCorrect: boolean; summary: string };

/** A recording does not state when it was made. Each is read as at 12:30 on its second day. */
const READ_DAY_INDEX = 1;
const READ_TIME = '12:30';

function getReadDate({ daily }: RawPart): string {
  const date: unknown = daily?.time[READ_DAY_INDEX] ?? daily?.time[0];
  return typeof date === 'string' ? date : '1970-01-01';
}

function getExpectedRefusal({ error, daily, hourly }: RawPart): RefusalCause | null {
  if (error) return 'error-response';
  const hasUnixTimes = [daily, hourly].some((section) => Number.isFinite(section?.time[0]));
  return !daily || hasUnixTimes ? 'invalid-location' : null;
}

function getExpectedValues(part: RawPart): Partial<Conditions> {
  const { daily, hourly } = part;
  const date = getReadDate(part);
  const elapsedTimes = (hourly?.time ?? []).filter((time) => time <= `${date}T${READ_TIME}`);
  const elapsedSnowfall = hourly?.snowfall?.slice(0, elapsedTimes.length) ?? [];
  const todayHourCount = elapsedTimes.filter((time) => time >= date).length;
  return {
    utcOffsetSeconds: part.utc_offset_seconds,
    snowBaseCm: scaleValue(hourly?.snow_depth?.[elapsedTimes.length - 1], 100),
    snowfall72hCm: sumLastValues(elapsedSnowfall, 72),
    snowfallSoFarCm: sumLastValues(elapsedSnowfall, todayHourCount),
    days: daily?.time.map((dayDate, index) => ({
      date: dayDate,
      snowfallCm: daily.snowfall_sum?.[index] ?? null,
      precipitationMm: daily.precipitation_sum?.[index] ?? null,
      tMinC: daily.temperature_2m_min?.[index] ?? null,
      tMaxC: daily.temperature_2m_max?.[index] ?? null,
      windMaxKmh: daily.wind_speed_10m_max?.[index] ?? null,
      gustMaxKmh: daily.wind_gusts_10m_max?.[index] ?? null,
      sunshineHours: scaleValue(daily.sunshine_duration?.[index], 1 / 3600),
    })),
  };
}

function scaleValue(value: number | null | undefined, factor: number): number | null {
  return typeof value === 'number' ? round(value * factor, 2) : null;
}

function sumLastValues(values: (number | null)[], count: number): number | null {
  if (count === 0 || values.length < count) return null;
  const lastValues = values.slice(-count);
  return lastValues.includes(null) ? null : round(sum(lastValues), 2);
}

function checkLocation(part: RawPart, reading: LocationReading): Outcome {
  const expectedRefusal = getExpectedRefusal(part);
  if (reading.kind === 'refused') {
    const summary = `refused as ${reading.cause} (${reading.detail})`;
    return { isCorrect: reading.cause === expectedRefusal, summary };
  }
  if (expectedRefusal) return { isCorrect: false, summary: `read, expected ${expectedRefusal}` };

  const actualValues: Record<string, unknown> = reading.conditions;
  const wrongFields = Object.entries(getExpectedValues(part))
    .filter(([field, expected]) => !isDeepStrictEqual(actualValues[field], expected))
    .map(([field]) => field);
  if (wrongFields.length > 0) {
    return { isCorrect: false, summary: `differs from the raw JSON in ${wrongFields.join(', ')}` };
  }
  const { days, snowBaseCm } = reading.conditions;
  return { isCorrect: true, summary: `read ${days.length} days, snowBaseCm ${String(snowBaseCm)}` };
}

/** Returns `null` for JSON from another service. */
function checkRecording(json: unknown): Outcome[] | null {
  const parts = [json].flat().map((part) => (part ?? {}) as RawPart);
  if (!parts.some((part) => part.error || part.utc_offset_seconds !== undefined)) return null;

  const resortIds = parts.map((_, index) => `location-${index}`);
  return parts.map((part, index) => {
    const offsetMs = (part.utc_offset_seconds ?? 0) * SECOND_MS;
    const readAtMs = Date.parse(`${getReadDate(part)}T${READ_TIME}Z`) - offsetMs;
    const response = readResponse(json, resortIds, readAtMs);
    const reading = response.kind === 'read' ? response.locations[index] : response;
    return reading ? checkLocation(part, reading) : { isCorrect: false, summary: 'not reported' };
  });
}

function checkDirectory(directory: string): boolean {
  const results: boolean[] = [];
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.json'))) {
    const outcomes = checkRecording(
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    );
    if (outcomes === null) {
      console.log(`skip ${fileName}: not an Open-Meteo response`);
      continue;
    }
    const hasPassed = outcomes.every(({ isCorrect }) => isCorrect);
    const summaries = outcomes.map(({ summary }) => summary).join(' | ');
    console.log(`${hasPassed ? 'pass' : 'FAIL'} ${fileName}: ${summaries}`);
    results.push(hasPassed);
  }
  if (results.length === 0) console.error(`No Open-Meteo response found in ${directory}`);
  return results.length > 0 && results.every(Boolean);
}

const [directory] = process.argv.slice(2);
if (directory === undefined) {
  console.error('Usage: tsx scripts/checkRecordedReplies.ts DIRECTORY');
  process.exitCode = 2;
} else if (!checkDirectory(directory)) {
  process.exitCode = 1;
}
