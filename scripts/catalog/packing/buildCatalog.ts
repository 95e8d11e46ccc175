import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import type { SearchNames } from '../../../src/domain/catalog';
import type { ExchangeRates } from '../../../src/domain/money';
import type { Pass, Resort } from '../../../src/domain/resort';
import type { Surroundings } from '../../../src/domain/surroundings';
import { getAreaSize } from '../model/areaSize';
import { buildRates } from '../model/currencies';
import { estimateResortLodging, getAreaLevel } from '../model/lodgingPrices';
import { selectLodging } from '../model/lodgingSelection';
import { createTicketModel } from '../model/tickets';
import { joinResorts } from '../tables/joinResorts';
import type { Row, Tables } from '../tables/schema';
import { buildResort } from './buildResort';
import { buildSurroundings } from './buildSurroundings';

export type CatalogEntry = { resort: Resort; surroundings: Surroundings; searchNames: SearchNames };

export type BuiltCatalog = {
  /** Main resorts first, then by descending size. */
  entries: CatalogEntry[];
  passes: Pass[];
  rates: ExchangeRates;
};

function buildSearchNames(rows: Row<'searchNames'>[]): SearchNames {
  const listNames = (kind: Row<'searchNames'>['kind']): string[] =>
    sortBy(rows.filter((row) => row.kind === kind).map((row) => row.name));
  return {
    aliases: listNames('alias'),
    villages: listNames('village'),
    nearbyTowns: listNames('town'),
  };
}

function buildPass(row: Row<'passes'>, entries: CatalogEntry[]): Pass {
  const covered = entries.filter(({ resort }) =>
    resort.passAccess.some(({ passId }) => passId === row.id),
  );
  return {
    id: row.id,
    name: row.name,
    shortName: row.short_name,
    season: row.season,
    validFrom: row.valid_from,
    validTo: row.valid_to,
    resortCountByRegion: countBy(covered, ({ resort }) => resort.regionId),
  };
}

/** The result does not depend on the order of the rows in `tables`. */
export function buildCatalog(tables: Tables): BuiltCatalog {
  const resorts = orderBy(
    joinResorts(tables),
    [({ resort }) => resort.is_main, ({ area }) => getAreaSize(area), ({ resort }) => resort.id],
    ['desc', 'desc', 'asc'],
  );
  const rates = buildRates(tables.rates);
  const ticketModel = createTicketModel(resorts, rates, tables.historicalRates);

  const entries = resorts.map((rows): CatalogEntry => {
    const areaLevel = getAreaLevel(rows, ticketModel.getPriceRatio(rows), rates);
    const places = selectLodging(rows.lodging, rows, resorts);
    const surroundings = buildSurroundings(rows, places, areaLevel);
    const isSurveyed = rows.lodgingSurvey !== undefined;
    const resort = buildResort(rows, {
      ticket: ticketModel.getTicket(rows),
      lodging: estimateResortLodging(surroundings.bases, areaLevel, isSurveyed),
    });
    return { resort, surroundings, searchNames: buildSearchNames(rows.searchNames) };
  });

  const passes = sortBy(tables.passes, 'id').map((row) => buildPass(row, entries));
  return { entries, passes, rates };
}
