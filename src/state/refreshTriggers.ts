import { MINUTE_MS, SECOND_MS } from '../domain/dates';
import type { Unsubscribe } from '../ports';
import type { CatalogActions } from './actions/catalogActions';
import type { ActionContext } from './actions/context';
import type { LocationActions } from './actions/locationActions';
import type { Refresher } from './actions/refresher';
import type { AppState } from './appState';
import { createRetryBackoff } from './retryBackoff';
import { selectOpenRegionId, selectRefreshTargets } from './selectors/refresh';

const POLL_INTERVAL_MS = 5 * MINUTE_MS;
const RECHECK_DELAY_MS = 30 * SECOND_MS;

/** Refreshes on return, on reconnect, when the targets change and while the app stays open. */
export function startRefreshTriggers(
  { ports, appStore }: ActionContext,
  refresher: Refresher,
  actions: CatalogActions & LocationActions,
): Unsubscribe {
  const { clock, connectivity, lifecycle, locale } = ports;
  const backoff = createRetryBackoff();
  let regionId = selectOpenRegionId(appStore.getState());
  let targets = selectRefreshTargets(appStore.getState());
  let cancelPoll = clock.startTimer(POLL_INTERVAL_MS, pollConditions);

  function schedulePoll(delayMs: number): void {
    cancelPoll();
    cancelPoll = clock.startTimer(delayMs, pollConditions);
  }

  /** The poll interval, shortened so that a poll coincides with the end of a quota pause. */
  function getPollDelayMs(): number {
    const pauseMs = (appStore.getState().resumesAtMs ?? 0) - clock.getNowMs();
    return pauseMs > 0 ? Math.min(pauseMs, POLL_INTERVAL_MS) : POLL_INTERVAL_MS;
  }

  function pollConditions(): void {
    // Requests that were in flight across a suspension or a network change are likely to fail.
    const hadPendingRequests = appStore.getState().pendingResortIds.size > 0;
    appStore.setState({ nowMs: clock.getNowMs() });
    const hasFailures = appStore.getState().failedResortIds.size > 0;
    if (!hasFailures) backoff.reset();
    void refresher.refreshStale({
      retriesFailed: hasFailures && backoff.claimRetry(clock.getNowMs()),
    });
    schedulePoll(Math.min(getPollDelayMs(), hadPendingRequests ? RECHECK_DELAY_MS : Infinity));
  }

  function handleStateChange(state: AppState, previous: AppState): void {
    if (state.resumesAtMs !== null && state.resumesAtMs !== previous.resumesAtMs) {
      schedulePoll(getPollDelayMs());
    }

    const nextRegionId = selectOpenRegionId(state);
    const nextTargets = selectRefreshTargets(state);
    const hasRegionChanged = nextRegionId !== regionId;
    if (!hasRegionChanged && nextTargets === targets) return;
    regionId = nextRegionId;
    targets = nextTargets;
    if (hasRegionChanged) {
      refresher.cancelQueued();
      void actions.loadRegions([regionId]);
    }
    void refresher.refreshStale({ retriesFailed: hasRegionChanged });
  }

  const subscriptions = [
    appStore.subscribe(handleStateChange),
    connectivity.subscribe((isOnline) => {
      if (isOnline === appStore.getState().isOnline) return;
      appStore.setState({ isOnline });
      backoff.reset();
      pollConditions();
    }),
    lifecycle.subscribeToForeground(() => {
      appStore.setState({ deviceLocale: locale.getDeviceLocale() });
      void actions.refreshPosition();
      backoff.reset();
      pollConditions();
    }),
  ];

  return () => {
    cancelPoll();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
