import type { ExchangeRates } from '../../../src/domain/money';
import { buildRates, convertRowToEuros, getLocalCurrency } from '../model/currencies';
import type { ResortRows } from '../tables/joinResorts';
import { createProblem, type Problem } from '../tables/problems';
import type { Row, Tables } from '../tables/schema';

type PriceRange = { minEur: number; maxEur: number };

const TICKET_RANGE: PriceRange = { minEur: 5, maxEur: 200 };
/** Window prices at the largest US resorts are near 300 EUR. */
const NORTH_AMERICAN_TICKET_RANGE: PriceRange = { minEur: 5, maxEur: 450 };
const LODGING_LEVEL_RANGE: PriceRange = { minEur: 20, maxEur: 1500 };

function* checkRates({ rates }: Tables): Iterable<Problem> {
  for (const rate of rates) {
    if (rate.currency === 'EUR' && rate.per_euro !== 1) {
      yield createProblem(rate, `per_euro ${rate.per_euro} must be 1 for EUR`);
    }
  }
}

function* checkRange(
  row: Row<'tickets'> | Row<'lodgingPriceLevels'>,
  { minEur, maxEur }: PriceRange,
  rates: ExchangeRates,
): Iterable<Problem> {
  const priceEur = convertRowToEuros(row, rates);
  if (priceEur < minEur || priceEur > maxEur) {
    const range = `${minEur} to ${maxEur} EUR`;
    yield createProblem(
      row,
      `price ${row.price} ${row.currency} is outside the plausible ${range}`,
    );
  }
}

/** Checks that the ticket and lodging models have their inputs for every resort. */
function* checkModelInputs(resorts: ResortRows[], rates: ExchangeRates): Iterable<Problem> {
  const pricedRegions = new Set(
    resorts.filter(({ ticket }) => ticket).map(({ resort }) => resort.region),
  );
  for (const { resort, area, lodgingPriceLevel } of resorts) {
    const country = `country "${area.country_code}"`;
    const currency = getLocalCurrency({ resort, area });
    if (!(currency in rates.perEuro)) {
      yield createProblem(area, `currency "${currency}" of ${country} has no row in rates.csv`);
    }
    if (!lodgingPriceLevel) {
      yield createProblem(area, `${country} has no row in lodging_price_levels.csv`);
    }
    if (!pricedRegions.has(resort.region)) {
      yield createProblem(resort, `region "${resort.region}" has no row in tickets.csv`);
    }
  }
}

export function* checkPrices(tables: Tables, resorts: ResortRows[]): Iterable<Problem> {
  const rates = buildRates(tables.rates);
  yield* checkRates(tables);
  yield* checkModelInputs(resorts, rates);

  for (const { resort, ticket } of resorts) {
    const range = resort.region === 'north-america' ? NORTH_AMERICAN_TICKET_RANGE : TICKET_RANGE;
    if (ticket) yield* checkRange(ticket, range, rates);
  }
  for (const level of tables.lodgingPriceLevels) {
    if ((level.country_code === null) === (level.resort_id === null)) {
      yield createProblem(level, 'exactly one of country_code and resort_id must be set');
    }
    yield* checkRange(level, LODGING_LEVEL_RANGE, rates);
  }
}
