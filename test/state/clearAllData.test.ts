import { describe, expect, it } from '@jest/globals';
import { MINUTE_MS } from '../../src/domain/dates';
import { getIds, getResort, listMainResorts } from '../support/catalogData';
import { enterEveryRecordKind } from '../support/everyRecordKind';
import { createFakePhone } from '../support/fakePhone';
import { launchRuntime } from '../support/runtimeHarness';

const ALPS_IDS = getIds(listMainResorts('alps'));

describe('Clear all my data', () => {
  it('returns every record and setting to a fresh install, also after a restart', async () => {
    const app = await launchRuntime();
    const freshUser = app.state.user;
    enterEveryRecordKind(app.actions);
    await app.waitUntilIdle();

    expect(await app.actions.clearAllData()).toBe('cleared');

    expect(app.state.user).toEqual(freshUser);
    await app.restartProcess();
    expect(app.state.user).toEqual(freshUser);
  });

  it('empties the cache', async () => {
    const app = await launchRuntime();
    app.phone.setOnline(false);

    await app.actions.clearAllData();

    expect(app.state.conditions).toEqual({});
    expect(app.phone.databaseFile.containsText('zermatt')).toBe(false);
  });

  it('leaves the text of a note nowhere in the database file', async () => {
    const app = await launchRuntime();
    for (const resortId of ALPS_IDS.slice(0, 20)) {
      app.actions.saveNote(resortId, 'Door code 4711. '.repeat(60));
    }
    await app.waitUntilIdle();
    expect(app.phone.databaseFile.containsText('Door code 4711')).toBe(true);
    // A refresh could overwrite the freed pages by chance.
    app.phone.setOnline(false);

    await app.actions.clearAllData();

    expect(app.phone.databaseFile.containsText('Door code 4711')).toBe(false);
  });

  it('is followed by the requests of a fresh install', async () => {
    const app = await launchRuntime();
    const listUrls = () => app.phone.openMeteo.requests.map(({ url }) => url);
    const freshInstallUrls = listUrls();

    await app.actions.clearAllData();
    await app.waitUntilIdle();

    expect(listUrls()).toEqual([...freshInstallUrls, ...freshInstallUrls]);
  });

  it('drops a response for another region that was in flight', async () => {
    const app = await launchRuntime();
    const releaseResponses = app.phone.openMeteo.holdResponses();
    app.actions.setRegion('south-america');
    await app.waitUntilIdle();
    expect(app.state.pendingResortIds).toContain('la-parva');

    await app.actions.clearAllData();
    releaseResponses();
    await app.phone.clock.advanceBy(MINUTE_MS);

    expect(Object.keys(app.state.conditions)).toEqual(ALPS_IDS);
    expect(app.phone.databaseFile.containsText('la-parva')).toBe(false);
  });

  it('drops a response for the Alps that was in flight', async () => {
    const phone = createFakePhone();
    const releaseResponses = phone.openMeteo.holdResponses();
    const app = await launchRuntime(phone);
    phone.setOnline(false);

    await app.actions.clearAllData();
    releaseResponses();
    await app.waitUntilIdle();

    expect(app.state.conditions).toEqual({});
    expect(phone.databaseFile.containsText('zermatt')).toBe(false);
  });

  it('forgets the position', async () => {
    const app = await launchRuntime();
    const position = getResort('solden').center;
    app.phone.location.readPosition.mockResolvedValue({ kind: 'found', position });
    await app.actions.enableLocation();

    await app.actions.clearAllData();

    expect(app.state.position).toBeNull();
  });

  it('stays within the quota when repeated', async () => {
    const app = await launchRuntime();

    for (let count = 0; count < 3; count += 1) {
      await app.actions.clearAllData();
      await app.waitUntilIdle();
    }

    expect(app.phone.openMeteo.wasQuotaExceeded()).toBe(false);
  });

  it('reports a failure when the disk is full', async () => {
    const app = await launchRuntime();
    app.phone.databaseFile.setFault('disk-full');

    expect(await app.actions.clearAllData()).toBe('failed');
  });

  it('replaces unreadable saved data, so that edits are saved again', async () => {
    const app = await launchRuntime();
    app.actions.toggleFavourite('zermatt');
    await app.restartProcess(() =>
      app.phone.databaseFile.executeSql(`UPDATE user SET store = '{'`),
    );

    await app.actions.clearAllData();
    app.actions.toggleFavourite('solden');
    await app.restartProcess();

    expect(app.state).toMatchObject({ storageProblem: null, user: { favouriteIds: ['solden'] } });
  });
});
