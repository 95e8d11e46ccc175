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
  // The remaining checks join the tables, which needs valid keys.
  if (keyProblems.length > 0) return keyProblems;

  const resorts = joinResorts(tables);
  const geographyProblems = resorts.flatMap(checkGeography);
  // Price checks need each resort's currency, which follows from its region and country.
  if (geographyProblems.length > 0) return geographyProblems;

  return [
    ...resorts.flatMap((rows) => [...checkSeason(rows)]),
    ...checkPassDates(tables),
    ...checkPrices(tables, resorts),
  ];
}
