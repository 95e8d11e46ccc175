import { describe, expect, it } from '@jest/globals';
import { createStore } from 'tinybase/store';
import { createSqliteStorage } from '../../../src/adapters/phone/sqliteStorage';
import type { Storage, StoreName } from '../../../src/ports';
import { createSqliteFile, type SqliteFile } from '../../support/sqliteFile';

function openStore(storage: Storage, name: StoreName = 'user') {
  const store = createStore();
  const persister = storage.createPersister(name, store);
  function saveText(text: string) {
    store.setValue('text', text);
    return persister.save();
  }
  return { store, persister, saveText };
}

function openNewDatabase() {
  const file = createSqliteFile();
  const storage = createSqliteStorage(file.openConnection());
  return { file, storage, ...openStore(storage) };
}

/** Reads through a new connection, which sees only committed data. */
async function readSavedText(file: SqliteFile, name: StoreName = 'user') {
  const { store, persister } = openStore(createSqliteStorage(file.openConnection()), name);
  expect(await persister.load()).toBe('loaded');
  return store.getValue('text');
}

describe('loading from SQLite', () => {
  it('counts a new database as loaded', async () => {
    expect(await openNewDatabase().persister.load()).toBe('loaded');
  });

  it('fails on a read error, and succeeds once it has passed', async () => {
    const { file, persister } = openNewDatabase();

    file.setFault('read-error');
    expect(await persister.load()).toBe('failed');

    file.setFault(null);
    expect(await persister.load()).toBe('loaded');
  });

  it('fails on corrupt JSON, and leaves it in the file', async () => {
    const { file, persister, saveText } = openNewDatabase();
    await saveText('saved');
    file.executeSql('UPDATE user SET store = substr(store, 2)');
    const corruptSql = file.dumpSql();

    expect(await persister.load()).toBe('failed');
    expect(file.dumpSql()).toBe(corruptSql);
  });
});

describe('saving to SQLite', () => {
  it('writes nothing until save is called', async () => {
    const { file, store, persister } = openNewDatabase();
    await persister.load();

    store.setValue('text', 'unsaved');
    await persister.destroy();

    expect(await readSavedText(file)).toBeUndefined();
  });

  it('keeps the user store and the cache apart when both save at once', async () => {
    const { file, storage, saveText } = openNewDatabase();

    await Promise.all([saveText('note'), openStore(storage, 'cache').saveText('weather')]);

    expect(await readSavedText(file, 'user')).toBe('note');
    expect(await readSavedText(file, 'cache')).toBe('weather');
  });

  it('keeps the last of many overlapping saves', async () => {
    const { file, saveText } = openNewDatabase();
    const saves = [];

    for (let index = 1; index <= 200; index += 1) {
      saves.push(saveText(`edit ${index}`));
      // Lets the save in progress advance, so that edits arrive at each of its stages.
      await Promise.resolve();
    }

    expect(new Set(await Promise.all(saves))).toEqual(new Set(['saved']));
    expect(await readSavedText(file)).toBe('edit 200');
  });

  it('fails when the database cannot grow, and keeps the previous content', async () => {
    const { file, saveText } = openNewDatabase();
    await saveText('saved');
    file.executeSql('PRAGMA max_page_count = 4');

    expect(await saveText('x'.repeat(100_000))).toBe('failed');
    expect(await readSavedText(file)).toBe('saved');
  });
});

describe('destroying a SQLite persister', () => {
  it('completes the pending save first', async () => {
    const { file, persister, saveText } = openNewDatabase();

    void saveText('last edit');
    await persister.destroy();

    expect(await readSavedText(file)).toBe('last edit');
  });

  it('makes a later save fail without rejecting', async () => {
    const { persister, saveText } = openNewDatabase();

    await persister.destroy();

    expect(await saveText('too late')).toBe('failed');
  });
});

describe('compacting a SQLite database', () => {
  it('removes deleted text from the free pages', async () => {
    const { file, storage, saveText } = openNewDatabase();
    await saveText('Door code 4711. '.repeat(1000));
    file.executeSql('PRAGMA secure_delete = OFF');
    await saveText('');
    expect(file.containsText('Door code 4711')).toBe(true);

    expect(await storage.compact()).toBe('compacted');
    expect(file.containsText('Door code 4711')).toBe(false);
  });

  it('waits for the transaction of a save in progress', async () => {
    const { storage, saveText } = openNewDatabase();

    const results = await Promise.all([saveText('saved'), storage.compact()]);

    expect(results).toEqual(['saved', 'compacted']);
  });

  it('fails without rejecting when the disk is full', async () => {
    const { file, storage } = openNewDatabase();
    file.setFault('disk-full');

    expect(await storage.compact()).toBe('failed');
  });
});
