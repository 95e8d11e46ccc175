import type { Persister, Persists } from 'tinybase/persisters';
import type { StorePersister } from '../ports';
import type { SerialQueue } from './serialQueue';

/** TinyBase reports this error when it loads from a storage that holds nothing yet. */
const EMPTY_STORAGE_MESSAGE = 'tinybase:1:null';

type PersisterOptions = {
  createPersister(onError: (error: unknown) => void): Persister<Persists.StoreOrMergeableStore>;
  enqueue: SerialQueue;
  /** Applies the writes of other tabs to the store. */
  autoLoads: boolean;
};

/** TinyBase resolves `load` and `save` even if they fail. This adapter returns the outcome. */
export function createStorePersister(options: PersisterOptions): StorePersister {
  const { enqueue, autoLoads } = options;
  let errorCount = 0;
  let isDestroyed = false;
  let queuedSave: Promise<'saved' | 'failed'> | null = null;
  const persister = options.createPersister((error) => {
    const isEmptyStorage = error instanceof Error && error.message === EMPTY_STORAGE_MESSAGE;
    if (!isEmptyStorage) errorCount += 1;
  });

  async function checkSuccess(operation: () => Promise<unknown>): Promise<boolean> {
    if (isDestroyed) return false;
    const previousErrorCount = errorCount;
    await operation();
    return errorCount === previousErrorCount;
  }

  return {
    load: () =>
      enqueue(async () => {
        const load = (): Promise<unknown> =>
          autoLoads ? persister.startAutoLoad() : persister.load();
        return (await checkSuccess(load)) ? 'loaded' : 'failed';
      }),
    save() {
      // A save writes the whole store, so one that has not started covers later changes too.
      queuedSave ??= enqueue(async () => {
        queuedSave = null;
        return (await checkSuccess(() => persister.save())) ? 'saved' : 'failed';
      });
      return queuedSave;
    },
    async destroy() {
      await enqueue(() => {
        isDestroyed = true;
        return persister.destroy();
      });
    },
  };
}
