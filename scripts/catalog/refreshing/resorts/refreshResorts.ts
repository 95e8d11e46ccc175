import { getDeviceDate } from '../../../../src/domain/dates';
import type { Tables } from '../../tables/schema';
import { replaceResortRows } from '../replaceResortRows';
import type { RefreshOptions, RefreshResult } from '../runRefresh';
import { describeNewAreas } from './describeNewAreas';
import { matchAreas } from './matchAreas';
import { fetchAreas, fetchLifts } from './openSkiDataClient';
import { listLiftsInAreas, parseOperatingLift } from './operatingLifts';
import { type Snapshot, updateResort } from './updateResort';

/** An export with less than this share of the current areas or lifts counts as partial. */
const MIN_EXPORT_SHARE = 0.9;

function assertExportCount(label: string, actualCount: number, expectedCount: number): void {
  if (actualCount < expectedCount * MIN_EXPORT_SHARE) {
    throw new Error(`The export is partial: it has ${actualCount} of ${expectedCount} ${label}`);
  }
}

/** The rows that the refresh may replace. */
function selectRows(
  tables: Tables,
  { regionIds }: RefreshOptions,
): Pick<Tables, 'skiAreas' | 'lifts'> {
  const resortIds = new Set(
    tables.resorts
      .filter((resort) => regionIds.includes(resort.region) && !resort.is_split)
      .map(({ id }) => id),
  );
  return {
    skiAreas: tables.skiAreas.filter((row) => resortIds.has(row.resort_id)),
    lifts: tables.lifts.filter((row) => resortIds.has(row.resort_id)),
  };
}

export async function refreshResorts(
  tables: Tables,
  options: RefreshOptions,
): Promise<RefreshResult> {
  const { url, regionIds, log } = options;
  log('Downloading ski areas');
  const areas = await fetchAreas(url);
  log('Downloading lifts');
  const lifts = (await fetchLifts(url)).flatMap((lift) => parseOperatingLift(lift) ?? []);
  const areasByRow = matchAreas([...tables.skiAreas, ...tables.excludedAreas], areas);
  const snapshot: Snapshot = { areasByRow, lifts, date: getDeviceDate(Date.now()) };

  const current = selectRows(tables, options);
  const matchedAreas = current.skiAreas.flatMap((row) => areasByRow.get(row) ?? []);
  assertExportCount('ski areas', matchedAreas.length, current.skiAreas.length);
  assertExportCount('lifts', listLiftsInAreas(lifts, matchedAreas).length, current.lifts.length);

  const results = current.skiAreas.map((row) => updateResort(row, tables.excludedAreas, snapshot));
  const updated = results.filter((result) => result.kind === 'updated');
  const skipped = results.filter((result) => result.kind === 'skipped');
  const areaRows = updated.map((result) => result.areaRow);
  const liftRows = updated.flatMap((result) => result.liftRows);
  const resortIds = areaRows.map((row) => row.resort_id);
  return {
    updates: {
      skiAreas: replaceResortRows(tables.skiAreas, resortIds, areaRows),
      lifts: replaceResortRows(tables.lifts, resortIds, liftRows),
    },
    notices: [
      ...skipped.map(({ notice }) => notice),
      ...regionIds.flatMap((regionId) => describeNewAreas(areas, snapshot, regionId)),
    ].sort(),
  };
}
