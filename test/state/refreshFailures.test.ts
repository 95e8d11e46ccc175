import { describe, expect, it } from '@jest/globals';
import { mock } from 'jest-mock-extended';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/dates';
import type { ForecastSource } from '../../src/ports';
import { selectConditions } from '../../src/state/selectors/resorts';
import { getIds, getResort, listMainResorts } from '../support/catalogData';
import { createFakePhone, INSTALL_TIME_MS } from '../support/fakePhone';
import { trackRequestedIds } from '../support/requestedResorts';
import { launchRuntime, type RunningApp } from '../support/runtimeHarness';

const ALPS_IDS = getIds(listMainResorts('alps'));
const SOLDEN = getResort('solden');

/** An hour after the launch, pulls to refresh. Only Sölden's part of the response is malformed. */
async function refreshWithMalformedPart(app: RunningApp) {
  app.phone.openMeteo.scriptResort(SOLDEN.summit, { isMalformed: true });
  app.phone.clock.setNowMs(INSTALL_TIME_MS + HOUR_MS);
  await app.actions.refreshNow();
  await app.waitUntilIdle();
}

describe('a malformed part of a response', () => {
  it('costs only its own resort', async () => {
    const app = await launchRuntime();

    await refreshWithMalformedPart(app);

    const outdatedIds = ALPS_IDS.filter(
      (id) => app.state.conditions[id]?.fetchedAt !== '2027-01-08T10:00:00.000Z',
    );
    expect(outdatedIds).toEqual(['solden']);
    expect([...app.state.failedResortIds]).toEqual(['solden']);
  });

  it('leaves the previous record of its resort in place', async () => {
    const app = await launchRuntime();
    const previousRecord = app.state.conditions.solden!;

    await refreshWithMalformedPart(app);

    expect(app.state.conditions.solden).toMatchObject(previousRecord);
  });

  it('is not requested again by an unrelated edit', async () => {
    const phone = createFakePhone();
    phone.openMeteo.scriptResort(SOLDEN.summit, { isMalformed: true });
    const app = await launchRuntime(phone);
    const listRequestedIds = trackRequestedIds(phone.openMeteo);

    app.actions.toggleFavourite('zermatt');
    await app.waitUntilIdle();

    expect(listRequestedIds()).toEqual([]);
  });
});

describe('the fallback source', () => {
  const SYNTHETIC_ESTIMATE = { source: 'fallback', snowfall72hCm: 99 } as const;

  async function launchWithFallback() {
    const fallbackForecast = mock<ForecastSource>();
    fallbackForecast.fetchConditions.mockImplementation(async (requests, { onBatch }) => {
      const conditions = requests.map(({ cached }) => ({ ...cached!, ...SYNTHETIC_ESTIMATE }));
      onBatch({ conditions, failedResortIds: [] });
    });
    const app = await launchRuntime(createFakePhone({ ports: { fallbackForecast } }));
    return { app, fallbackForecast };
  }

  it('is asked only for the resorts that failed, with their cached records', async () => {
    const { app, fallbackForecast } = await launchWithFallback();

    await refreshWithMalformedPart(app);

    const requests = fallbackForecast.fetchConditions.mock.calls.flatMap(([batch]) => batch);
    expect(requests).toMatchObject([{ resort: { id: 'solden' }, cached: { resortId: 'solden' } }]);
  });

  it('is shown in place of the cached record', async () => {
    const { app } = await launchWithFallback();

    await refreshWithMalformedPart(app);

    expect(selectConditions(app.state).solden).toMatchObject(SYNTHETIC_ESTIMATE);
  });

  it('never overwrites the cached record', async () => {
    const { app } = await launchWithFallback();
    await refreshWithMalformedPart(app);

    await app.restartProcess();

    expect(app.state.conditions.solden).toMatchObject({ source: 'primary', snowfall72hCm: 0 });
  });

  it('is replaced by the next successful refresh', async () => {
    const { app } = await launchWithFallback();
    await refreshWithMalformedPart(app);
    app.phone.openMeteo.scriptResort(SOLDEN.summit, { isMalformed: false });

    await app.actions.refreshNow();

    expect(selectConditions(app.state).solden?.source).toBe('primary');
  });
});

describe('a launch without the weather service', () => {
  it('sends no request while offline', async () => {
    const phone = createFakePhone();
    phone.setOnline(false);

    await launchRuntime(phone);
    await phone.clock.advanceBy(HOUR_MS);

    expect(phone.openMeteo.requests).toEqual([]);
  });

  it('recovers by itself once the service answers', async () => {
    const phone = createFakePhone();
    phone.openMeteo.injectFault({ kind: 'timeout' }, Infinity);
    const app = await launchRuntime(phone);
    await phone.clock.advanceBy(10 * SECOND_MS);
    expect([...app.state.failedResortIds]).toEqual(ALPS_IDS);

    phone.openMeteo.clearFaults();
    await phone.clock.advanceBy(15 * MINUTE_MS);

    expect(Object.keys(app.state.conditions)).toEqual(ALPS_IDS);
    expect(app.state.failedResortIds.size).toBe(0);
  });

  it('repeats within a minute the requests that a change of network left hanging', async () => {
    const phone = createFakePhone();
    phone.openMeteo.injectFault({ kind: 'timeout' }, Infinity);
    const app = await launchRuntime(phone);

    phone.setOnline(false);
    phone.openMeteo.clearFaults();
    phone.setOnline(true);
    await phone.clock.advanceBy(MINUTE_MS);

    expect(Object.keys(app.state.conditions)).toEqual(ALPS_IDS);
  });

  it('loads at once on Retry after hours on a network that reaches nothing', async () => {
    const phone = createFakePhone();
    phone.openMeteo.injectFault({ kind: 'network-error' }, Infinity);
    const app = await launchRuntime(phone);
    await phone.clock.advanceBy(4 * HOUR_MS);
    phone.openMeteo.clearFaults();

    void app.actions.refreshNow();
    await app.waitUntilIdle();

    expect(Object.keys(app.state.conditions)).toHaveLength(ALPS_IDS.length);
  });
});

describe('a quota pause', () => {
  const NEXT_HOUR_MS = INSTALL_TIME_MS + HOUR_MS;

  async function launchAtHourlyLimit() {
    const phone = createFakePhone();
    // The pause must not end on a multiple of the poll interval, or any poll would resume it.
    phone.clock.setNowMs(INSTALL_TIME_MS + 2 * MINUTE_MS);
    phone.openMeteo.injectFault({ kind: 'rate-limit', limit: 'hour' }, Infinity);
    const app = await launchRuntime(phone);
    await phone.clock.advanceBy(5 * SECOND_MS);
    phone.openMeteo.clearFaults();
    return app;
  }

  it('follows a second 429, until the end of the window that it names', async () => {
    const app = await launchAtHourlyLimit();
    const listRequestedIds = trackRequestedIds(app.phone.openMeteo);

    await app.phone.clock.advanceBy(NEXT_HOUR_MS - app.phone.clock.getNowMs() - 1);

    expect(app.state.resumesAtMs).toBe(NEXT_HOUR_MS);
    expect(listRequestedIds()).toEqual([]);
  });

  it('ends by fetching every resort, without a user action', async () => {
    const app = await launchAtHourlyLimit();

    await app.phone.clock.advanceBy(NEXT_HOUR_MS - app.phone.clock.getNowMs());

    expect(app.state.resumesAtMs).toBeNull();
    expect(Object.keys(app.state.conditions).sort()).toEqual([...ALPS_IDS].sort());
  });

  it('outlasts a restart when the app itself has used the quota', async () => {
    const app = await launchRuntime();
    app.actions.updateFilters({ includesSmallHills: true });
    await app.waitUntilIdle();

    await app.restartProcess();

    expect(app.state.resumesAtMs).toBe(INSTALL_TIME_MS + MINUTE_MS);
    expect(app.phone.openMeteo.wasQuotaExceeded()).toBe(false);
  });
});
