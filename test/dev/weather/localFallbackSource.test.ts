import { localFallbackSource } from '../../../dev/weather/localFallbackSource';
import { buildCached, buildRequest, recordCall } from '../../adapters/openMeteo/clientHarness';

const FETCHED_AT = '2027-01-07T08:00:00.000Z';

function estimateConditions(overrides) {
  const request = buildRequest(0, buildCached(FETCHED_AT, overrides));
  return recordCall(localFallbackSource, [request]).conditions[0];
}

describe('the local fallback', () => {
  it('labels its estimate and keeps the original fetch time', () => {
    expect(estimateConditions({})).toMatchObject({ source: 'fallback', fetchedAt: FETCHED_AT });
  });

  it.each([
    ['1 cm for each mm below freezing', { tMinC: -9, tMaxC: -2 }, 10],
    ['1 cm for each mm at a mean of exactly 0 °C', { tMinC: -3, tMaxC: 3 }, 10],
    ['no snow above freezing', { tMinC: -1, tMaxC: 4 }, 0],
    ['the cached snowfall without a temperature', { tMinC: null, tMaxC: -2 }, 7],
  ])('estimates %s', (_, temperatures, expectedCm) => {
    const day = { date: '2027-01-07', snowfallCm: 7, precipitationMm: 10, ...temperatures };

    expect(estimateConditions({ days: [day] }).days[0].snowfallCm).toBe(expectedCm);
  });

  it.each([120, null])('keeps a cached base of %s', (snowBaseCm) => {
    expect(estimateConditions({ snowBaseCm }).snowBaseCm).toBe(snowBaseCm);
  });

  it('reports a resort without a cached record as failed', () => {
    expect(recordCall(localFallbackSource, [buildRequest(0)])).toMatchObject({
      conditions: [],
      failedResortIds: ['resort-0'],
    });
  });
});
