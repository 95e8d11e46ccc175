import countryToCurrency from 'country-to-currency';
import type { ExchangeRates } from './money';

const CURRENCY_BY_COUNTRY: Readonly<Record<string, string>> = countryToCurrency;

/** `setting` is a currency code or `auto`. A currency without a rate resolves to EUR. */
export function resolveCurrency(
  setting: string,
  regionCode: string | null,
  rates: ExchangeRates,
): string {
  const currency = setting === 'auto' ? CURRENCY_BY_COUNTRY[regionCode ?? ''] : setting;
  return currency !== undefined && Object.hasOwn(rates.perEuro, currency) ? currency : 'EUR';
}
