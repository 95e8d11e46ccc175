import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/dates';
import type { QuotaEntry } from '../../ports';

/**
 * The free service's limits. Its windows are fixed to the server's clock; the client's slide, so
 * that they hold whatever the difference between the two clocks.
 */
const QUOTA_WINDOWS = [
  { durationMs: MINUTE_MS, maxUnits: 600 },
  { durationMs: HOUR_MS, maxUnits: 5_000 },
  { durationMs: DAY_MS, maxUnits: 10_000 },
];

const CONCURRENCY_PAUSE_MS = 5 * SECOND_MS;

/** The earliest time from `nowMs` on at which `units` more fit in every window. */
export function findSendTimeMs(
  entries: readonly QuotaEntry[],
  units: number,
  nowMs: number,
): number {
  const newestFirst = [...entries].sort((a, b) => b.atMs - a.atMs);
  const sendTimesMs = QUOTA_WINDOWS.map(({ durationMs, maxUnits }) => {
    let totalUnits = units;
    for (const entry of newestFirst) {
      totalUnits += entry.units;
      if (totalUnits > maxUnits) return entry.atMs + durationMs;
    }
    return nowMs;
  });
  return Math.max(nowMs, ...sendTimesMs);
}

/**
 * An entry later than `nowMs` means that the clock was set backwards. Shifting all entries by the
 * same amount keeps their spacing, so no wait outlasts its window.
 */
export function alignEntries(entries: readonly QuotaEntry[], nowMs: number): QuotaEntry[] {
  const shiftMs = Math.max(0, getLatestTimeMs(entries) - nowMs);
  return entries.map(({ atMs, units }) => ({ atMs: atMs - shiftMs, units }));
}

/**
 * Drops expired entries and merges old ones. A merged entry takes its latest time, so its units
 * never expire early.
 */
export function compactEntries(entries: readonly QuotaEntry[], nowMs: number): QuotaEntry[] {
  const oldEntries = entries.filter(
    ({ atMs }) => nowMs - DAY_MS < atMs && atMs <= nowMs - MINUTE_MS,
  );
  const buckets = groupBy(oldEntries, ({ atMs }) =>
    nowMs - atMs < HOUR_MS
      ? `minute ${Math.floor(atMs / MINUTE_MS)}`
      : `hour ${Math.floor(atMs / HOUR_MS)}`,
  );
  const mergedEntries = Object.values(buckets).map((bucket) => ({
    atMs: getLatestTimeMs(bucket),
    units: sumBy(bucket, 'units'),
  }));
  return [...mergedEntries, ...entries.filter(({ atMs }) => atMs > nowMs - MINUTE_MS)];
}

/** Removes one entry that equals `removed`, if there is one. */
export function removeEntry(entries: readonly QuotaEntry[], removed: QuotaEntry): QuotaEntry[] {
  const removedIndex = entries.findIndex(
    ({ atMs, units }) => atMs === removed.atMs && units === removed.units,
  );
  return entries.filter((_, index) => index !== removedIndex);
}

/** The time at which the limit that a 429's `reason` names has cleared. No header states it. */
export function getRateLimitEndMs(reason: string, nowMs: number): number {
  if (/daily/i.test(reason)) return (Math.floor(nowMs / DAY_MS) + 1) * DAY_MS;
  if (/hourly/i.test(reason)) return (Math.floor(nowMs / HOUR_MS) + 1) * HOUR_MS;
  if (/concurrent/i.test(reason)) return nowMs + CONCURRENCY_PAUSE_MS;
  return nowMs + MINUTE_MS;
}

function getLatestTimeMs(entries: readonly QuotaEntry[]): number {
  return Math.max(...entries.map(({ atMs }) => atMs));
}
