import type { ActiveFilter } from '../domain/filters';
import type { RankedResort } from '../domain/scoring/rank';
import type { ScoredResort } from '../domain/scoring/scoreFactors';
import type { Factor, Weights } from '../domain/weights';
import { useAppState } from './hooks';
import { selectRankingSelectors } from './selectors/ranking';

/** The rows of the selected region, filtered and in rank order. */
export function useRanking(): RankedResort[] {
  return useAppState((state) => selectRankingSelectors(state).selectRows(state));
}

export function useUnlistedResorts(): ScoredResort[] {
  return useAppState((state) => selectRankingSelectors(state).selectUnlistedResorts(state));
}

export function useListedResorts(): ScoredResort[] {
  return useAppState((state) => selectRankingSelectors(state).selectListedResorts(state));
}

export function useVisibleResorts(): ScoredResort[] {
  return useAppState((state) => selectRankingSelectors(state).selectVisibleResorts(state));
}

export function useActiveFilters(): ActiveFilter[] {
  return useAppState((state) => selectRankingSelectors(state).selectActiveFilters(state));
}

export function useActiveFactors(): readonly Factor[] {
  return useAppState((state) => selectRankingSelectors(state).selectActiveFactors(state));
}

export function useEffectiveWeights(): Weights {
  return useAppState((state) => selectRankingSelectors(state).selectEffectiveWeights(state));
}

/** Unlike `useRanking().length`, this does not re-render when only the order changes. */
export function useRowCount(): number {
  return useAppState((state) => selectRankingSelectors(state).selectRows(state).length);
}
