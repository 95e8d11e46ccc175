/** `currency` is an ISO 4217 code. */
export type Money = { amount: number; currency: string };

export type ExchangeRates = {
  date: string;
  /** Units of each currency per 1 EUR. */
  perEuro: Readonly<Record<string, number>>;
};

function getRate(currency: string, rates: ExchangeRates): number {
  const rate = rates.perEuro[currency];
  if (rate === undefined) throw new Error(`No exchange rate for currency "${currency}"`);
  return rate;
}

/** The result is not rounded. */
export function convertMoney(money: Money, currency: string, rates: ExchangeRates): Money {
  if (money.currency === currency) return money;
  const euros = money.amount / getRate(money.currency, rates);
  return { amount: euros * getRate(currency, rates), currency };
}
