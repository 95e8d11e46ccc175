import { describe, expect, it } from '@jest/globals';
import { HOUR_MS } from '../../src/domain/dates';
import type { Coordinates } from '../../src/domain/geo';
import type { LocationResult } from '../../src/ports';
import { INSTALL_TIME_MS } from '../support/fakePhone';
import { launchOfflineRuntime, launchRuntime, type RunningApp } from '../support/runtimeHarness';

const INNSBRUCK = { lat: 47.269212, lon: 11.404102 };
const GRENOBLE = { lat: 45.188529, lon: 5.724524 };

async function enableLocationAt(app: RunningApp, position: Coordinates) {
  app.phone.location.readPosition.mockResolvedValue({ kind: 'found', position });
  await app.actions.enableLocation();
}

/** Uses every feature that depends on the position, then refreshes. */
async function rankByDistanceFrom(position: Coordinates) {
  const app = await launchRuntime();
  await enableLocationAt(app, position);
  app.actions.setWeight('distance', 5);
  app.actions.updateFilters({ travelLimitKm: 100 });
  app.phone.clock.setNowMs(INSTALL_TIME_MS + HOUR_MS);
  await app.actions.refreshNow();
  await app.waitUntilIdle();
  expect(app.state.position).toEqual(position);
  return app.phone;
}

describe('the privacy of the position', () => {
  it('sends identical requests from two positions', async () => {
    const innsbruckPhone = await rankByDistanceFrom(INNSBRUCK);
    const grenoblePhone = await rankByDistanceFrom(GRENOBLE);

    expect(innsbruckPhone.openMeteo.requests.at(-1)?.atMs).toBe(INSTALL_TIME_MS + HOUR_MS);
    expect(innsbruckPhone.openMeteo.requests).toEqual(grenoblePhone.openMeteo.requests);
  });

  it('saves identical data at two positions, so nothing derived from one is stored', async () => {
    const innsbruckPhone = await rankByDistanceFrom(INNSBRUCK);
    const grenoblePhone = await rankByDistanceFrom(GRENOBLE);

    expect(innsbruckPhone.databaseFile.dumpSql()).toBe(grenoblePhone.databaseFile.dumpSql());
  });

  it('writes the coordinates nowhere in the database file', async () => {
    const { databaseFile } = await rankByDistanceFrom(INNSBRUCK);

    expect(databaseFile.containsText('"isLocationEnabled":true')).toBe(true);
    expect(databaseFile.containsText('47.2')).toBe(false);
    expect(databaseFile.containsText('11.4')).toBe(false);
  });
});

describe('with location on, the position', () => {
  it.each<[string, (app: RunningApp) => unknown]>([
    ['launch', (app) => app.restartProcess()],
    ['a return to the foreground', (app) => app.phone.emitForeground()],
    ['a pull to refresh', (app) => app.actions.refreshNow()],
  ])('is read without a prompt on %s', async (_, trigger) => {
    const app = await launchOfflineRuntime();
    await enableLocationAt(app, INNSBRUCK);
    app.phone.location.readPosition.mockResolvedValue({ kind: 'found', position: GRENOBLE });

    await trigger(app);
    await app.waitUntilIdle();

    expect(app.phone.location.readPosition).toHaveBeenLastCalledWith({ canPrompt: false });
    expect(app.state.position).toEqual(GRENOBLE);
  });

  it('is kept when a later read fails', async () => {
    const app = await launchOfflineRuntime();
    await enableLocationAt(app, INNSBRUCK);
    app.phone.location.readPosition.mockResolvedValue({ kind: 'failed' });

    await app.actions.refreshPosition();

    expect(app.state.position).toEqual(INNSBRUCK);
  });

  it('is forgotten without a warning when a one-time permission has expired', async () => {
    const app = await launchOfflineRuntime();
    await enableLocationAt(app, INNSBRUCK);
    app.phone.location.readPosition.mockResolvedValue({ kind: 'expired' });

    await app.actions.refreshPosition();

    expect(app.state).toMatchObject({ position: null, locationStatus: 'idle' });
    expect(app.state.user.settings.isLocationEnabled).toBe(false);
  });

  it('is forgotten when location is turned off', async () => {
    const app = await launchOfflineRuntime();
    await enableLocationAt(app, INNSBRUCK);

    app.actions.disableLocation();

    expect(app.state.position).toBeNull();
  });
});

describe('with location off, the position', () => {
  it('is never read', async () => {
    const app = await launchOfflineRuntime();

    app.phone.emitForeground();
    await app.actions.refreshNow();

    expect(app.phone.location.readPosition).not.toHaveBeenCalled();
  });

  it.each(['disableLocation', 'clearAllData'] as const)(
    'is ignored when its read ends after %s',
    async (actionName) => {
      const app = await launchOfflineRuntime();
      let finishRead!: (result: LocationResult) => void;
      app.phone.location.readPosition.mockReturnValue(
        new Promise((resolve) => (finishRead = resolve)),
      );
      const enabling = app.actions.enableLocation();

      await app.actions[actionName]();
      finishRead({ kind: 'found', position: INNSBRUCK });
      await enabling;

      expect(app.state.position).toBeNull();
      expect(app.state.user.settings.isLocationEnabled).toBe(false);
    },
  );
});
