import { joinResorts } from '../tables/joinResorts';
import type { Problem } from '../tables/problems';
import type { Tables } from '../tables/schema';
import { checkDuplicates } from './checkDuplicates';
import { checkGeography } from './checkGeography';
import { checkPrices } from './checkPrices';
import { checkReferences } from './checkReferences';
import { checkPassDates, checkSeason } from './checkSeasons';

/** The checks that span cells, rows or tables. */
export function validateTables(tables: Tables): Problem[] {
  const keyProblems = [...checkDuplicates(tables), ...checkReferences(tables)];
  // The remaining checks join the tables, which needs sound keys.
  if (keyProblems.length > 0) return keyProblems;

  const resorts = joinResorts(tables);
  return [
    ...resorts.flatMap((rows) => [...checkGeography(rows), ...checkSeason(rows)]),
    ...checkPassDates(tables),
    ...checkPrices(tables, resorts),
  ];
}
