import { createStore } from 'tinybase/store';
import { z } from 'zod/v3';
import type { Conditions } from '../../domain/conditions';
import type { ResortId } from '../../domain/resort';
import type { QuotaLog, Storage } from '../../ports';
import { CACHE_FORMAT_VERSION, decodeConditions, encodeConditions } from './cacheFormat';

const quotaEntriesSchema = z.array(z.object({ atMs: z.number(), units: z.number() }));

/** The saved weather. It is disposable: an unreadable cache starts empty and is overwritten. */
export type CacheStore = {
  quotaLog: QuotaLog;
  load(): Promise<void>;
  hasConditions(): boolean;
  readConditions(resortIds: readonly ResortId[]): Conditions[];
  saveConditions(batch: readonly Conditions[]): void;
  /** Keeps `quotaLog`, because the provider still counts that use. */
  clear(): Promise<'saved' | 'failed'>;
  destroy(): Promise<void>;
};

export function createCacheStore(storage: Storage): CacheStore {
  const store = createStore();
  const persister = storage.createPersister('cache', store);

  return {
    quotaLog: {
      readEntries: () => quotaEntriesSchema.safeParse(store.getValue('quotaEntries')).data ?? [],
      writeEntries(entries) {
        store.setValue('quotaEntries', [...entries]);
        void persister.save();
      },
    },
    async load() {
      await persister.load();
      if (store.getValue('formatVersion') === CACHE_FORMAT_VERSION) return;
      store.setContent([{}, { formatVersion: CACHE_FORMAT_VERSION }]);
    },
    hasConditions: () => store.hasTable('conditions'),
    readConditions: (resortIds) =>
      resortIds
        .filter((resortId) => store.hasRow('conditions', resortId))
        .flatMap(
          (resortId) => decodeConditions(resortId, store.getRow('conditions', resortId)) ?? [],
        ),
    saveConditions(batch) {
      store.transaction(() => {
        for (const conditions of batch) {
          store.setRow('conditions', conditions.resortId, encodeConditions(conditions));
        }
      });
      void persister.save();
    },
    clear() {
      store.delTable('conditions');
      return persister.save();
    },
    destroy: () => persister.destroy(),
  };
}
