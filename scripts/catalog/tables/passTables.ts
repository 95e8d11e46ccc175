import { z } from 'zod';
import { PASS_CONDITIONS } from '../../../src/domain/resort';
import * as cell from './cells';
import { defineTable, PROVENANCE_COLUMNS } from './tableDefinition';

const season = cell.text.regex(/^\d{4}(-\d{2})?$/, 'must be a season such as 2026-27 or 2027');

const dateRange = cell.text
  .transform((value) => value.split('/'))
  .pipe(z.tuple([z.iso.date(), z.iso.date()]))
  .transform(([from, to]) => ({ from, to }))
  .refine(({ from, to }) => from <= to, 'has a range that ends before it starts');

export const passes = defineTable(
  {
    id: cell.slug,
    name: cell.text,
    short_name: cell.text,
    season,
    valid_from: cell.optional(cell.fullDate),
    valid_to: cell.optional(cell.fullDate),
    ...PROVENANCE_COLUMNS,
  },
  ['id'],
  ['short_name'],
);

export const passResorts = defineTable(
  {
    pass_id: cell.slug,
    resort_id: cell.slug,
    days: z.union(
      [cell.oneOf(['unlimited', 'unknown']), cell.bounded(cell.integer, 1, 365)],
      'must be unlimited, unknown or a whole number from 1 to 365',
    ),
    blackouts: z.union(
      [cell.oneOf(['none', 'undated', 'unknown']), cell.text.pipe(cell.listOf(dateRange))],
      'must be none, undated, unknown or ranges such as 2026-12-26/2026-12-30|2027-01-16/2027-01-17',
    ),
    conditions: cell.listOf(cell.oneOf(PASS_CONDITIONS)),
    season,
    ...PROVENANCE_COLUMNS,
  },
  ['pass_id', 'resort_id'],
);
