import { buildEntry, createResortRows } from './syntheticTables';

function createPeers(prices, area) {
  return prices.map((price) => ({ id: `peer-${price}`, price, area }));
}

const SMALL_PEERS = createPeers([20, 22, 24, 26, 28], { piste_km: 5 });
const LARGE_PEERS = createPeers([70, 72, 74, 76, 78], { piste_km: 200 });

describe('the ticket of a synthetic resort', () => {
  test('is its observed price', () => {
    const { resort } = buildEntry({ tickets: [{ price: 69.5, date: '2025-10' }] });
    expect(resort.ticket).toEqual({
      price: { amount: 69.5, currency: 'EUR' },
      observedMonth: '2025-10',
    });
  });

  test('is the median of resorts of like size where unknown', () => {
    const rows = createResortRows([
      { id: 'testberg', area: { piste_km: 150 } },
      ...SMALL_PEERS,
      ...LARGE_PEERS,
    ]);
    expect(buildEntry(rows).resort.ticket).toEqual({
      price: { amount: 74, currency: 'EUR' },
      observedMonth: null,
    });
  });

  test('is the median of all sizes where the size is unknown too', () => {
    const rows = createResortRows([
      { id: 'testberg', area: { piste_km: '' } },
      ...SMALL_PEERS,
      ...LARGE_PEERS,
    ]);
    expect(buildEntry(rows).resort.ticket.price.amount).toBe(49);
  });

  test.each([
    ['its country where that has three prices', [30, 32, 34], 32],
    ['its region where the country has fewer', [30], 74],
  ])('is modelled on %s', (_description, countryPrices, expectedAmount) => {
    const rows = createResortRows([
      { id: 'testberg', area: { country_code: 'SI', piste_km: 200 } },
      ...createPeers(countryPrices, { country_code: 'SI', piste_km: 5 }),
      ...LARGE_PEERS,
    ]);
    const { resort } = buildEntry({ ...rows, lodgingPriceLevels: [{}, { country_code: 'SI' }] });
    expect(resort.ticket.price.amount).toBe(expectedAmount);
  });

  test('keeps the euro value that it had at the historical rate', () => {
    const { resort } = buildEntry({
      tickets: [{ price: 60_000, currency: 'ARS', date: '2024-09' }],
      historicalRates: [{ currency: 'ARS', per_euro: 1000, date: '2024-09' }],
      rates: [{}, { currency: 'ARS', per_euro: 1500 }],
    });
    expect(resort.ticket.price).toEqual({ amount: 90_000, currency: 'ARS' });
  });
});
