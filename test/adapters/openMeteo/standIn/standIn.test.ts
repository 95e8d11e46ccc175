import { createStormModel } from '../../../../dev/weather/stormModel';
import { buildRequestUrl } from '../../../../src/adapters/openMeteo/request';
import { HOUR_MS, MINUTE_MS } from '../../../../src/domain/dates';
import { createFakeClock } from '../../../support/fakeClock';
import { createOpenMeteoStandIn } from '../../../support/openMeteoStandIn';
import { buildRequest, ENDPOINT, setUpClient, START_MS } from '../clientHarness';

/** A request for one variable on one day costs one unit for each location. */
function buildUrlCosting(units) {
  const list = Array(units).fill(1).join(',');
  return `${ENDPOINT.url}?latitude=${list}&longitude=${list}&elevation=${list}&daily=snowfall_sum&forecast_days=1`;
}

async function fetchScripted(script) {
  const { clock, server, startCall } = setUpClient();
  server.scriptResort(buildRequest(0).resort.summit, script);
  const call = startCall([buildRequest(0), buildRequest(1)]);
  await clock.advanceBy(0);
  const [scripted, unscripted] = call.conditions;
  return {
    scripted,
    unscripted,
    findDay: (date) => scripted.days.find((day) => day.date === date),
  };
}

describe('the quota of the stand-in', () => {
  it('serves the request that crosses a limit, and records the excess', () => {
    const { server } = setUpClient();

    const statuses = [599, 2, 1].map((units) => server.respond(buildUrlCosting(units)).status);

    expect(statuses).toEqual([200, 200, 429]);
    expect(server.wasQuotaExceeded()).toBe(true);
    expect(server.listRateLimitedRequests()).toMatchObject([{ units: 0 }]);
  });

  it('clears at the start of the next clock minute', async () => {
    const { clock, server } = setUpClient();
    server.respond(buildUrlCosting(600));

    await clock.advanceBy(30_000);

    expect(server.respond(buildUrlCosting(1)).status).toBe(200);
  });

  it.each([
    ['Hourly', 10, MINUTE_MS],
    ['Daily', 20, HOUR_MS / 2],
  ])('names the %s limit after %i requests of 500 units', async (reason, count, intervalMs) => {
    const { clock, server } = setUpClient();
    for (let index = 0; index < count; index += 1) {
      expect(server.respond(buildUrlCosting(500)).status).toBe(200);
      await clock.advanceBy(intervalMs);
    }

    expect(server.respond(buildUrlCosting(1)).body).toContain(reason);
  });
});

describe('a resort script', () => {
  it('sets every daily value of a date', async () => {
    const day = {
      snowfallCm: 20,
      precipitationMm: 35,
      tMinC: -1,
      tMaxC: 4,
      windMaxKmh: 45,
      gustMaxKmh: 90,
      sunshineHours: 2.5,
    };
    const { findDay } = await fetchScripted({ days: { '2027-01-10': day } });

    expect(findDay('2027-01-10')).toEqual({ date: '2027-01-10', ...day });
  });

  it('counts today and the two days before in the 72-hour snowfall', async () => {
    const { scripted } = await fetchScripted({ everyDay: { snowfallCm: 10 } });

    expect(scripted).toMatchObject({ snowfall72hCm: 30, snowfallSoFarCm: 10 });
  });

  it('can put the snow of today in an hour still to come', async () => {
    const { scripted, findDay } = await fetchScripted({
      days: { '2027-01-08': { snowfallCm: 10, precipitationHour: 20 } },
    });

    expect(scripted.snowfallSoFarCm).toBe(0);
    expect(findDay('2027-01-08').snowfallCm).toBe(10);
  });

  it('makes a date null', async () => {
    const { findDay } = await fetchScripted({ days: { '2027-01-09': null } });

    expect(findDay('2027-01-09')).toMatchObject({ snowfallCm: null, tMaxC: null });
  });

  it('applies to its own resort only', async () => {
    const { scripted, unscripted } = await fetchScripted({ snowDepthM: 33.33 });

    expect([scripted.snowBaseCm, unscripted.snowBaseCm]).toEqual([3333, 100]);
  });

  it('keeps the values of the storm model that it does not set', () => {
    const server = createOpenMeteoStandIn({
      clock: createFakeClock(START_MS),
      model: createStormModel(),
    });
    const { resort } = buildRequest(0);
    const url = buildRequestUrl(ENDPOINT, { resorts: [resort], pastDayCount: 14 });
    const unscripted = JSON.parse(server.respond(url).body);

    server.scriptResort(resort.summit, { everyDay: { gustMaxKmh: 120 } });

    expect(JSON.parse(server.respond(url).body).daily).toEqual({
      ...unscripted.daily,
      wind_gusts_10m_max: Array(28).fill(120),
    });
  });
});
