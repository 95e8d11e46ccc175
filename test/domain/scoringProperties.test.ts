import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import { addDays } from '../../src/domain/dates';
import { FACTORS } from '../../src/domain/weights';
import {
  buildPass,
  buildPassAccess,
  buildTicket,
  listRankedIds,
  rankSpecs,
  scoreResorts,
  TODAY,
} from '../support/builders';

const ORIGIN = { lat: 40, lon: 11 };

const createNumber = (min: number, max: number) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
const createOptionalNumber = (min: number, max: number) => fc.option(createNumber(min, max));
const createDate = (min: number, max: number) =>
  fc.integer({ min, max }).map((offset) => addDays(TODAY, offset));

const dayArbitrary = fc.record({
  snowfallCm: createOptionalNumber(0, 80),
  precipitationMm: createOptionalNumber(0, 60),
  tMaxC: createOptionalNumber(-30, 15),
  windMaxKmh: createOptionalNumber(0, 100),
  gustMaxKmh: createOptionalNumber(0, 160),
});

const resortArbitrary = fc.record({
  name: fc.constantFrom('A', 'B', 'Ä'),
  isMain: fc.boolean(),
  center: fc.record({ lat: createNumber(41, 60), lon: fc.constant(ORIGIN.lon) }),
  ticket: fc
    .tuple(createNumber(10, 300), fc.constantFrom('EUR', 'CHF'))
    .map((price) => buildTicket(...price)),
  lodging: fc.option(
    createNumber(40, 900).map((amount) => ({
      nightly: { amount, currency: 'EUR' },
      basis: 'area',
    })),
  ),
  passAccess: fc.subarray([buildPassAccess({ days: 2 })]),
  weather: fc.option(
    fc.record({
      snowBaseCm: createOptionalNumber(-5, 900),
      snowfall72hCm: createOptionalNumber(0, 150),
      days: fc.dictionary(createDate(-3, 13), dayArbitrary, { maxKeys: 8 }),
    }),
  ),
});

const specsArbitrary = fc
  .array(resortArbitrary, { minLength: 1, maxLength: 7 })
  .map((specs) => specs.map((spec, index) => ({ ...spec, id: `resort-${index}` })));

const optionsArbitrary = fc.record({
  trip: fc.option(
    fc
      .tuple(createDate(0, 16), fc.nat(6), fc.nat(2))
      .map(([from, length, nightCount]) => ({ from, to: addDays(from, length), nightCount })),
    { freq: 2 },
  ),
  origin: fc.constantFrom(ORIGIN, null),
  travelLimitKm: createOptionalNumber(100, 2500),
  includesSmallHills: fc.boolean(),
  heldPasses: fc.subarray([buildPass()]),
  weights: fc.record(Object.fromEntries(FACTORS.map((factor) => [factor, fc.nat(5)]))),
});

function assertForAllFields(assertProperty) {
  fc.assert(fc.property(specsArbitrary, optionsArbitrary, assertProperty), {
    seed: 2027,
    numRuns: 200,
  });
}

it('keeps every score within 0 to 100', () => {
  assertForAllFields((specs, options) => {
    const scores = scoreResorts(specs, options).flatMap((scored) => Object.values(scored.scores));
    expect(scores.filter((score) => !(score >= 0 && score <= 100))).toEqual([]);
  });
});

it('totals the weighted mean of the factors that count, in every mode', () => {
  assertForAllFields((specs, options) => {
    for (const { scored, total } of rankSpecs(specs, options)) {
      const weightSum = sumBy(scored.activeFactors, (factor) => options.weights[factor]);
      const weightedSum = sumBy(
        scored.activeFactors,
        (factor) => options.weights[factor] * scored.scores[factor],
      );
      expect(total).toEqual(weightSum === 0 ? null : expect.closeTo(weightedSum / weightSum, 8));
    }
  });
});

it('ranks in the same order whatever the input order', () => {
  assertForAllFields((specs, options) => {
    expect(listRankedIds([...specs].reverse(), options)).toEqual(listRankedIds(specs, options));
  });
});

describe('more of a good thing never lowers the score', () => {
  const changeKnown = (value, change) => (value === null ? null : change(value));
  const changeWeather = (change) => (spec) => ({
    weather: changeKnown(spec.weather, (weather) => ({ ...weather, ...change(weather) })),
  });
  const changeDays = (field, change) =>
    changeWeather(({ days }) => ({
      days: mapValues(days, (day) => ({ ...day, [field]: changeKnown(day[field], change) })),
    }));

  it.each([
    [
      'snow',
      'recent snowfall',
      changeWeather(({ snowfall72hCm }) => ({
        snowfall72hCm: changeKnown(snowfall72hCm, (cm) => cm + 3),
      })),
    ],
    ['snow', 'daily snowfall', changeDays('snowfallCm', (cm) => cm + 3)],
    [
      'snow',
      'a deeper plausible base',
      changeWeather(({ snowBaseCm }) =>
        snowBaseCm >= 5 && snowBaseCm < 700 ? { snowBaseCm: snowBaseCm + 20 } : {},
      ),
    ],
    ['snow', 'weaker gusts', changeDays('gustMaxKmh', (kmh) => kmh / 2)],
    ['weather', 'weaker wind', changeDays('windMaxKmh', (kmh) => kmh / 2)],
    ['weather', 'less precipitation', changeDays('precipitationMm', (mm) => mm / 20)],
    [
      'price',
      'a cheaper ticket',
      ({ ticket }) => ({ ticket: buildTicket(ticket.price.amount - 5, ticket.price.currency) }),
    ],
    [
      'lodging',
      'cheaper rooms',
      ({ lodging }) => ({
        lodging: lodging && {
          ...lodging,
          nightly: { amount: lodging.nightly.amount - 20, currency: 'EUR' },
        },
      }),
    ],
    [
      'distance',
      'a nearer position',
      ({ center }) => ({ center: { ...center, lat: center.lat - 0.5 } }),
    ],
  ])('%s with %s', (factor, _, improve) => {
    assertForAllFields(([first, ...others], options) => {
      const [before] = scoreResorts([first, ...others], options);
      const [after] = scoreResorts([{ ...first, ...improve(first) }, ...others], options);
      expect(after.scores[factor]).toBeGreaterThanOrEqual(before.scores[factor] - 1e-9);
    });
  });
});
