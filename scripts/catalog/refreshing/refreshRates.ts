import { z } from 'zod';
import type { Tables } from '../tables/schema';
import { readJson, sendRequest } from './http';
import type { RefreshOptions, RefreshResult } from './runRefresh';

const SOURCE_ID = 'exchange-api';

/** `eur` maps lower-case currency codes to units per euro. */
const responseSchema = z.object({ date: z.iso.date(), eur: z.record(z.string(), z.number()) });

/** Updates the currencies that the table already has. The source lists hundreds of others. */
export async function refreshRates(
  tables: Tables,
  { url }: RefreshOptions,
): Promise<RefreshResult> {
  const { date, eur } = await readJson(await sendRequest(url), responseSchema);

  const rates = tables.rates.map(({ currency, date: currentDate }) => {
    const perEuro = eur[currency.toLowerCase()];
    if (perEuro === undefined) throw new Error(`${url} has no rate for currency "${currency}"`);
    if (date < currentDate) {
      throw new Error(`${url} is dated ${date}, before ${currentDate} in rates.csv`);
    }
    return { currency, per_euro: perEuro, source: SOURCE_ID, date };
  });
  return { updates: { rates }, notices: [] };
}
