import difference from 'lodash/difference';
import zipObject from 'lodash/zipObject';
import Papa from 'papaparse';
import type * as z from 'zod';
import type { Problem } from './problems';
import { type AnyRow, getFileName, TABLE_DEFINITIONS, type TableName } from './schema';

export type ParsedTable = { rows: AnyRow[]; problems: Problem[] };

export function normalizeCell(cell: string): string {
  return cell.normalize('NFC').replace(/\s+/g, ' ').trim();
}

function checkHeader(header: string[], columns: string[]): string[] {
  const missing = difference(columns, header);
  if (missing.length > 0) return [`the header lacks these columns: ${missing.join(', ')}`];
  return columns
    .filter((column) => header.indexOf(column) !== header.lastIndexOf(column))
    .map((column) => `duplicate column "${column}"`);
}

/** An unquoted delimiter or a lost cell would shift values into the wrong columns. */
function fitsHeader(cells: string[], header: string[]): boolean {
  return (
    header.every((name, index) => name === '' || index < cells.length) &&
    cells.every((cell, index) => cell === '' || Boolean(header[index]))
  );
}

/** Parses and validates each row on its own. `rows` holds the valid ones, without extra columns. */
export function parseCsv(fileName: string, rowSchema: z.ZodObject, csv: string): ParsedTable {
  const { data, errors } = Papa.parse<string[]>(csv.replace(/\r\n?/g, '\n'), {
    // The header's delimiter. Papa's own guess is misled by decimal commas next to empty rows.
    delimiter: /[,;\t]/.exec(csv)?.[0] ?? ',',
    transform: normalizeCell,
  });
  const [headerCells = [], ...records] = data;
  const header = headerCells.map((name) => name.toLowerCase().replaceAll(' ', '_'));

  const problems: Problem[] = [
    ...errors.map(({ row = 0, message }) => ({ fileName, rowNumber: row + 1, cause: message })),
    ...checkHeader(header, Object.keys(rowSchema.shape)).map((cause) => ({
      fileName,
      rowNumber: 1,
      cause,
    })),
  ];
  if (problems.length > 0) return { rows: [], problems };

  const rows: AnyRow[] = [];
  for (const [index, cells] of records.entries()) {
    if (cells.every((cell) => cell === '')) continue;
    const location = { fileName, rowNumber: index + 2 };
    if (!fitsHeader(cells, header)) {
      const cause = `has ${cells.length} cells, which do not match the header's columns`;
      problems.push({ ...location, cause });
      continue;
    }
    const record = zipObject(header, cells);
    const result = rowSchema.safeParse(record);
    if (result.success) rows.push({ ...result.data, location });
    for (const { path, message } of result.error?.issues ?? []) {
      const column = String(path[0]);
      problems.push({ ...location, cause: `${column} "${record[column] ?? ''}" ${message}` });
    }
  }
  return { rows, problems };
}

export function parseTable(tableName: TableName, csv: string): ParsedTable {
  return parseCsv(getFileName(tableName), TABLE_DEFINITIONS[tableName].rowSchema, csv);
}
