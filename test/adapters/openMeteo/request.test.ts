import {
  buildRequestUrl,
  countQuotaUnits,
  planBatches,
} from '../../../src/adapters/openMeteo/request';
import { buildCached, buildRequest, buildRequests, ENDPOINT, START_MS } from './clientHarness';

const CACHED_TODAY = buildCached('2027-01-08T06:00:00Z');

function buildUrl(requests, endpoint = ENDPOINT) {
  return buildRequestUrl(endpoint, planBatches(requests, START_MS)[0]);
}

function listBatchIds(requests) {
  return planBatches(requests, START_MS).map(({ resorts }) => resorts.map(({ id }) => id));
}

describe('request URL', () => {
  it('asks for nine variables at the coordinates and height of each summit', () => {
    const { searchParams } = new URL(buildUrl(buildRequests(2)));

    expect(Object.fromEntries(searchParams)).toEqual({
      latitude: '45.0000,45.0010',
      longitude: '7.0000,7.0000',
      elevation: '2000,2001',
      hourly: 'snowfall,snow_depth',
      past_hours: '71',
      forecast_hours: '1',
      daily:
        'snowfall_sum,precipitation_sum,temperature_2m_max,temperature_2m_min,' +
        'wind_speed_10m_max,wind_gusts_10m_max,sunshine_duration',
      past_days: '14',
      forecast_days: '14',
      timezone: 'auto',
    });
  });

  it('encodes the API key', () => {
    const url = buildUrl(buildRequests(1), { ...ENDPOINT, apiKey: 'a&b' });

    expect(new URL(url).searchParams.get('apikey')).toBe('a&b');
  });

  it('keeps a query that the configured URL already has', () => {
    const url = buildUrl(buildRequests(1), { ...ENDPOINT, url: 'https://proxy.test/?app=ski' });

    expect(url).toContain('?app=ski&latitude=');
  });
});

describe('batches', () => {
  it('hold 40 resorts each, in request order', () => {
    const requests = buildRequests(81);
    const batchIds = listBatchIds(requests);

    expect(batchIds.map((ids) => ids.length)).toEqual([40, 40, 1]);
    expect(batchIds.flat()).toEqual(requests.map(({ resort }) => resort.id));
  });

  it('keep an uncached resort apart from cached ones', () => {
    const requests = [
      buildRequest(0, CACHED_TODAY),
      buildRequest(1),
      buildRequest(2, CACHED_TODAY),
    ];

    expect(listBatchIds(requests)).toEqual([['resort-0', 'resort-2'], ['resort-1']]);
  });

  it.each([
    ['no cache', null, 14, 1.8],
    ['a cache from today', CACHED_TODAY, 1, 1],
    ['a cache from yesterday', buildCached('2027-01-07T06:00:00Z'), 1, 1],
    ['a cache from a week ago', buildCached('2027-01-01T06:00:00Z'), 7, 1.35],
    ['a cache from the future', buildCached('2027-02-01T06:00:00Z'), 14, 1.8],
  ])('pay only for the missing past days with %s', (_, cached, expectedDays, expectedUnits) => {
    const [batch] = planBatches(buildRequests(1, cached), START_MS);

    expect(batch.pastDayCount).toBe(expectedDays);
    expect(countQuotaUnits(batch)).toBe(expectedUnits);
  });
});
