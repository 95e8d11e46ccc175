import { addDays } from '../../src/domain/dates';
import {
  getNoonMs,
  scoreResort,
  scoreResorts,
  TODAY,
  TUESDAY,
  type ScoreOptions,
  type WeatherOverrides,
} from '../support/builders';

function listSnowScores(weathers: (WeatherOverrides | null)[]) {
  return scoreResorts(weathers.map((weather) => ({ weather }))).map(({ scores }) => scores.snow);
}

function getSnowSummary(weather: WeatherOverrides, options?: ScoreOptions) {
  return scoreResort({ weather }, options).outlook.snow;
}

describe('the snow score', () => {
  it('weights 72-hour snowfall at 60% and the base at 40%', () => {
    const scores = listSnowScores([
      { snowfall72hCm: 40, snowBaseCm: 50 },
      { snowfall72hCm: 0, snowBaseCm: 150 },
    ]);
    expect(scores).toEqual([60, 40]);
  });

  it('is 50 for every resort when all values are equal', () => {
    expect(listSnowScores([{}, {}])).toEqual([50, 50]);
  });

  it('gives 0.1 cm in a dry week less than one point', () => {
    const [dusted, dry] = listSnowScores([{ snowfall72hCm: 0.1 }, { snowfall72hCm: 0 }]);
    expect(dusted - dry).toBeCloseTo(0.6);
  });

  it('is 0 without conditions, even where the range is zero', () => {
    expect(listSnowScores([{}, null])).toEqual([50, 0]);
  });
});

describe('the snow base', () => {
  const plausibleDepths = [60, 120, 180].map((snowBaseCm) => ({ snowBaseCm }));
  const lostDepth = { snowBaseCm: 0, days: { '2026-12-30': { snowfallCm: 45, tMaxC: -3 } } };

  it('is unknown at 33.33 m', () => {
    expect(getSnowSummary({ snowBaseCm: 3333 }).baseCm).toBeNull();
  });

  it('scores 0.6, 1.2 and 1.8 m as it would without the 33.33 m resort', () => {
    const scores = listSnowScores([...plausibleDepths, { snowBaseCm: 3333 }]);
    expect(scores.slice(0, 3)).toEqual(listSnowScores(plausibleDepths));
  });

  it('is unknown at 0 m after 45 cm in two weeks that were never above −3 °C', () => {
    expect(getSnowSummary(lostDepth).baseCm).toBeNull();
  });

  it('scores as the median of the field when unknown, so the resort does not sink', () => {
    expect(listSnowScores([...plausibleDepths, lostDepth])).toEqual([30, 50, 70, 50]);
  });

  it('is 0 when a thaw followed the snowfall', () => {
    const days = { ...lostDepth.days, [TUESDAY]: { tMaxC: 8 } };
    expect(getSnowSummary({ snowBaseCm: 0, days }).baseCm).toBe(0);
  });

  it('is 0 when the model gives a negative depth', () => {
    expect(getSnowSummary({ snowBaseCm: -2 }).baseCm).toBe(0);
  });
});

describe('the last snowfall', () => {
  it('is today once 1 cm has fallen', () => {
    expect(getSnowSummary({ snowfallSoFarCm: 1 }).daysSinceSnowfall).toBe(0);
  });

  it('ignores snow that is forecast for later today', () => {
    const days = { [TODAY]: { snowfallCm: 20 }, [TUESDAY]: { snowfallCm: 1 } };
    expect(getSnowSummary({ days }).daysSinceSnowfall).toBe(2);
  });

  it('ignores days with under 1 cm', () => {
    expect(
      getSnowSummary({ days: { [TUESDAY]: { snowfallCm: 0.9 } } }).daysSinceSnowfall,
    ).toBeNull();
  });
});

describe('cached conditions', () => {
  it('take the 72-hour figure from the three days before today once a day old', () => {
    const weather = {
      snowfall72hCm: 99,
      days: { [TODAY]: { snowfallCm: 7 }, [TUESDAY]: { snowfallCm: 50 } },
    };
    expect(getSnowSummary(weather, { nowMs: getNoonMs(addDays(TODAY, 2)) }).snowfall72hCm).toBe(7);
  });

  it('count as no data once every day is past', () => {
    expect(scoreResort({}, { nowMs: getNoonMs(addDays(TODAY, 14)) }).outlook).toBeNull();
  });

  it('are read for the date at the resort', () => {
    expect(scoreResort({ weather: { utcOffsetSeconds: 13 * 3600 } }).today).toBe(addDays(TODAY, 1));
  });
});
