import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import mapValues from 'lodash/mapValues';
import { formatTable } from './tables/formatTable';
import { parseTable } from './tables/parseTable';
import { InvalidTablesError } from './tables/problems';
import {
  getFileName,
  type RowValues,
  TABLE_NAMES,
  type TableName,
  type Tables,
} from './tables/schema';
import { validateTables } from './validation/validateTables';

export const DEFAULT_DATA_DIRECTORY = 'data';

export type TableUpdates = { [Name in TableName]?: readonly RowValues<Name>[] };

function getTablePath(directory: string, tableName: TableName): string {
  return path.join(directory, getFileName(tableName));
}

/** @throws InvalidTablesError */
export function parseTables(getCsv: (tableName: TableName) => string): Tables {
  const parsed = Object.fromEntries(
    TABLE_NAMES.map((name) => [name, parseTable(name, getCsv(name))]),
  );
  const rowProblems = Object.values(parsed).flatMap(({ problems }) => problems);
  // Checks across rows would report every reference to a rejected row as a further problem.
  if (rowProblems.length > 0) throw new InvalidTablesError(rowProblems);

  const tables = mapValues(parsed, ({ rows }) => rows) as Tables;
  const problems = validateTables(tables);
  if (problems.length > 0) throw new InvalidTablesError(problems);
  return tables;
}

/**
 * Reads and validates every table in `directory`.
 * @throws InvalidTablesError
 */
export function readTables(directory: string): Tables {
  return parseTables((name) => readFileSync(getTablePath(directory, name), 'utf8'));
}

function formatUpdates(directory: string, updates: TableUpdates): Map<string, string> {
  const csvByPath = new Map<string, string>();
  for (const name of TABLE_NAMES) {
    const rows = updates[name];
    if (rows) csvByPath.set(getTablePath(directory, name), formatTable(name, rows));
  }
  return csvByPath;
}

/**
 * Returns all tables as `writeTables` would leave them, and writes nothing.
 * @throws InvalidTablesError
 */
export function previewTables(directory: string, updates: TableUpdates): Tables {
  const csvByPath = formatUpdates(directory, updates);
  return parseTables((name) => {
    const filePath = getTablePath(directory, name);
    return csvByPath.get(filePath) ?? readFileSync(filePath, 'utf8');
  });
}

/**
 * Replaces the tables named in `updates`.
 * @throws InvalidTablesError before any file is written, if the result would not be valid.
 */
export function writeTables(directory: string, updates: TableUpdates): void {
  previewTables(directory, updates);

  const csvByPath = formatUpdates(directory, updates);
  // Renaming is atomic, so a full disk or an interruption cannot truncate a table.
  for (const [filePath, csv] of csvByPath) writeFileSync(`${filePath}.tmp`, csv);
  for (const filePath of csvByPath.keys()) renameSync(`${filePath}.tmp`, filePath);
}
