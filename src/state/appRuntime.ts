import type { Ports, Unsubscribe } from '../ports';
import { createAddressActions, type AddressActions } from './actions/addressActions';
import { createCatalogActions, type CatalogActions } from './actions/catalogActions';
import { createLocationActions, type LocationActions } from './actions/locationActions';
import { createPreferenceActions, type PreferenceActions } from './actions/preferenceActions';
import { createRecordActions, type RecordActions } from './actions/recordActions';
import { createRefresher } from './actions/refresher';
import { createWeightActions, type WeightActions } from './actions/weightActions';
import { createAppStore, INITIAL_SESSION_STATE, type AppStore } from './appState';
import { startRefreshTriggers } from './refreshTriggers';
import { selectRegionId } from './selectors/preferences';
import { createCacheStore } from './storage/cacheStore';
import { createUserStore } from './storage/userStore';

export type Actions = AddressActions &
  CatalogActions &
  LocationActions &
  PreferenceActions &
  RecordActions &
  WeightActions & {
    /** Pull to refresh: updates the conditions and the position. */
    refreshNow: () => Promise<void>;
    /** Repeats the read or the save that failed. */
    retryStorage: () => Promise<void>;
    clearAllData: () => Promise<'cleared' | 'failed'>;
  };

/** The whole app without its screens. */
export type AppRuntime = {
  ports: Ports;
  appStore: AppStore;
  actions: Actions;
  /** Resolves once the saved data is read. The selected region then loads and refreshes. */
  start(): Promise<void>;
  /** Stops refreshing and completes the pending saves. */
  stop(): Promise<void>;
};

export function createAppRuntime(ports: Ports): AppRuntime {
  const appStore = createAppStore(ports);
  const userStore = createUserStore(ports, appStore);
  const cacheStore = createCacheStore(ports.storage);
  const context = { ports, appStore, userStore, cacheStore };
  const refresher = createRefresher(context);
  const subscriptions: Unsubscribe[] = [];
  let isStopped = false;

  const actions: Actions = {
    ...createAddressActions(context),
    ...createCatalogActions(context),
    ...createLocationActions(context),
    ...createPreferenceActions(context),
    ...createRecordActions(context),
    ...createWeightActions(context),
    async refreshNow() {
      void actions.refreshPosition();
      const isOnline = await ports.connectivity.checkOnline();
      appStore.setState({ isOnline, nowMs: ports.clock.getNowMs() });
      await refresher.refreshOnRequest();
    },
    retryStorage: () =>
      appStore.getState().storageProblem === 'readFailed' ? userStore.load() : userStore.save(),
    async clearAllData() {
      actions.disableLocation();
      const saves = Promise.all([cacheStore.clear(), userStore.clear()]);
      // This follows the reset of the user data, which can itself trigger a refresh.
      refresher.discardAll();
      appStore.setState(INITIAL_SESSION_STATE);
      const [cacheResult] = await saves;
      const compactResult = await ports.storage.compact();
      const hasFailed =
        cacheResult === 'failed' ||
        compactResult === 'failed' ||
        appStore.getState().storageProblem !== null;
      // Like a fresh install, the app now fetches the default region.
      void refresher.refreshStale({ retriesFailed: true });
      return hasFailed ? 'failed' : 'cleared';
    },
  };

  return {
    ports,
    appStore,
    actions,
    async start() {
      const [isOnline, initialUrl] = await Promise.all([
        ports.connectivity.checkOnline(),
        ports.links.getInitialUrl(),
        userStore.load(),
        cacheStore.load(),
      ]);
      if (isStopped) return;
      if (initialUrl !== null) actions.applyAddress(initialUrl);
      appStore.setState({ isOnline });
      subscriptions.push(
        startRefreshTriggers(context, refresher, actions),
        ports.links.subscribeToUrls(actions.applyAddress),
      );
      void actions.refreshPosition();
      void actions.loadRegions([selectRegionId(appStore.getState())]);
    },
    async stop() {
      isStopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      refresher.discardAll();
      await Promise.all([userStore.destroy(), cacheStore.destroy()]);
    },
  };
}
