import fc from 'fast-check';
import range from 'lodash/range';
import set from 'lodash/set';
import { readResponse } from '../../../src/adapters/openMeteo/readResponse';
import { HOUR_MS } from '../../../src/domain/dates';

/** 02:20 on 9 January at UTC+13. */
const NOW_MS = Date.parse('2027-01-08T13:20:00Z');
const FIRST_LOCAL_HOUR_MS = Date.parse('2027-01-06T03:00Z');

/** Synthetic: 0.5 cm falls each hour, and the depth in cm equals the hour's index. */
function buildHourly(hourCount) {
  const indexes = range(hourCount);
  return {
    time: indexes.map((index) =>
      new Date(FIRST_LOCAL_HOUR_MS + index * HOUR_MS).toISOString().slice(0, 16),
    ),
    snowfall: indexes.map(() => 0.5),
    snow_depth: indexes.map((index) => index / 100),
  };
}

/** Synthetic, with `changes` applied by lodash path. */
function buildLocation(changes = {}) {
  const location = {
    utc_offset_seconds: 13 * 3600,
    hourly_units: { snowfall: 'cm', snow_depth: 'm' },
    hourly: buildHourly(72),
    daily: {
      time: ['2027-01-08', '2027-01-09'],
      snowfall_sum: [12, 7],
      precipitation_sum: [17.1, 10],
      temperature_2m_max: [-3.1, -1],
      temperature_2m_min: [-9.8, -6],
      wind_speed_10m_max: [22.4, 15],
      wind_gusts_10m_max: [51.5, 30],
      sunshine_duration: [5400, 0],
    },
  };
  for (const [path, value] of Object.entries(changes)) set(location, path, value);
  return location;
}

function readLocation(changes = {}, nowMs = NOW_MS) {
  return readResponse(buildLocation(changes), ['cardrona'], nowMs).locations[0];
}

describe('a valid location', () => {
  it('is read from a lone object, in the units of the domain', () => {
    expect(readLocation().conditions).toEqual({
      resortId: 'cardrona',
      fetchedAt: '2027-01-08T13:20:00.000Z',
      source: 'primary',
      utcOffsetSeconds: 46_800,
      snowBaseCm: 71,
      snowfall72hCm: 36,
      snowfallSoFarCm: 1.5,
      days: [
        {
          date: '2027-01-08',
          snowfallCm: 12,
          precipitationMm: 17.1,
          tMinC: -9.8,
          tMaxC: -3.1,
          windMaxKmh: 22.4,
          gustMaxKmh: 51.5,
          sunshineHours: 1.5,
        },
        expect.objectContaining({ date: '2027-01-09', snowfallCm: 7, sunshineHours: 0 }),
      ],
    });
  });

  it.each([
    [33.33, 3333],
    [-0.02, -2],
    [null, null],
  ])('passes a depth of %s m on as %s cm', (depthM, expectedCm) => {
    expect(readLocation({ 'hourly.snow_depth[71]': depthM }).conditions.snowBaseCm).toBe(
      expectedCm,
    );
  });

  it('has no 72-hour snowfall if one hour is null', () => {
    expect(readLocation({ 'hourly.snowfall[3]': null }).conditions).toMatchObject({
      snowfall72hCm: null,
      snowfallSoFarCm: 1.5,
    });
  });

  it('keeps the values of a variable that the model lacks as null', () => {
    const { conditions } = readLocation({
      'daily.sunshine_duration': [null, null],
      'daily_units.sunshine_duration': 'undefined',
    });

    expect(conditions.days.map(({ sunshineHours }) => sunshineHours)).toEqual([null, null]);
  });

  it('has unknown recent snow without an hourly section', () => {
    expect(readLocation({ hourly: undefined }).conditions).toMatchObject({
      snowBaseCm: null,
      snowfall72hCm: null,
      snowfallSoFarCm: null,
    });
  });

  it('keeps all 72 hours when the device clock is behind the server', () => {
    expect(readLocation({}, NOW_MS - HOUR_MS).conditions.snowfall72hCm).toBe(36);
  });

  it('ignores forecast hours in a longer hourly range', () => {
    expect(readLocation({ hourly: buildHourly(100) })).toEqual(readLocation());
  });
});

describe('refusals', () => {
  it.each([
    ['daily: Required', { daily: undefined }],
    ['daily.snowfall_sum: expected an array', { 'daily.snowfall_sum[0]': '12' }],
    ['daily: columns differ in length', { 'daily.snowfall_sum': [12] }],
    ['daily.time.1: Invalid date', { 'daily.time[1]': '2027-02-30' }],
    ['daily.time: times are not in ascending order', { 'daily.time[1]': '2027-01-08' }],
    ['hourly.snowfall: expected an array', { 'hourly.snowfall[0]': 1e308 }],
    ['hourly_units.snow_depth: expected the unit m', { 'hourly_units.snow_depth': 'ft' }],
    ['utc_offset_seconds: Number must be less', { utc_offset_seconds: 1e15 }],
  ])('name the invalid field in "%s"', (expectedDetail, changes) => {
    expect(readLocation(changes)).toEqual({
      kind: 'refused',
      cause: 'invalid-location',
      detail: expect.stringContaining(expectedDetail),
    });
  });

  it('cover a location whose daily values are all null', () => {
    const daily = { time: ['2027-01-08'], snowfall_sum: [null] };

    expect(readLocation({ daily }).cause).toBe('empty-location');
  });

  it('cover a location that is out of order', () => {
    expect(readLocation({ location_id: 1 }).cause).toBe('location-id-mismatch');
  });

  it('cover the whole response if the location count differs', () => {
    expect(readResponse([buildLocation()], ['a', 'b'], NOW_MS).cause).toBe(
      'location-count-mismatch',
    );
  });

  it('carry the reason of an error body', () => {
    expect(readResponse({ error: true, reason: 'Invalid date' }, ['a'], NOW_MS)).toEqual({
      kind: 'refused',
      cause: 'error-response',
      detail: 'Invalid date',
    });
  });

  it('spare the neighbours of an invalid location', () => {
    const json = [buildLocation(), null, buildLocation({ location_id: 2 })];
    const { locations } = readResponse(json, ['a', 'b', 'c'], NOW_MS);

    expect(locations.map(({ kind }) => kind)).toEqual(['read', 'refused', 'read']);
  });
});

describe('arbitrary JSON', () => {
  const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

  function expectValueOrRefusal(json) {
    const response = readResponse(json, ['a'], NOW_MS);
    const reading = response.kind === 'read' ? response.locations[0] : response;
    if (reading.kind === 'refused') {
      expect(reading.cause).toMatch(/^[a-z-]+$/);
      return;
    }
    const values = [reading.conditions, ...reading.conditions.days].flatMap(Object.values);
    const invalidValues = values.filter(
      (value) => value === undefined || (typeof value === 'number' && !Number.isFinite(value)),
    );
    expect(invalidValues).toEqual([]);
  }

  /** The path of every field, and of the last item of every array. */
  function listPaths(value) {
    if (Array.isArray(value)) return [`${value.length - 1}`];
    if (typeof value !== 'object') return [];
    return Object.entries(value).flatMap(([key, child]) => [
      key,
      ...listPaths(child).map((path) => `${key}.${path}`),
    ]);
  }

  it('yields a value or a named refusal as the whole response', () => {
    fc.assert(fc.property(fc.jsonValue(), expectValueOrRefusal), PROPERTY_OPTIONS);
  });

  it('yields a value or a named refusal as any field of a valid response', () => {
    const paths = fc.constantFrom(...listPaths(buildLocation()));
    const values = fc.oneof(fc.jsonValue(), fc.double({ noNaN: true }), fc.integer());

    fc.assert(
      fc.property(paths, values, (path, value) =>
        expectValueOrRefusal(buildLocation({ [path]: value })),
      ),
      PROPERTY_OPTIONS,
    );
  });
});
