import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import { convertMoney, type ExchangeRates } from '../../../src/domain/money';
import { REGION_EXTENTS } from '../regionExtents';
import type { ResortRows } from '../tables/joinResorts';
import type { Row } from '../tables/schema';

/** Requires the resort to have passed `checkGeography`. */
export function getLocalCurrency({ resort, area }: Pick<ResortRows, 'resort' | 'area'>): string {
  const currency = REGION_EXTENTS[resort.region].currencyByCountry[area.country_code];
  if (!currency) throw new Error(`No currency for country_code "${area.country_code}"`);
  return currency;
}

/** The table is dated by its oldest row. */
export function buildRates(rows: Row<'rates'>[]): ExchangeRates {
  const entries = sortBy(rows, 'currency').map((row) => [row.currency, row.per_euro] as const);
  return {
    date: min(rows.map((row) => row.date)) ?? '',
    perEuro: { EUR: 1, ...Object.fromEntries(entries) },
  };
}

export function convertRowToEuros(
  { price, currency }: { price: number; currency: string },
  rates: ExchangeRates,
): number {
  return convertMoney({ amount: price, currency }, 'EUR', rates).amount;
}
