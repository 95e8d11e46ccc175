import { createProblem, type Problem } from '../tables/problems';
import {
  type AnyRow,
  getFileName,
  TABLE_NAMES,
  type TableName,
  type Tables,
} from '../tables/schema';

type Reference = {
  /** Defaults to every table that has `column`. */
  tableNames?: TableName[];
  column: string;
  targetTable: TableName;
  targetColumn: string;
};

const REFERENCES: Reference[] = [
  { column: 'resort_id', targetTable: 'resorts', targetColumn: 'id' },
  { column: 'pass_id', targetTable: 'passes', targetColumn: 'id' },
  { column: 'source', targetTable: 'sources', targetColumn: 'id' },
  { column: 'currency', targetTable: 'rates', targetColumn: 'currency' },
  { tableNames: ['resorts'], column: 'id', targetTable: 'skiAreas', targetColumn: 'resort_id' },
  { tableNames: ['resorts'], column: 'id', targetTable: 'baseLifts', targetColumn: 'resort_id' },
];

export function* checkReferences(tables: Tables): Iterable<Problem> {
  const getRows = (tableName: TableName): AnyRow[] => tables[tableName];

  for (const { tableNames = TABLE_NAMES, column, targetTable, targetColumn } of REFERENCES) {
    const targets = new Set(getRows(targetTable).map((row) => row[targetColumn]));
    for (const row of tableNames.flatMap(getRows)) {
      const value = row[column];
      if (typeof value === 'string' && !targets.has(value)) {
        yield createProblem(row, `${column} "${value}" has no row in ${getFileName(targetTable)}`);
      }
    }
  }
}
