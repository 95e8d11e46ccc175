import * as cell from './cells';
import { defineTable } from './tableDefinition';

/** One adult for one day, as observed in the month of `date`. */
export const tickets = defineTable(
  {
    resort_id: cell.slug,
    price: cell.price,
    currency: cell.currencyCode,
    source: cell.slug,
    date: cell.month,
  },
  ['resort_id'],
);

const RATE_COLUMNS = {
  currency: cell.currencyCode,
  per_euro: cell.decimal.refine((rate) => rate > 0, 'must be above 0'),
  source: cell.slug,
};

export const rates = defineTable({ ...RATE_COLUMNS, date: cell.fullDate }, ['currency']);

/** Rates of high-inflation currencies in the months in which tickets were observed. */
export const historicalRates = defineTable({ ...RATE_COLUMNS, date: cell.month }, [
  'currency',
  'date',
]);
