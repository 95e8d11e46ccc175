import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { createStormModel } from '../../../dev/weather/stormModel';
import { DAY_MS, HOUR_MS } from '../../../src/domain/dates';

const WINTER_START_MS = Date.parse('2026-12-01T00:00Z');
const WINTER_DAY_COUNT = 120;
const ALPINE_SITE = { lat: 46.5, lon: 9, elevationM: 2500 };
const model = createStormModel();

function listHours(weather, startMs = WINTER_START_MS, hourCount = WINTER_DAY_COUNT * 24) {
  return range(hourCount).map((hour) => weather.getHour(startMs + hour * HOUR_MS));
}

/** The snowfall in the 72 hours from each midnight of the winter. */
function listSnowfalls72hCm(site) {
  const weather = model(site);
  return range(WINTER_DAY_COUNT).map((day) =>
    sumBy(listHours(weather, WINTER_START_MS + day * DAY_MS, 72), 'snowfallCm'),
  );
}

/** The mean gap in hourly precipitation between `ALPINE_SITE` and a site to its east. */
function measurePrecipitationGapMm(eastwardDegrees, lagHours = 0) {
  const easternSite = { ...ALPINE_SITE, lon: ALPINE_SITE.lon + eastwardDegrees };
  const easternHours = listHours(model(easternSite), WINTER_START_MS + lagHours * HOUR_MS);
  const gapsMm = listHours(model(ALPINE_SITE)).map(
    ({ precipitationMm }, index) => precipitationMm - easternHours[index].precipitationMm,
  );
  return meanBy(gapsMm, Math.abs);
}

describe('the synthetic storm model', () => {
  it.each([
    ['the Alps', [45.5, 46.5, 47.5], range(6, 15)],
    ['North America', [39, 44, 49], range(-122, -105, 2)],
  ])('spreads 72-hour snowfall across %s by over 10 cm all winter', (_, latitudes, longitudes) => {
    const snowfallsBySite = latitudes.flatMap((lat) =>
      longitudes.map((lon) => listSnowfalls72hCm({ lat, lon, elevationM: 2500 })),
    );
    const spreadsCm = range(WINTER_DAY_COUNT).map((day) => {
      const snowfallsCm = snowfallsBySite.map((snowfalls) => snowfalls[day]);
      return Math.max(...snowfallsCm) - Math.min(...snowfallsCm);
    });

    expect(Math.min(...spreadsCm)).toBeGreaterThan(10);
  });

  it('gives neighbours more similar weather than distant sites', () => {
    expect(measurePrecipitationGapMm(0.1)).toBeLessThan(measurePrecipitationGapMm(4) / 4);
  });

  it('moves storms from west to east', () => {
    expect(measurePrecipitationGapMm(1, 2)).toBeLessThan(measurePrecipitationGapMm(1, -2));
  });

  it('gives one site both dry spells and storms', () => {
    const snowfallsCm = listSnowfalls72hCm(ALPINE_SITE);

    expect(Math.min(...snowfallsCm)).toBe(0);
    expect(Math.max(...snowfallsCm)).toBeGreaterThan(30);
  });

  it.each([
    ['gales', ({ windKmh }) => windKmh > 40],
    ['rain', ({ precipitationMm, temperatureC }) => precipitationMm > 0 && temperatureC > 2],
  ])('brings occasional %s to a low summit', (_, isMatch) => {
    const hours = listHours(model({ ...ALPINE_SITE, elevationM: 1800 }));
    const share = hours.filter(isMatch).length / hours.length;

    expect(share).toBeGreaterThan(0);
    expect(share).toBeLessThan(0.1);
  });

  it('is colder at a higher summit', () => {
    const [lowC, highC] = [1500, 3000].map(
      (elevationM) => model({ ...ALPINE_SITE, elevationM }).getHour(WINTER_START_MS).temperatureC,
    );

    expect(highC).toBeLessThan(lowC);
  });

  it.each([
    ['northern', ALPINE_SITE, '2027-02-15', '2027-08-15'],
    ['southern', { lat: -44.9, lon: 168.9, elevationM: 1900 }, '2027-08-15', '2027-02-15'],
  ])('has a %s snowpack in winter and none in summer', (_, site, winterDate, summerDate) => {
    expect(model(site).getSnowDepthM(Date.parse(winterDate))).toBeGreaterThan(0.5);
    expect(model(site).getSnowDepthM(Date.parse(summerDate))).toBe(0);
  });
});
