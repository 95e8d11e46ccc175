import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { ResortId } from '../domain/resort';
import type { ScoredResort } from '../domain/scoring/scoreFactors';
import type { AppState } from './appState';
import { useActions, useAppState } from './hooks';
import { getRankingSelectors } from './selectors/ranking';
import { selectIsCatalogLoaded, selectResortsById } from './selectors/resorts';
import type { AsyncValue } from './useAsyncValue';

function selectScoredResort(state: AppState, resortId: ResortId): ScoredResort | undefined {
  const resort = selectResortsById(state).get(resortId);
  if (!resort) return undefined;
  const resorts = getRankingSelectors(resort.regionId).selectScoredResorts(state);
  return resorts.find((scored) => scored.resort === resort);
}

/** The scored records of those `resortIds` that the catalog has. Loads other regions as needed. */
export function useResorts(resortIds: readonly ResortId[]): AsyncValue<ScoredResort[]> {
  const { loadRegions } = useActions();
  const resorts = useAppState(
    useShallow((state: AppState) => resortIds.flatMap((id) => selectScoredResort(state, id) ?? [])),
  );
  const isCatalogLoaded = useAppState(selectIsCatalogLoaded);
  const hasCatalogFailed = useAppState((state) => state.hasCatalogFailed);
  const isComplete = isCatalogLoaded || resorts.length === resortIds.length;

  useEffect(() => {
    if (!isComplete) void loadRegions();
  }, [isComplete, loadRegions]);

  if (isComplete) return { kind: 'loaded', value: resorts };
  return hasCatalogFailed
    ? { kind: 'failed', retry: () => void loadRegions() }
    : { kind: 'loading' };
}
