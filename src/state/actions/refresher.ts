import keyBy from 'lodash/keyBy';
import pickBy from 'lodash/pickBy';
import { isStale, mergeConditions } from '../../domain/conditions';
import { HOUR_MS, MINUTE_MS } from '../../domain/dates';
import type { ResortId } from '../../domain/resort';
import type { ForecastBatch, ForecastOptions, ForecastRequest } from '../../ports';
import { selectRefreshTargets } from '../selectors/refresh';
import type { ActionContext } from './context';

const AUTOMATIC_MAX_AGE_MS = 3 * HOUR_MS;
const MANUAL_MAX_AGE_MS = 10 * MINUTE_MS;

export type Refresher = {
  /** Fetches the targets that are over 3 hours old. */
  refreshStale(options: { retriesFailed: boolean }): Promise<void>;
  /** Fetches the targets that are over 10 minutes old. */
  refreshOnRequest: () => Promise<void>;
  /** Drops the requests that are not yet sent. Responses on their way are still saved. */
  cancelQueued(): void;
  /** Drops queued requests and ignores the responses on their way. */
  discardAll(): void;
};

function removeIds(ids: ReadonlySet<ResortId>, removedIds: readonly ResortId[]): Set<ResortId> {
  const remainingIds = new Set(ids);
  for (const id of removedIds) remainingIds.delete(id);
  return remainingIds;
}

export function createRefresher({ ports, appStore, cacheStore }: ActionContext): Refresher {
  let queueController = new AbortController();
  let responseController = new AbortController();

  function saveBatch(batch: ForecastBatch): void {
    const state = appStore.getState();
    const nowMs = ports.clock.getNowMs();
    const merged = batch.conditions.map((fetched) =>
      mergeConditions(state.conditions[fetched.resortId] ?? null, fetched, nowMs),
    );
    const mergedById = keyBy(merged, 'resortId');
    const fetchedIds = Object.keys(mergedById);
    cacheStore.saveConditions(merged);
    appStore.setState({
      nowMs,
      conditions: { ...state.conditions, ...mergedById },
      fallbackConditions: pickBy(state.fallbackConditions, (_, id) => !(id in mergedById)),
      pendingResortIds: removeIds(state.pendingResortIds, [
        ...fetchedIds,
        ...batch.failedResortIds,
      ]),
      failedResortIds: new Set([
        ...removeIds(state.failedResortIds, fetchedIds),
        ...batch.failedResortIds,
      ]),
    });
  }

  function showFallbackBatch(batch: ForecastBatch): void {
    appStore.setState(({ fallbackConditions }) => ({
      fallbackConditions: { ...fallbackConditions, ...keyBy(batch.conditions, 'resortId') },
    }));
  }

  function createOptions(onBatch: ForecastOptions['onBatch']): ForecastOptions {
    const responseSignal = responseController.signal;
    return {
      signal: queueController.signal,
      quotaLog: cacheStore.quotaLog,
      onBatch(batch) {
        if (!responseSignal.aborted) onBatch(batch);
      },
      onPause(resumesAtMs) {
        if (!responseSignal.aborted) appStore.setState({ resumesAtMs });
      },
    };
  }

  async function fetchConditions(requests: readonly ForecastRequest[]): Promise<void> {
    const responseSignal = responseController.signal;
    const unreportedIds = new Set(requests.map(({ resort }) => resort.id));
    appStore.setState(({ pendingResortIds }) => ({
      pendingResortIds: new Set([...pendingResortIds, ...unreportedIds]),
    }));

    const options = createOptions((batch) => {
      for (const { resortId } of batch.conditions) unreportedIds.delete(resortId);
      for (const resortId of batch.failedResortIds) unreportedIds.delete(resortId);
      saveBatch(batch);
      const failed = requests.filter(({ resort }) => batch.failedResortIds.includes(resort.id));
      if (failed.length === 0) return;
      void ports.fallbackForecast?.fetchConditions(failed, createOptions(showFallbackBatch));
    });
    await ports.forecast.fetchConditions(requests, options);
    if (responseSignal.aborted || !options.signal.aborted) return;

    appStore.setState(({ pendingResortIds }) => ({
      pendingResortIds: removeIds(pendingResortIds, [...unreportedIds]),
    }));
    // The user may have returned to the region whose requests were cancelled.
    await refreshTargets(AUTOMATIC_MAX_AGE_MS, { retriesFailed: false });
  }

  async function refreshTargets(
    maxAgeMs: number,
    options: { retriesFailed: boolean },
  ): Promise<void> {
    const state = appStore.getState();
    if (!state.isOnline) return;
    const nowMs = ports.clock.getNowMs();
    const requests = selectRefreshTargets(state)
      .filter(({ id }) => !state.pendingResortIds.has(id))
      .filter(({ id }) => options.retriesFailed || !state.failedResortIds.has(id))
      .map((resort) => ({ resort, cached: state.conditions[resort.id] ?? null }))
      .filter(({ cached }) => cached === null || isStale(cached, nowMs, maxAgeMs));
    if (requests.length > 0) await fetchConditions(requests);
  }

  function cancelQueued(): void {
    queueController.abort();
    queueController = new AbortController();
  }

  return {
    refreshStale: (options) => refreshTargets(AUTOMATIC_MAX_AGE_MS, options),
    refreshOnRequest: () => refreshTargets(MANUAL_MAX_AGE_MS, { retriesFailed: true }),
    cancelQueued,
    discardAll() {
      responseController.abort();
      responseController = new AbortController();
      cancelQueued();
    },
  };
}
