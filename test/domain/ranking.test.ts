import alps from '../../src/catalog/packed/resorts/alps.json';
import { createTrip } from '../../src/domain/trip';
import {
  buildPass,
  buildPassAccess,
  buildTicket,
  listRankedIds,
  rankSpecs,
  scoreResort,
  scoreResorts,
  ZERO_WEIGHTS,
} from '../support/builders';

const PRICE_ONLY = { ...ZERO_WEIGHTS, price: 5 };

describe('order', () => {
  it('ranks the cheaper resort first when both totals round to the same number', () => {
    const specs = [
      { id: 'a', ticket: buildTicket(50.1), weather: { snowfall72hCm: 30 } },
      { id: 'b', ticket: buildTicket(50) },
      { id: 'c', ticket: buildTicket(150) },
    ];
    expect(listRankedIds(specs, { weights: PRICE_ONLY })).toEqual(['b', 'a', 'c']);
  });

  it('compares prices in euros', () => {
    const specs = [
      { id: 'francs', ticket: buildTicket(40, 'CHF') },
      { id: 'dollars', ticket: buildTicket(100, 'USD') },
    ];
    expect(listRankedIds(specs, { weights: PRICE_ONLY })).toEqual(['dollars', 'francs']);
  });

  it('breaks ties by snow score and then by name', () => {
    const specs = [
      { id: 'p', name: 'Pitztal' },
      { id: 'o', name: 'Ötztal' },
      { id: 'z', weather: { snowfall72hCm: 30 } },
    ];
    expect(listRankedIds(specs, { weights: PRICE_ONLY })).toEqual(['z', 'o', 'p']);
  });

  it('sorts by name without totals when every weight is 0', () => {
    const rows = rankSpecs([{ id: 'b', weather: { snowfall72hCm: 30 } }, { id: 'a' }], {
      weights: ZERO_WEIGHTS,
    });
    expect(rows.map(({ scored, total }) => [scored.resort.id, total])).toEqual([
      ['a', null],
      ['b', null],
    ]);
  });
});

describe('the field', () => {
  const mainResorts = [{ ticket: buildTicket(50) }, { ticket: buildTicket(90) }];
  const smallHill = { isMain: false, ticket: buildTicket(10), passAccess: [buildPassAccess()] };
  const listPriceScores = (options = {}) =>
    scoreResorts([...mainResorts, smallHill], options).map(({ scores }) => scores.price);

  it('clamps a smaller hill to its scale', () => {
    expect(listPriceScores()).toEqual([100, 0, 100]);
  });

  it('includes smaller hills on request', () => {
    expect(listPriceScores({ includesSmallHills: true })).toEqual([50, 0, 100]);
  });

  it('includes a smaller hill on a held pass', () => {
    expect(listPriceScores({ heldPasses: [buildPass()] })).toEqual([50, 0, 100]);
  });

  it('leaves resorts beyond the travel limit out of the distance scale', () => {
    const specs = [47.1, 48, 70].map((lat) => ({ center: { lat, lon: 11 } }));
    const scored = scoreResorts(specs, { origin: { lat: 47, lon: 11 }, travelLimitKm: 200 });
    expect(scored.map(({ scores }) => scores.distance)).toEqual([100, 0, 0]);
  });
});

it('measures distance to the nearest of the centre and the base lifts', () => {
  const village = { lat: 47.1, lon: 11 };
  expect(
    scoreResort({ baseLifts: [{ lat: 46.9, lon: 11 }, village] }, { origin: village }).distanceKm,
  ).toBe(0);
});

it('scores lodging 0 where a surveyed area has none', () => {
  expect(scoreResorts([{}, { lodging: null }]).map(({ scores }) => scores.lodging)).toEqual([
    50, 0,
  ]);
});

describe('seasons', () => {
  const fetchDate = '2027-05-06';
  const lesSaisies = {
    ...alps.find(({ id }) => id === 'espace-diamant'),
    ticket: buildTicket(40),
    weather: { snowfall72hCm: 20 },
  };
  const hintertux = {
    ...alps.find(({ id }) => id === 'hintertux'),
    ticket: buildTicket(80),
    weather: { snowfall72hCm: 5 },
  };

  it('lists Les Saisies with 20 cm below Hintertux with 5 cm on 6 May', () => {
    expect(listRankedIds([lesSaisies, hintertux], { fetchDate })).toEqual([
      'hintertux',
      'espace-diamant',
    ]);
  });

  it('ignores the season in Now while snow and weather have no weight', () => {
    expect(listRankedIds([lesSaisies, hintertux], { fetchDate, weights: PRICE_ONLY })[0]).toBe(
      'espace-diamant',
    );
  });

  it('judges the season for the dates of a trip, whatever the weights', () => {
    const trip = createTrip({ from: '2027-05-06', to: '2027-05-07' });
    expect(listRankedIds([lesSaisies, hintertux], { trip, weights: PRICE_ONLY })[0]).toBe(
      'hintertux',
    );
  });

  it.each([
    ['closes a northern resort without dates in July', {}, '2027-07-15', false],
    ['opens a northern resort without dates in May', {}, '2027-05-15', true],
    ['opens a summer glacier without dates in July', { hasSummerSkiing: true }, '2027-07-15', true],
    [
      'closes a southern resort without dates in January',
      { regionId: 'south-america' },
      '2027-01-15',
      false,
    ],
  ])('%s', (_, resort, fetchDate, expected) => {
    expect(scoreResort(resort, { fetchDate }).isInSeason).toBe(expected);
  });
});
