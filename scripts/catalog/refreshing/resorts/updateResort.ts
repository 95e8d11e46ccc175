import { Status } from 'openskidata-format';
import type { IsoDate } from '../../../../src/domain/dates';
import type { Row, RowValues, Tables } from '../../tables/schema';
import { buildAreaRow, buildLiftRows } from './buildRows';
import type { AreasByRow } from './matchAreas';
import { type Lift, listLiftsInAreas } from './operatingLifts';

export type Snapshot = { areasByRow: AreasByRow; lifts: Lift[]; date: IsoDate };

type ResortUpdate =
  | { kind: 'updated'; areaRow: RowValues<'skiAreas'>; liftRows: RowValues<'lifts'>[] }
  | { kind: 'skipped'; notice: string };

/** An area with less than this share of its current lift count or piste km counts as partial. */
const MIN_RETAINED_SHARE = 0.5;

function skipResort(notice: string): ResortUpdate {
  return { kind: 'skipped', notice };
}

export function updateResort(
  currentRow: Row<'skiAreas'>,
  excludedAreas: Tables['excludedAreas'],
  { areasByRow, lifts, date }: Snapshot,
): ResortUpdate {
  const resortId = currentRow.resort_id;
  const matches = areasByRow.get(currentRow) ?? [];
  const [area] = matches;
  if (!area) return skipResort(`Vanished: ${resortId}`);
  if (matches.length > 1)
    return skipResort(`Ambiguous: ${resortId} matches ${matches.length} areas`);

  const isShared = [...areasByRow].some(
    ([row, areas]) => row !== currentRow && areas.includes(area),
  );
  if (isShared) return skipResort(`Merged: ${resortId} shares the area "${area.name ?? ''}"`);
  if (area.status && area.status !== Status.Operating) {
    return skipResort(`Closed: ${resortId} has status "${area.status}"`);
  }

  const sectors = excludedAreas
    .filter((row) => row.resort_id === resortId)
    .flatMap((row) => areasByRow.get(row) ?? []);
  const resortLifts = listLiftsInAreas(lifts, [area, ...sectors]);
  const areaRow = buildAreaRow(currentRow, area, resortLifts, date);
  if (!areaRow) return skipResort(`Partial: ${resortId} has no lifts or no elevations`);

  for (const column of ['lift_count', 'piste_km'] as const) {
    const before = currentRow[column] ?? 0;
    const after = areaRow[column] ?? 0;
    if (after < before * MIN_RETAINED_SHARE) {
      return skipResort(`Partial: ${resortId} would go from ${column} ${before} to ${after}`);
    }
  }
  return { kind: 'updated', areaRow, liftRows: buildLiftRows(resortId, resortLifts, date) };
}
