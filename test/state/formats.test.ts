import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import type { Conditions } from '../../src/domain/conditions';
import { decodeConditions, encodeConditions } from '../../src/state/storage/cacheFormat';
import { createInitialContent, readUserData } from '../../src/state/storage/userFormat';

const RUN_OPTIONS = { seed: 20270108, numRuns: 500 };

const measurement = fc.option(fc.integer({ min: -500, max: 5000 }).map((tenths) => tenths / 10));
const timestamp = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const anyConditions: fc.Arbitrary<Conditions> = fc.record({
  resortId: fc.constant('solden'),
  source: fc.constant('primary'),
  fetchedAt: timestamp,
  utcOffsetSeconds: fc.integer({ min: -12 * 3600, max: 14 * 3600 }),
  snowBaseCm: measurement,
  snowfall72hCm: measurement,
  snowfallSoFarCm: measurement,
  days: fc.array(
    fc.record({
      date: timestamp.map((value) => value.slice(0, 10)),
      snowfallCm: measurement,
      precipitationMm: measurement,
      tMinC: measurement,
      tMaxC: measurement,
      windMaxKmh: measurement,
      gustMaxKmh: measurement,
      sunshineHours: measurement,
    }),
    { minLength: 1, maxLength: 2 },
  ),
});

function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

/** Random JSON fails the first check. Replacing one node of a valid value reaches the others. */
function replaceOneNode(validValue: object) {
  return fc
    .tuple(
      fc.constantFrom(...listPaths(validValue)),
      fc.oneof(fc.jsonValue(), fc.integer({ min: -9, max: 9 })),
    )
    .map(([path, replacement]) => set(cloneDeep(validValue), path, replacement));
}

describe('readUserData', () => {
  it('returns user data or a named refusal for any JSON', () => {
    const inputs = fc.sample(
      fc.oneof(fc.jsonValue(), replaceOneNode(createInitialContent())),
      RUN_OPTIONS,
    );

    const kinds = new Set(inputs.map((input) => readUserData(input).kind));

    expect(kinds).toEqual(new Set(['read', 'malformed', 'unknownVersion']));
  });

  it('accepts only weights that are integers from 0 to 5', () => {
    const anyWeight = fc.oneof(
      fc.jsonValue(),
      fc.integer({ min: -4, max: 14 }).map((halves) => halves / 2),
    );
    const property = fc.property(anyWeight, (weight) => {
      const content = set(cloneDeep(createInitialContent()), '0.preferences.weights.snow', weight);
      const isValid = [0, 1, 2, 3, 4, 5].some((validWeight) => validWeight === weight);

      expect(readUserData(content).kind).toBe(isValid ? 'read' : 'malformed');
    });

    fc.assert(property, RUN_OPTIONS);
  });
});

describe('decodeConditions', () => {
  it('returns null, or a record with valid dates and numbers, for any JSON', () => {
    const validRow = anyConditions.map(encodeConditions);
    const rowWithAlteredDays = validRow.chain((row) =>
      replaceOneNode(JSON.parse(row.days)).map((days) => ({ ...row, days: JSON.stringify(days) })),
    );
    const anyRow = fc.oneof(fc.jsonValue(), validRow.chain(replaceOneNode), rowWithAlteredDays);
    const rows = fc.sample(anyRow, RUN_OPTIONS);

    const records = rows.flatMap((row) => decodeConditions('solden', row) ?? []);

    expect(records.length).toBeGreaterThan(0);
    for (const { fetchedAt, snowBaseCm, snowfall72hCm, snowfallSoFarCm, days } of records) {
      const dayValues = days.flatMap((day) => Object.values({ ...day, date: null }));
      const values = [snowBaseCm, snowfall72hCm, snowfallSoFarCm, ...dayValues];
      expect(Date.parse(fetchedAt)).not.toBeNaN();
      expect(days.filter(({ date }) => !/^\d{4}-\d\d-\d\d$/.test(date))).toEqual([]);
      expect(values.filter((value) => value !== null && !Number.isFinite(value))).toEqual([]);
    }
  });

  it('restores any record from the JSON of its encoding', () => {
    const property = fc.property(anyConditions, (conditions) => {
      const row: unknown = JSON.parse(JSON.stringify(encodeConditions(conditions)));

      expect(decodeConditions('solden', row)).toEqual(conditions);
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
