import { createResortRows, createTables } from './syntheticTables';

const TWO_RESORTS = createResortRows([{ id: 'testberg', price: 60 }, { id: 'other' }]);

describe('validating synthetic tables', () => {
  test.each([
    [
      'a summit below the base',
      { skiAreas: [{ summit_elev_m: 900 }] },
      'ski_areas.csv, row 2: summit_elev_m 900 is not above base_elev_m 1000',
    ],
    [
      'a correction that puts the summit below the base',
      { skiAreaCorrections: [{ summit_elev_m: 900 }] },
      'ski_area_corrections.csv, row 2: summit_elev_m 900 is not above base_elev_m 1000',
    ],
    [
      'a base lift above the summit',
      { baseLifts: [{ elev_m: 2500 }] },
      "base_lifts.csv, row 2: elev_m 2500 is above the resort's summit_elev_m 2000",
    ],
    [
      'a position outside the region',
      { skiAreas: [{ lat: 11, lon: 47 }] },
      'ski_areas.csv, row 2: position 11, 47 is outside region "alps"',
    ],
    [
      'a country outside the region',
      { skiAreas: [{ other_country_codes: 'US' }] },
      'ski_areas.csv, row 2: country "US" is outside region "alps"',
    ],
    [
      'a hotel far from its resort',
      { lodging: [{ lat: 48 }] },
      'lodging.csv, row 2: position 48, 11 is 111 km from "testberg"',
    ],
    [
      'a second ticket for a resort',
      { tickets: [{}, { price: 70 }] },
      'tickets.csv, row 3: duplicates row 2: resort_id "testberg"',
    ],
    [
      'a name used twice in a region',
      { ...TWO_RESORTS, resorts: [{}, { id: 'other', name: 'TESTBERG' }] },
      'resorts.csv, row 3: duplicates row 2: region "alps", name "TESTBERG"',
    ],
    [
      'a ticket that lost its decimal mark',
      { tickets: [{ price: 695 }] },
      'tickets.csv, row 2: price 695 EUR is outside the plausible 5 to 200 EUR',
    ],
    [
      'a currency without a rate',
      { tickets: [{ currency: 'CHF' }] },
      'tickets.csv, row 2: currency "CHF" has no row in rates.csv',
    ],
    [
      'a country whose currency has no rate',
      { skiAreas: [{ country_code: 'CH' }], lodgingPriceLevels: [{ country_code: 'CH' }] },
      'ski_areas.csv, row 2: currency "CHF" of country "CH" has no row in rates.csv',
    ],
    [
      'a country without a lodging price level',
      { lodgingPriceLevels: [] },
      'ski_areas.csv, row 2: country "AT" has no row in lodging_price_levels.csv',
    ],
    [
      'a region without any ticket price',
      { tickets: [] },
      'resorts.csv, row 2: region "alps" has no row in tickets.csv',
    ],
    [
      'a link that is not http(s)',
      { media: [{ url: 'rtsp://example.com/camera' }] },
      'media.csv, row 2: url "rtsp://example.com/camera" is not an http(s) link',
    ],
    [
      'an unknown resort',
      { media: [{ resort_id: 'missing' }] },
      'media.csv, row 2: resort_id "missing" has no row in resorts.csv',
    ],
    [
      'an unknown pass',
      { passResorts: [{ pass_id: 'missing' }] },
      'pass_resorts.csv, row 2: pass_id "missing" has no row in passes.csv',
    ],
    [
      'an unknown source',
      { tickets: [{ source: 'missing' }] },
      'tickets.csv, row 2: source "missing" has no row in sources.csv',
    ],
    [
      'a resort without a base lift',
      { baseLifts: [] },
      'resorts.csv, row 2: id "testberg" has no row in base_lifts.csv',
    ],
    [
      'a season with its ends swapped',
      { seasons: [{ usual_opening_month: 4, usual_closing_month: 12 }] },
      'seasons.csv, row 2: the season 04-11 to 12-10 excludes midwinter (02-01)',
    ],
    [
      'blackouts of an earlier season',
      { passResorts: [{ blackouts: '2025-12-26/2025-12-30' }] },
      'pass_resorts.csv, row 2: blackout 2025-12-26/2025-12-30 is before season 2026-27',
    ],
  ])('names the file, row and cause of %s', (_description, overrides, expectedMessage) => {
    expect(() => createTables(overrides)).toThrow(new Error(expectedMessage));
  });

  test('reports the problems of several tables at once', () => {
    const overrides = { media: [{ kind: 'photo' }], tickets: [{ price: 'free' }] };
    expect(() => createTables(overrides)).toThrow(/^media\.csv, row 2: .*\ntickets\.csv, row 2: /);
  });
});
