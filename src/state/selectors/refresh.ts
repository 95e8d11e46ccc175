import min from 'lodash/min';
import { findCommonRegionId, type RegionId } from '../../domain/regions';
import type { Resort } from '../../domain/resort';
import type { AppState } from '../appState';
import { createSelector, type Selector } from './createSelector';
import { selectRegionId } from './preferences';
import { selectIsListed, selectRegionResorts, selectResortsById } from './resorts';

export type RefreshStatus = {
  resortCount: number;
  pendingCount: number;
  failedCount: number;
  /** The oldest fetch time among the resorts; `null` if none has conditions. */
  fetchedAtMs: number | null;
  usesFallback: boolean;
};

const selectOpenResorts: Selector<Resort[]> = createSelector(
  [(state) => state.openResortIds, selectResortsById],
  (resortIds, resortsById) => resortIds.flatMap((resortId) => resortsById.get(resortId) ?? []),
);

/** The region whose scores are on screen. Detail can show a resort outside the selected region. */
export function selectOpenRegionId(state: AppState): RegionId {
  return findCommonRegionId(selectOpenResorts(state)) ?? selectRegionId(state);
}

/** The resorts to keep fresh, in catalog order. The user's position has no effect on them. */
export const selectRefreshTargets: Selector<Resort[]> = createSelector(
  [
    (state) => selectRegionResorts(state, selectOpenRegionId(state)),
    selectIsListed,
    selectOpenResorts,
  ],
  (resorts, isListed, openResorts) => [...new Set([...resorts.filter(isListed), ...openResorts])],
);

export const selectRefreshStatus: Selector<RefreshStatus> = createSelector(
  [
    selectRefreshTargets,
    (state) => state.conditions,
    (state) => state.fallbackConditions,
    (state) => state.pendingResortIds,
    (state) => state.failedResortIds,
  ],
  (resorts, conditions, fallbackConditions, pendingIds, failedIds) => {
    const fetchedAt = min(resorts.flatMap(({ id }) => conditions[id]?.fetchedAt ?? []));
    return {
      resortCount: resorts.length,
      pendingCount: resorts.filter(({ id }) => pendingIds.has(id)).length,
      failedCount: resorts.filter(({ id }) => failedIds.has(id)).length,
      fetchedAtMs: fetchedAt === undefined ? null : Date.parse(fetchedAt),
      usesFallback: resorts.some(({ id }) => id in fallbackConditions),
    };
  },
);
