import range from 'lodash/range';
import { buildEntry, createResortRows, offsetNorth } from './syntheticTables';

const ROCKIES = { lat: 40, lon: -106 };
const IN_NORTH_AMERICA = {
  resorts: [{ region: 'north-america' }],
  skiAreas: [{ country_code: 'US', ...ROCKIES, summit_lat: 40, summit_lon: -106 }],
  baseLifts: [ROCKIES],
  rates: [{}, { currency: 'USD' }],
  lodgingPriceLevels: [{ country_code: 'US' }],
};

/** Each place is named after its distance north of `origin`. */
function createPlaces(distancesM, origin?) {
  return distancesM.map((distanceM) => ({
    name: `${distanceM} m`,
    ...offsetNorth(distanceM, origin),
  }));
}

function listNamesByBase(overrides) {
  return buildEntry(overrides).surroundings.bases.map(({ lodgings }) =>
    lodgings.map(({ name }) => name),
  );
}

describe('the places of a synthetic resort', () => {
  test('belong to the nearest base, in ascending order of distance', () => {
    const baseLifts = [{}, { rank: 2, ...offsetNorth(4000) }];
    expect(listNamesByBase({ baseLifts, lodging: createPlaces([900, 3000, 100, 3900]) })).toEqual([
      ['100 m', '900 m'],
      ['3900 m', '3000 m'],
    ]);
  });

  test('are limited to the nearest 36 of a base', () => {
    const [names] = listNamesByBase({ lodging: createPlaces(range(50, 2500, 50)) });
    expect(names.at(-1)).toBe('1800 m');
  });

  test('end at 5 km in the Alps', () => {
    expect(listNamesByBase({ lodging: createPlaces([4900, 5100]) })).toEqual([['4900 m']]);
  });

  test('reach 30 km elsewhere when fewer than five are within 5 km', () => {
    const lodging = createPlaces([100, 29_000, 31_000], ROCKIES);
    expect(listNamesByBase({ ...IN_NORTH_AMERICA, lodging })).toEqual([['100 m', '29000 m']]);
  });

  test('end at 5 km elsewhere when five are within it', () => {
    const lodging = createPlaces([100, 200, 300, 400, 500, 6000], ROCKIES);
    const [names] = listNamesByBase({ ...IN_NORTH_AMERICA, lodging });
    expect(names.at(-1)).toBe('500 m');
  });

  test('omit a place beyond a walk that is much nearer another Alpine resort', () => {
    const rows = createResortRows([
      { id: 'testberg', price: 60 },
      { id: 'neighbor', baseLift: offsetNorth(3500) },
    ]);
    expect(listNamesByBase({ ...rows, lodging: createPlaces([2900, 3400]) })).toEqual([['2900 m']]);
  });

  test('omit a place inside an exclusion', () => {
    const lodgingExclusions = [{ ...offsetNorth(2000), radius_m: 500 }];
    expect(listNamesByBase({ lodgingExclusions, lodging: createPlaces([1400, 1600]) })).toEqual([
      ['1400 m'],
    ]);
  });
});
