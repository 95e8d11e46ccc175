import snakeCase from 'lodash/snakeCase';
import type { z } from 'zod';
import type { DateRange } from '../../../src/domain/dates';
import * as cell from './cells';
import * as lodgingTables from './lodgingTables';
import * as passTables from './passTables';
import * as priceTables from './priceTables';
import * as resortTables from './resortTables';
import * as skiAreaTables from './skiAreaTables';
import { defineTable } from './tableDefinition';

const sources = defineTable(
  {
    id: cell.slug,
    credit: cell.text,
    license: cell.text,
    /** The owner must review the license before a store release. */
    needs_review: cell.flag,
    obtained_from: cell.optional(cell.text),
  },
  ['id'],
);

export const TABLE_DEFINITIONS = {
  sources,
  ...resortTables,
  ...skiAreaTables,
  ...priceTables,
  ...passTables,
  ...lodgingTables,
};

export type TableName = keyof typeof TABLE_DEFINITIONS;
export const TABLE_NAMES = Object.keys(TABLE_DEFINITIONS) as TableName[];

export type RowValues<Name extends TableName> = z.output<
  (typeof TABLE_DEFINITIONS)[Name]['rowSchema']
>;

/** `rowNumber` is as a spreadsheet shows it: the header is row 1 and empty rows count. */
export type RowLocation = { fileName: string; rowNumber: number };
export type Row<Name extends TableName> = RowValues<Name> & { location: RowLocation };
export type Tables = { [Name in TableName]: Row<Name>[] };

export type CellValue = string | number | boolean | null | DateRange | CellValue[];

/** A row of any table, for code that addresses columns by name. */
export type AnyRow = Record<string, unknown> & { location: RowLocation };

export function getFileName(tableName: TableName): string {
  return `${snakeCase(tableName)}.csv`;
}
