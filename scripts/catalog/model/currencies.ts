import countryToCurrency from 'country-to-currency';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import { convertMoney, type ExchangeRates } from '../../../src/domain/money';
import type { Row } from '../tables/schema';

const CURRENCY_BY_COUNTRY: Partial<Record<string, string>> = countryToCurrency;

/** ISO 4217's code for "no currency". */
const NO_CURRENCY = 'XXX';

export function getLocalCurrency(countryCode: string): string {
  return CURRENCY_BY_COUNTRY[countryCode] ?? NO_CURRENCY;
}

/** The table is dated by its oldest row. */
export function buildRates(rows: Row<'rates'>[]): ExchangeRates {
  const entries = sortBy(rows, 'currency').map((row) => [row.currency, row.per_euro]);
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
