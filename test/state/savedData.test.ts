import { describe, expect, it } from '@jest/globals';
import { MINUTE_MS } from '../../src/domain/dates';
import { selectHeldPasses } from '../../src/state/selectors/preferences';
import { selectShortlistIds } from '../../src/state/selectors/resorts';
import { enterEveryRecordKind, EVERY_RECORD_KIND } from '../support/everyRecordKind';
import { launchOfflineRuntime, launchRuntime } from '../support/runtimeHarness';

async function launchWithSavedNote() {
  const app = await launchOfflineRuntime();
  app.actions.saveNote('solden', 'Saved earlier');
  await app.waitUntilIdle();
  return app;
}

describe('user records', () => {
  it('of every kind survive a restart', async () => {
    const app = await launchOfflineRuntime();

    enterEveryRecordKind(app.actions);
    await app.restartProcess();

    expect(app.state.user).toEqual(EVERY_RECORD_KIND);
  });

  it('survive a process that is killed without stopping', async () => {
    const { phone } = await launchWithSavedNote();

    const nextApp = await launchRuntime(phone);

    expect(nextApp.state.user.notes).toEqual({ solden: 'Saved earlier' });
  });
});

describe('records for resorts and passes that the catalog lacks', () => {
  async function launchWithUnknownRecords() {
    const app = await launchOfflineRuntime();
    app.actions.toggleFavourite('closed-resort');
    app.actions.toggleShortlisted('closed-resort');
    app.actions.saveNote('closed-resort', 'Learned to ski here');
    app.actions.toggleHeldPass('discontinued-pass');
    await app.restartProcess();
    await app.actions.loadRegions();
    return app;
  }

  it('are kept through later edits', async () => {
    const app = await launchWithUnknownRecords();

    app.actions.toggleFavourite('solden');
    app.actions.toggleShortlisted('solden');
    app.actions.toggleHeldPass('epic');
    await app.restartProcess();

    expect(app.state.user).toMatchObject({
      favouriteIds: ['closed-resort', 'solden'],
      shortlistIds: ['closed-resort', 'solden'],
      heldPassIds: ['discontinued-pass', 'epic'],
      notes: { 'closed-resort': 'Learned to ski here' },
    });
  });

  it('are hidden', async () => {
    const app = await launchWithUnknownRecords();

    expect(selectHeldPasses(app.state)).toEqual([]);
    expect(selectShortlistIds(app.state)).toEqual([]);
  });
});

describe('a note', () => {
  it.each([
    ['emoji', '⛷️ 👨‍👩‍👧 🇦🇹'],
    ['1,000 code points outside the BMP', '🎿'.repeat(1000)],
    ['a leading U+FFFD', '\uFFFD{"text":"pasted"}'],
    ['only U+FFFC, which iOS dictation inserts', '\uFFFC'],
    ['NUL', 'before\0after'],
    ['quotes and backslashes', `'single' "double" \\ \\u0041`],
    ['an unpaired surrogate', 'half of \uD83C'],
    ['only whitespace', ' \r\n\t'],
  ])('with %s survives a restart', async (_, text) => {
    const app = await launchOfflineRuntime();

    app.actions.saveNote('solden', text);
    await app.restartProcess();

    expect(app.state.storageProblem).toBeNull();
    expect(app.state.user.notes).toEqual({ solden: text });
  });

  it('leaves its text nowhere in the database file once deleted', async () => {
    const app = await launchOfflineRuntime();
    app.actions.saveNote('solden', 'Door code 4711. '.repeat(60));
    await app.waitUntilIdle();
    expect(app.phone.databaseFile.containsText('Door code 4711')).toBe(true);

    app.actions.saveNote('solden', '');
    await app.waitUntilIdle();

    expect(app.phone.databaseFile.containsText('Door code 4711')).toBe(false);
  });
});

describe('a failed read', () => {
  async function launchWithFailedRead() {
    const app = await launchWithSavedNote();
    await app.restartProcess(() => app.phone.databaseFile.setFault('read-error'));
    app.phone.databaseFile.setFault(null);
    expect(app.state.storageProblem).toBe('readFailed');
    return app;
  }

  it('followed by an edit and a restart has erased nothing', async () => {
    const app = await launchWithFailedRead();

    app.actions.toggleFavourite('zermatt');
    await app.restartProcess();

    expect(app.state.user.notes).toEqual({ solden: 'Saved earlier' });
  });

  it('can be retried, after which edits are saved again', async () => {
    const app = await launchWithFailedRead();

    await app.actions.retryStorage();
    app.actions.saveNote('zermatt', 'Saved later');
    await app.restartProcess();

    expect(app.state.user.notes).toEqual({ solden: 'Saved earlier', zermatt: 'Saved later' });
  });
});

describe('a failed save', () => {
  async function launchWithFailedSave() {
    const app = await launchWithSavedNote();
    app.phone.databaseFile.setFault('disk-full');
    app.actions.saveNote('zermatt', 'Typed on a full disk');
    await app.waitUntilIdle();
    expect(app.state.storageProblem).toBe('saveFailed');
    return app;
  }

  it('leaves the saved records intact', async () => {
    const app = await launchWithFailedSave();

    await app.restartProcess();

    expect(app.state.user.notes).toEqual({ solden: 'Saved earlier' });
  });

  it('is completed by the next successful save', async () => {
    const app = await launchWithFailedSave();
    app.phone.databaseFile.setFault(null);

    app.actions.toggleFavourite('solden');
    await app.restartProcess();

    expect(app.state.user.notes.zermatt).toBe('Typed on a full disk');
  });
});

describe.each([
  ['a newer format version', `json_set(store, '$[1].formatVersion', 99)`],
  ['truncated JSON', 'substr(store, 1, 200)'],
  ['JSON of another shape', `'{"notes":["Saved earlier"]}'`],
  ['tables in another layout', `json_set(store, '$[0]', json('["Saved earlier"]'))`],
])('a store with %s', (_, storeExpression) => {
  it('is reported and left alone if it holds the user records', async () => {
    const app = await launchWithSavedNote();
    const { databaseFile } = app.phone;
    databaseFile.executeSql(`UPDATE user SET store = ${storeExpression}`);
    const savedSql = databaseFile.dumpSql();

    await app.restartProcess();
    app.actions.toggleFavourite('zermatt');
    await app.waitUntilIdle();

    expect(app.state.storageProblem).toBe('readFailed');
    expect(databaseFile.dumpSql()).toBe(savedSql);
  });

  it('is fetched again without a warning if it holds the cache', async () => {
    const app = await launchRuntime();
    await app.phone.clock.advanceBy(MINUTE_MS);
    app.phone.databaseFile.executeSql(`UPDATE cache SET store = ${storeExpression}`);

    await app.restartProcess();

    expect(app.state.storageProblem).toBeNull();
    expect(app.state.conditions.solden?.fetchedAt).toBe('2027-01-08T09:01:00.000Z');
  });
});
