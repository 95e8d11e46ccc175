import type { SQLiteDatabase } from 'expo-sqlite';
import noop from 'lodash/noop';
import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';
import type { Storage } from '../../ports';
import { createSerialQueue } from '../serialQueue';
import { createStorePersister } from '../storePersister';

/** Keeps each store as JSON in its own table, so that a user edit does not rewrite the cache. */
export function createSqliteStorage(database: SQLiteDatabase): Storage {
  // One queue for the connection, because VACUUM fails while a transaction is open.
  const enqueue = createSerialQueue();
  // By default SQLite leaves deleted text, such as a note, in the free pages of the file.
  enqueue(() => database.execAsync('PRAGMA secure_delete = ON')).catch(noop);

  return {
    createPersister: (name, store) =>
      createStorePersister({
        createPersister: (onError) =>
          createExpoSqlitePersister(store, database, name, undefined, onError),
        enqueue,
        autoLoads: false,
      }),
    compact: () =>
      enqueue(() => database.execAsync('VACUUM')).then(
        () => 'compacted',
        () => 'failed',
      ),
  };
}
