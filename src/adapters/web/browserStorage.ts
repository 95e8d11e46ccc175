import { createLocalPersister } from 'tinybase/persisters/persister-browser';
import { createIndexedDbPersister } from 'tinybase/persisters/persister-indexed-db';
import type { Storage } from '../../ports';
import { createSerialQueue } from '../serialQueue';
import { createStorePersister } from '../storePersister';

/**
 * User records use localStorage, whose synchronous writes survive an immediate reload. The cache
 * uses IndexedDB, so that it cannot exhaust the localStorage quota.
 */
export const browserStorage: Storage = {
  createPersister: (name, store) =>
    createStorePersister({
      createPersister: (onError) =>
        name === 'user'
          ? createLocalPersister(store, 'where-to-ski.user', onError)
          : createIndexedDbPersister(store, 'where-to-ski.cache', undefined, onError),
      enqueue: createSerialQueue(),
      autoLoads: name === 'user',
    }),
  // Browsers compact their storage themselves and expose no API for it.
  compact: () => Promise.resolve('compacted'),
};
