import { formatCell } from '../tables/formatTable';
import { createProblem, type Problem } from '../tables/problems';
import {
  type AnyRow,
  type CellValue,
  TABLE_DEFINITIONS,
  TABLE_NAMES,
  type Tables,
} from '../tables/schema';

function* checkUniqueKey(rows: AnyRow[], columns: string[]): Iterable<Problem> {
  const rowNumberByKey = new Map<string, number>();
  for (const row of rows) {
    const values = columns.map((column) => formatCell(row[column] as CellValue));
    if (values.includes('')) continue;

    const key = values.join('\n').toLowerCase();
    const firstRowNumber = rowNumberByKey.get(key);
    if (firstRowNumber === undefined) {
      rowNumberByKey.set(key, row.location.rowNumber);
    } else {
      const cells = columns.map((column, index) => `${column} "${values[index] ?? ''}"`).join(', ');
      yield createProblem(row, `duplicates row ${firstRowNumber}: ${cells}`);
    }
  }
}

export function* checkDuplicates(tables: Tables): Iterable<Problem> {
  for (const tableName of TABLE_NAMES) {
    for (const columns of TABLE_DEFINITIONS[tableName].uniqueKeys) {
      yield* checkUniqueKey(tables[tableName], columns);
    }
  }
}
