import chunk from 'lodash/chunk';
import round from 'lodash/round';
import sum from 'lodash/sum';
import { InvalidQueryError, parseForecastQuery } from '../../../dev/weather/forecastQuery';
import { createStormModel } from '../../../dev/weather/stormModel';
import { buildWireLocations, serializeLocations } from '../../../dev/weather/wireFormat';

const NOW_MS = Date.parse('2027-01-08T23:20:00Z');
const ONE_SITE = 'latitude=46&longitude=8&elevation=3000';

function buildResponse(queryString) {
  const query = parseForecastQuery(`https://weather.test/?${queryString}`);
  return JSON.parse(serializeLocations(buildWireLocations(query, createStormModel(), NOW_MS)));
}

describe('a generated response', () => {
  it('holds the requested variables and days, in local time', () => {
    const response = buildResponse(
      `${ONE_SITE}&daily=snowfall_sum&past_days=1&forecast_days=2&timezone=auto`,
    );

    expect(response.daily).toEqual({
      time: ['2027-01-08', '2027-01-09', '2027-01-10'],
      snowfall_sum: Array(3).fill(expect.any(Number)),
    });
  });

  it('ends a trimmed hourly range at the latest full hour, in GMT by default', () => {
    const { hourly } = buildResponse(`${ONE_SITE}&hourly=snowfall&past_hours=1&forecast_hours=1`);

    expect(hourly.time).toEqual(['2027-01-08T22:00', '2027-01-08T23:00']);
  });

  it('has hourly snowfall that adds up to the daily sums', () => {
    const { hourly, daily } = buildResponse(
      `${ONE_SITE}&hourly=snowfall&daily=snowfall_sum&past_days=30&timezone=auto`,
    );

    expect(sum(daily.snowfall_sum)).toBeGreaterThan(0);
    expect(chunk(hourly.snowfall, 24).map((hours) => round(sum(hours), 2))).toEqual(
      daily.snowfall_sum,
    );
  });

  it('omits location_id from the first of several locations', () => {
    const response = buildResponse('latitude=46,47&longitude=8,9&elevation=3000,2000');

    expect(response.map((location) => location.location_id)).toEqual([undefined, 1]);
  });

  it.each([
    'latitude=46,47&longitude=8,9&elevation=3000',
    `${ONE_SITE}&forecast_days=17`,
    `${ONE_SITE}&daily=unknown_variable`,
  ])('is refused for %s', (queryString) => {
    expect(() => buildResponse(queryString)).toThrow(InvalidQueryError);
  });
});
