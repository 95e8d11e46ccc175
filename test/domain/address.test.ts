import fc from 'fast-check';
import {
  buildRankingPath,
  MAX_ADDRESS_LENGTH,
  parseAddress,
  parseResortIds,
} from '../../src/domain/address';
import { createTrip } from '../../src/domain/trip';
import { en } from '../../src/i18n/messages/en';
import { SATURDAY, SUNDAY, TODAY } from '../support/builders';

it('reads back a shared ranking', () => {
  const weights = { snow: 5, weather: 4, price: 3, lodging: 2, distance: 0 };
  const trip = createTrip({ from: SATURDAY, to: SUNDAY });
  expect(parseAddress(buildRankingPath('china', weights, trip), TODAY)).toEqual({
    overrides: { regionId: 'china', weights, trip },
    problem: null,
  });
});

it('ignores letter case and stray spaces in the region', () => {
  expect(parseAddress('wheretoski://?region=North-America%20', TODAY).overrides).toEqual({
    regionId: 'north-america',
  });
});

it('reads a lone first date as one day', () => {
  expect(parseAddress(`/?from=${SATURDAY}`, TODAY).overrides.trip).toMatchObject({ to: SATURDAY });
});

it.each([
  ['from=2027-01-10&to=2027-01-09', 'reversedDates'],
  ['from=2027-02-30&to=2027-03-01', 'invalidDates'],
  ['to=2027-01-09', 'invalidDates'],
  ['from=2027-01-09&to=9999-12-31', 'tripTooLong'],
  ['from=2026-01-09&to=2026-01-10', 'pastDates'],
  ['from=9999-12-30&to=9999-12-31', 'tooFarAhead'],
])('refuses %s as %s and shows Now', (query, problem) => {
  expect(parseAddress(`/?region=alps&${query}`, TODAY)).toEqual({
    overrides: { regionId: 'alps', trip: null },
    problem,
  });
});

it.each([
  ['unknownRegion', '/?region=mars'],
  ['invalidWeights', '/?weights=96'],
  ['addressTooLong', `/?region=alps&${'x'.repeat(MAX_ADDRESS_LENGTH)}`],
])('reports %s', (problem, url) => {
  expect(parseAddress(url, TODAY)).toEqual({ overrides: {}, problem });
});

it('reads a list of resorts as people type it', () => {
  expect(parseResortIds(' Solden,,st-anton ,solden')).toEqual(['solden', 'st-anton']);
});

it('yields overrides or a problem that has a message for any JSON', () => {
  const parameter = fc.tuple(fc.constantFrom('region', 'from', 'to', 'weights'), fc.json());
  const property = fc.property(fc.array(parameter), (parameters) => {
    const url = `/?${parameters.map((pair) => pair.join('=')).join('&')}`;
    expect([null, ...Object.keys(en.address)]).toContain(parseAddress(url, TODAY).problem);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
