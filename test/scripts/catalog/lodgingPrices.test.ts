import { buildEntry, createResortRows, offsetNorth } from './syntheticTables';

/** Hotels at 100 m, 200 m and so on from the first lift. */
function createHotels(starCounts) {
  return starCounts.map((stars, index) => ({ stars, ...offsetNorth(100 * (index + 1)) }));
}

const FOURFOLD_TICKET = createResortRows([
  { id: 'testberg', price: 160 },
  { id: 'median', price: 40 },
  { id: 'cheap', price: 30 },
]);

describe('the nightly price of a synthetic place at a level of 200 EUR', () => {
  test.each([
    [{ stars: 3 }, 200],
    [{ stars: '' }, 200],
    [{ stars: 5 }, 390],
    [{ type: 'hostel' }, 90],
  ])('with %j is %d EUR', (row, expectedAmount) => {
    const [place] = buildEntry({ lodging: [row] }).surroundings.bases[0].lodgings;
    expect(place.nightly).toEqual({ amount: expectedAmount, currency: 'EUR' });
  });
});

describe('the lodging estimate of a synthetic resort', () => {
  test('is the median of the five places nearest the first lift', () => {
    const { resort } = buildEntry({ lodging: createHotels([5, 4, 4, 3, 1, 1, 1]) });
    expect(resort.lodging).toEqual({ nightly: { amount: 280, currency: 'EUR' }, basis: 'nearest' });
  });

  test("is the area's price where an unsurveyed resort has fewer than five places", () => {
    const { resort } = buildEntry({ lodging: createHotels([5, 5]) });
    expect(resort.lodging).toEqual({ nightly: { amount: 200, currency: 'EUR' }, basis: 'area' });
  });

  test('uses the few places of a surveyed resort', () => {
    const { resort } = buildEntry({ lodging: createHotels([5, 5]), lodgingSurveys: [{}] });
    expect(resort.lodging).toEqual({ nightly: { amount: 390, currency: 'EUR' }, basis: 'nearest' });
  });

  test('is null where a survey found no place', () => {
    expect(buildEntry({ lodgingSurveys: [{}] }).resort.lodging).toBeNull();
  });

  test("doubles where the ticket costs four times the country's median", () => {
    expect(buildEntry(FOURFOLD_TICKET).resort.lodging.nightly.amount).toBe(400);
  });

  test('is not scaled by the ticket where the resort has its own level', () => {
    const lodgingPriceLevels = [{}, { country_code: '', resort_id: 'testberg', price: 150 }];
    expect(
      buildEntry({ ...FOURFOLD_TICKET, lodgingPriceLevels }).resort.lodging.nightly.amount,
    ).toBe(150);
  });

  test('applies the adjustment of an overstated level', () => {
    const { resort } = buildEntry({ lodgingPriceLevels: [{ adjustment: 0.5 }] });
    expect(resort.lodging.nightly.amount).toBe(100);
  });
});
