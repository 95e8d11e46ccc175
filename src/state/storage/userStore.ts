import assignWith from 'lodash/assignWith';
import isEqual from 'lodash/isEqual';
import { createStore, type Row, type Store } from 'tinybase/store';
import type { UserData } from '../../domain/userData';
import type { Ports } from '../../ports';
import type { AppStore } from '../appState';
import { createInitialContent, readUserData } from './userFormat';

type PreferenceName = 'settings' | 'weights' | 'filters' | 'party' | 'trip' | 'startTown';
type IdTableName = 'heldPasses' | 'favourites' | 'shortlist';

/** The saved user records. Every change is published to `AppState.user` and then saved. */
export type UserStore = {
  load(): Promise<void>;
  save(): Promise<void>;
  /** Runs `change` as one transaction. Calls may nest. */
  update(change: (store: Store) => void): void;
  /** Merges `changes` into a preference, or removes the preference if `changes` is `null`. */
  setPreference<Name extends PreferenceName>(
    name: Name,
    changes: Partial<UserData[Name]> | null,
  ): void;
  toggleId(tableName: IdTableName, id: string): void;
  /** Replaces the saved copy, even an unreadable one, with that of a fresh install. */
  clear(): Promise<void>;
  destroy(): Promise<void>;
};

/** Keeps the reference of each unchanged section, so that memoized selectors do not recompute. */
function reuseEqualSections(previous: UserData, next: UserData): UserData {
  return assignWith({ ...previous }, next, (previousValue: unknown, nextValue: unknown) =>
    isEqual(previousValue, nextValue) ? previousValue : nextValue,
  );
}

export function createUserStore(
  { storage, clock }: Pick<Ports, 'storage' | 'clock'>,
  appStore: AppStore,
): UserStore {
  const store = createStore().setContent(createInitialContent());
  const persister = storage.createPersister('user', store);
  // False until the saved copy has been read, because a save would overwrite it.
  let canSave = false;
  let isLoading = false;

  function publishUserData(): boolean {
    const result = readUserData(store.getContent());
    if (result.kind !== 'read') return false;
    appStore.setState(({ user }) => ({ user: reuseEqualSections(user, result.user) }));
    return true;
  }

  /** Loads into an empty store, because TinyBase silently skips tables of an unknown layout. */
  async function loadIntoEmptyStore(): Promise<boolean> {
    isLoading = true;
    store.setContent([{}, {}]);
    const result = await persister.load();
    isLoading = false;
    if (result === 'failed') return false;
    if (!store.hasTables() && !store.hasValues()) store.setContent(createInitialContent());
    return publishUserData();
  }

  async function load(): Promise<void> {
    if (isLoading) return;
    const previousContent = store.getContent();
    canSave = await loadIntoEmptyStore();
    if (!canSave) store.setContent(previousContent);
    appStore.setState({ storageProblem: canSave ? null : 'readFailed' });
  }

  async function save(): Promise<void> {
    if (!canSave) return;
    const storageProblem = (await persister.save()) === 'failed' ? 'saveFailed' : null;
    if (storageProblem !== appStore.getState().storageProblem)
      appStore.setState({ storageProblem });
  }

  function update(change: (store: Store) => void): void {
    store.transaction(() => change(store));
    void save();
  }

  // This listener also receives the writes of other browser tabs.
  store.addTablesListener(() => {
    if (isLoading || publishUserData()) return;
    canSave = false;
    appStore.setState({ storageProblem: 'readFailed' });
  });

  return {
    load,
    save,
    update,
    setPreference(name, changes) {
      update(() => {
        if (changes === null) store.delRow('preferences', name);
        else store.setPartialRow('preferences', name, changes as Row);
      });
    },
    toggleId(tableName, id) {
      update(() => {
        if (store.hasRow(tableName, id)) store.delRow(tableName, id);
        else store.setRow(tableName, id, { addedAt: new Date(clock.getNowMs()).toISOString() });
      });
    },
    async clear() {
      store.setContent(createInitialContent());
      canSave = true;
      await save();
    },
    destroy: () => persister.destroy(),
  };
}
