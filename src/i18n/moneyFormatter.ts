import memoize from 'lodash/memoize';
import { convertMoney, type ExchangeRates, type Money } from '../domain/money';

export type MoneyFormatter = {
  formatMoney: (money: Money) => string;
  /** Marked with ≈, and rounded so that it does not read as a quote. */
  formatEstimate: (money: Money) => string;
  /** An estimate of `money` in the user's currency, or `null` if it is already in that currency. */
  formatConversion: (money: Money) => string | null;
};

function roundEstimate(amount: number): number {
  return Number(amount.toPrecision(amount < 1000 ? 2 : 3));
}

export function createMoneyFormatter(
  locale: string,
  userCurrency: string,
  rates: ExchangeRates,
): MoneyFormatter {
  const getFormat = memoize(
    (currency: string) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      }),
  );

  function formatEstimate({ amount, currency }: Money): string {
    return `≈\u00a0${getFormat(currency).format(roundEstimate(amount))}`;
  }

  return {
    formatMoney: ({ amount, currency }) => getFormat(currency).format(amount),
    formatEstimate,
    formatConversion: (money) =>
      money.currency === userCurrency
        ? null
        : formatEstimate(convertMoney(money, userCurrency, rates)),
  };
}
