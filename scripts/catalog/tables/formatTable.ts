import Papa from 'papaparse';
import { LIST_SEPARATOR } from './cells';
import { type CellValue, type RowValues, TABLE_DEFINITIONS, type TableName } from './schema';

export function formatCell(value: CellValue = null): string {
  if (value === null) return '';
  if (Array.isArray(value)) return value.map(formatCell).join(LIST_SEPARATOR);
  if (typeof value === 'object') return `${value.from}/${value.to}`;
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return String(value);
}

/** The inverse of `parseTable`. Keeps the order of `rows`. */
export function formatTable(tableName: TableName, rows: readonly RowValues<TableName>[]): string {
  const columns = Object.keys(TABLE_DEFINITIONS[tableName].rowSchema.shape);
  const records = rows.map((row: Record<string, CellValue>) =>
    columns.map((column) => formatCell(row[column])),
  );
  return `${Papa.unparse([columns, ...records], { newline: '\n' })}\n`;
}
