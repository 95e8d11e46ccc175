import { useLayoutEffect, useRef } from 'react';
import type { ListHandle } from '../../ports';
import type { AppState } from '../../state/appState';
import { useAppState } from '../../state/hooks';
import { selectRegionId, selectTrip, selectWeights } from '../../state/selectors/preferences';

/** Leaves out "Include smaller hills", whose button is at the end of the list. */
function selectRankingCriteria(state: AppState): string {
  const { includesSmallHills, ...filters } = state.user.filters;
  return JSON.stringify([
    selectRegionId(state),
    selectTrip(state),
    selectWeights(state),
    state.user.startTown,
    filters,
  ]);
}

/** Returns a list ref. The list returns to rank 1 when the user changes what is ranked, or how. */
export function useScrollReset(): (list: ListHandle | null) => void {
  const listRef = useRef<ListHandle>(null);
  const criteria = useAppState(selectRankingCriteria);

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  return (list) => {
    listRef.current = list;
  };
}
