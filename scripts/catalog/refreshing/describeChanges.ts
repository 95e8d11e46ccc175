import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
import union from 'lodash/union';
import { formatCell } from '../tables/formatTable';
import {
  type AnyRow,
  type CellValue,
  getFileName,
  TABLE_DEFINITIONS,
  TABLE_NAMES,
  type TableName,
  type Tables,
} from '../tables/schema';

type Cells = string[];

/** The first column is the resort id or the currency. */
function groupByFirstColumn(rows: AnyRow[], columns: string[]): Record<string, Cells[]> {
  const records = rows.map((row) => columns.map((column) => formatCell(row[column] as CellValue)));
  return groupBy(records, ([firstCell]) => firstCell);
}

function describeCells(columns: string[], before: Cells, after: Cells): string {
  return columns
    .map((column, index) => ({ column, from: before[index] ?? '', to: after[index] ?? '' }))
    .filter(({ from, to }) => from !== to)
    .map(({ column, from, to }) => `${column} "${from}" -> "${to}"`)
    .join(', ');
}

/** `null` if the rows are equal. */
function describeRows(columns: string[], before: Cells[] = [], after: Cells[] = []): string | null {
  const removed = differenceBy(before, after, (cells) => JSON.stringify(cells));
  const added = differenceBy(after, before, (cells) => JSON.stringify(cells));
  if (removed.length === 0 && added.length === 0) return null;
  if (removed.length === 1 && added.length === 1) {
    return describeCells(columns, removed.flat(), added.flat());
  }
  return `${added.length} added, ${removed.length} removed`;
}

function describeTable(tableName: TableName, before: AnyRow[], after: AnyRow[]): string[] {
  // Every refreshed row has a new date, which is not worth a line.
  const columns = Object.keys(TABLE_DEFINITIONS[tableName].rowSchema.shape).filter(
    (column) => column !== 'date',
  );
  const groupsBefore = groupByFirstColumn(before, columns);
  const groupsAfter = groupByFirstColumn(after, columns);
  const lines = union(Object.keys(groupsAfter), Object.keys(groupsBefore)).flatMap((key) => {
    const description = describeRows(columns, groupsBefore[key], groupsAfter[key]);
    return description === null ? [] : `  ${key}: ${description}`;
  });
  if (lines.length === 0) return [];
  return [`${getFileName(tableName)}: ${before.length} -> ${after.length} rows`, ...lines];
}

/** Returns a heading for each changed table, and a line for each changed resort or currency. */
export function describeChanges(before: Tables, after: Tables): string[] {
  return TABLE_NAMES.flatMap((name) => describeTable(name, before[name], after[name]));
}
