import { getReason } from '../../src/domain/scoring/reason';
import { getVerdict } from '../../src/domain/scoring/verdict';
import { createTrip } from '../../src/domain/trip';
import { DEFAULT_WEIGHTS } from '../../src/domain/weights';
import { buildTicket, FRIDAY, SATURDAY, scoreResort, scoreResorts } from '../support/builders';

describe('the verdict for Saturday', () => {
  const trip = createTrip({ from: SATURDAY, to: SATURDAY });

  it.each([
    ['powder', { days: { [FRIDAY]: { snowfallCm: 30 } } }],
    ['good', {}],
    ['fair', { days: { [SATURDAY]: { windMaxKmh: 50 } } }],
    ['thin', { snowBaseCm: 15 }],
    ['wet', { days: { [SATURDAY]: { precipitationMm: 9, tMaxC: 5 } } }],
    ['stormy', { days: { [SATURDAY]: { snowfallCm: 50, gustMaxKmh: 80 } } }],
    [null, null],
  ])('is %s', (expectedVerdict, weather) => {
    expect(getVerdict(scoreResort({ weather }, { trip }))).toBe(expectedVerdict);
  });
});

it('gives a closed resort no verdict on its snow', () => {
  expect(
    getVerdict(scoreResort({ weather: { snowfall72hCm: 50 } }, { fetchDate: '2027-07-01' })),
  ).toBe('outOfSeason');
});

describe('the reason for a rank', () => {
  const field = scoreResorts([
    { ticket: buildTicket(90), weather: { snowfall72hCm: 40 } },
    {},
    {},
    { weather: null },
  ]);

  it('names the factors that moved it up and down most', () => {
    expect(getReason(field[0], field, DEFAULT_WEIGHTS)).toEqual({
      strength: 'snow',
      weakness: 'price',
    });
  });

  it('leaves out a factor without weight', () => {
    expect(getReason(field[0], field, { ...DEFAULT_WEIGHTS, price: 0 }).weakness).toBeNull();
  });

  it('does not call missing data a weakness', () => {
    expect(getReason(field[3], field, DEFAULT_WEIGHTS).weakness).toBeNull();
  });
});
