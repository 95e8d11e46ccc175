import { describe, expect, it } from '@jest/globals';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { createAppRuntime } from '../../src/state/appRuntime';
import { getIds, listMainResorts } from '../support/catalogData';
import { createFakePhone, INSTALL_TIME_MS } from '../support/fakePhone';
import { trackRequestedIds } from '../support/requestedResorts';
import { launchRuntime, type RunningApp } from '../support/runtimeHarness';

const ALPS_IDS = getIds(listMainResorts('alps'));

const TRIGGERS: Record<string, (app: RunningApp) => unknown> = {
  launch: (app) => app.restartProcess(),
  'a return to the foreground': ({ phone }) => phone.emitForeground(),
  'a reconnect'({ phone }) {
    phone.setOnline(false);
    phone.setOnline(true);
  },
};

/** Launches the app, lets it fetch the Alps, then sets the clock so that they are `ageMs` old. */
async function launchWithCacheAge(ageMs: number) {
  const app = await launchRuntime();
  app.phone.clock.setNowMs(INSTALL_TIME_MS + ageMs);
  return { app, listRequestedIds: trackRequestedIds(app.phone.openMeteo) };
}

describe.each(Object.entries(TRIGGERS))('%s', (_, trigger) => {
  it('keeps conditions that are 3 hours old', async () => {
    const { app, listRequestedIds } = await launchWithCacheAge(3 * HOUR_MS);

    await trigger(app);
    await app.waitUntilIdle();

    expect(listRequestedIds()).toEqual([]);
  });

  it('refreshes conditions that are over 3 hours old', async () => {
    const { app, listRequestedIds } = await launchWithCacheAge(3 * HOUR_MS + 1);

    await trigger(app);
    await app.waitUntilIdle();

    expect(listRequestedIds()).toEqual(ALPS_IDS);
  });
});

describe('pull to refresh', () => {
  it('keeps conditions that are 10 minutes old', async () => {
    const { app, listRequestedIds } = await launchWithCacheAge(10 * MINUTE_MS);

    await app.actions.refreshNow();

    expect(listRequestedIds()).toEqual([]);
  });

  it('refreshes conditions that are over 10 minutes old', async () => {
    const { app, listRequestedIds } = await launchWithCacheAge(10 * MINUTE_MS + 1);

    await app.actions.refreshNow();

    expect(listRequestedIds()).toEqual(ALPS_IDS);
  });

  it('requests each resort once when two pulls overlap', async () => {
    const { app, listRequestedIds } = await launchWithCacheAge(HOUR_MS);

    await Promise.all([app.actions.refreshNow(), app.actions.refreshNow()]);

    expect(listRequestedIds()).toEqual(ALPS_IDS);
  });
});

describe('an app that stays open', () => {
  it('refreshes within 5 minutes of the conditions becoming stale', async () => {
    const { app, listRequestedIds } = await launchWithCacheAge(0);

    await app.phone.clock.advanceBy(3 * HOUR_MS + 5 * MINUTE_MS);

    expect(listRequestedIds()).toEqual(ALPS_IDS);
  });

  it('replaces conditions whose timestamp is in the future', async () => {
    const { app } = await launchWithCacheAge(-DAY_MS);

    app.phone.emitForeground();
    await app.waitUntilIdle();

    expect(app.state.conditions.solden?.fetchedAt).toBe('2027-01-07T09:00:00.000Z');
  });
});

describe('a stopped app', () => {
  it('leaves no timer running', async () => {
    const phone = createFakePhone();
    const runtime = createAppRuntime(phone.createPorts());
    await runtime.start();
    await phone.clock.advanceBy(0);

    await runtime.stop();

    expect(phone.clock.countPendingTimers()).toBe(0);
  });

  it('sends no request if it was stopped while still starting', async () => {
    const phone = createFakePhone();
    const runtime = createAppRuntime(phone.createPorts());

    await Promise.all([runtime.start(), runtime.stop()]);
    await phone.clock.advanceBy(HOUR_MS);

    expect(phone.openMeteo.requests.length).toBe(0);
  });
});
