import type { DayWeather } from '../../src/domain/conditions';
import { listWarnings } from '../../src/domain/scoring/weather';
import { createTrip } from '../../src/domain/trip';
import { FRIDAY, SATURDAY, scoreResort, scoreResorts, SUNDAY, TODAY } from '../support/builders';

function getNowScore(days: Record<string, Partial<DayWeather>>) {
  return scoreResort({ weather: { days } }).scores.weather;
}

describe('the weather score in Now', () => {
  it.each([
    ['wind of 40 km/h', { windMaxKmh: 40 }, 100],
    ['wind above 40 km/h', { windMaxKmh: 41 }, 70],
    ['rain', { precipitationMm: 1, tMaxC: 2.1 }, 60],
    ['under 1 mm of rain', { precipitationMm: 0.9, tMaxC: 5 }, 100],
    ['a high below −15 °C', { tMaxC: -16 }, 80],
    ['wind and rain', { windMaxKmh: 50, precipitationMm: 5, tMaxC: 4 }, 30],
    ['gusts alone', { gustMaxKmh: 100 }, 100],
  ])('follows the specified penalty for %s', (_, day, expectedScore) => {
    expect(getNowScore({ [TODAY]: day, [FRIDAY]: day, [SATURDAY]: day })).toBe(expectedScore);
  });

  it('averages today and the next two days only', () => {
    expect(getNowScore({ [SATURDAY]: { windMaxKmh: 50 }, [SUNDAY]: { windMaxKmh: 50 } })).toBe(90);
  });

  it('leaves out a day that lacks a value', () => {
    expect(getNowScore({ [TODAY]: { windMaxKmh: null }, [FRIDAY]: { windMaxKmh: 50 } })).toBe(85);
  });
});

describe('rain below a snowy summit', () => {
  const trip = createTrip({ from: SATURDAY, to: SATURDAY });
  const heights = { summitElevM: 2000, firstLiftElevM: 750 };
  const buildWetResort = (tMinC: number, tMaxC: number) => ({
    ...heights,
    weather: { days: { [SATURDAY]: { tMinC, tMaxC, precipitationMm: 15 } } },
  });

  it.each([
    ['Now', null],
    ['a trip', trip],
  ])('gives a warning in %s', (_, trip) => {
    const { outlook } = scoreResort(buildWetResort(-6, -1), { trip });
    expect(listWarnings(outlook.weather)).toEqual([{ kind: 'rainLowerDown', date: SATURDAY }]);
  });

  it('scores under a resort that is cold throughout on a trip', () => {
    const [mild, cold] = scoreResorts([buildWetResort(-6, -1), buildWetResort(-15, -10)], { trip });
    expect(mild.scores.weather).toBeLessThan(cold.scores.weather);
  });

  it('only warns when it reaches no higher than the first lift', () => {
    const { outlook, scores } = scoreResort(buildWetResort(-6, -4), { trip });
    expect(listWarnings(outlook.weather)).toHaveLength(1);
    expect(scores.weather).toBe(100);
  });
});
