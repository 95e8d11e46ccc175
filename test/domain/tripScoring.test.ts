import { addDays } from '../../src/domain/dates';
import { listWarnings } from '../../src/domain/scoring/weather';
import { createTrip } from '../../src/domain/trip';
import {
  FRIDAY,
  listRankedIds,
  rankSpecs,
  SATURDAY,
  scoreResort,
  TODAY,
  TUESDAY,
  ZERO_WEIGHTS,
} from '../support/builders';

const saturdayTrip = createTrip({ from: SATURDAY, to: SATURDAY });

function createTripAfter(firstLeadDayCount: number, lastLeadDayCount: number) {
  return createTrip({
    from: addDays(TODAY, firstLeadDayCount),
    to: addDays(TODAY, lastLeadDayCount),
  });
}

describe('on Thursday for Saturday', () => {
  const specs = [
    {
      id: 'gale',
      weather: {
        snowfall72hCm: 30,
        days: { [TUESDAY]: { snowfallCm: 30 }, [SATURDAY]: { windMaxKmh: 70, gustMaxKmh: 110 } },
      },
    },
    { id: 'powder', weather: { days: { [FRIDAY]: { snowfallCm: 40 } } } },
  ];

  it('ranks 40 cm on Friday and a calm Saturday above 30 cm on Tuesday and a gale', () => {
    expect(listRankedIds(specs, { trip: saturdayTrip })).toEqual(['powder', 'gale']);
  });

  it('keeps the specified 72-hour order in Now', () => {
    expect(listRankedIds(specs)).toEqual(['gale', 'powder']);
  });
});

describe('20 cm and calm against 35 cm with gusts of 100 km/h', () => {
  const specs = [
    { id: 'gusty', weather: { days: { [SATURDAY]: { snowfallCm: 35, gustMaxKmh: 100 } } } },
    { id: 'still', weather: { days: { [SATURDAY]: { snowfallCm: 20 } } } },
  ];

  it('ranks the calm resort first on snow alone', () => {
    expect(
      listRankedIds(specs, { trip: saturdayTrip, weights: { ...ZERO_WEIGHTS, snow: 5 } }),
    ).toEqual(['still', 'gusty']);
  });

  it('warns of gusts on the second row', () => {
    const warnings = rankSpecs(specs, { trip: saturdayTrip }).map(({ scored }) =>
      listWarnings(scored.outlook.weather),
    );
    expect(warnings).toEqual([[], [{ kind: 'gusts', date: SATURDAY }]]);
  });
});

it('ranks 30 cm tomorrow above 30 cm on day 12 over a trip that spans both', () => {
  const specs = [
    { id: 'late', weather: { days: { [addDays(TODAY, 11)]: { snowfallCm: 30 } } } },
    { id: 'soon', weather: { days: { [FRIDAY]: { snowfallCm: 30 } } } },
  ];
  expect(listRankedIds(specs, { trip: createTripAfter(1, 13) })).toEqual(['soon', 'late']);
});

it('counts the snow of the ski day and the two days before as fresh', () => {
  const days = {
    '2027-01-06': { snowfallCm: 100 },
    [TODAY]: { snowfallCm: 1 },
    [FRIDAY]: { snowfallCm: 2 },
    [SATURDAY]: { snowfallCm: 4 },
  };
  expect(scoreResort({ weather: { days } }, { trip: saturdayTrip }).outlook.freshSnow.totalCm).toBe(
    7,
  );
});

describe('the factors that count', () => {
  it.each([
    ['with', {}],
    ['without', null],
  ])('exclude snow and weather beyond the forecast, %s conditions', (_, weather) => {
    expect(scoreResort({ weather }, { trip: createTripAfter(14, 16) }).activeFactors).toEqual([
      'price',
      'lodging',
    ]);
  });

  it('exclude lodging on a day trip', () => {
    expect(scoreResort({}, { trip: saturdayTrip }).activeFactors).toEqual([
      'snow',
      'weather',
      'price',
    ]);
  });

  it('use the forecast days of a trip that is partly beyond it', () => {
    const weather = { days: { [addDays(TODAY, 13)]: { windMaxKmh: 50 } } };
    expect(scoreResort({ weather }, { trip: createTripAfter(13, 20) }).scores.weather).toBe(70);
  });
});
