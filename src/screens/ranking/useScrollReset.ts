import { useLayoutEffect, useRef } from 'react';
import type { ListHandle, ListProps } from '../../ports';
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

/** Returns list props that scroll to rank 1 when the user changes what is ranked, or how. */
export function useScrollReset(): Pick<ListProps<unknown>, 'ref' | 'onScroll'> {
  const listRef = useRef<ListHandle>(null);
  const offsetRef = useRef(0);
  const criteria = useAppState(selectRankingCriteria);

  useLayoutEffect(() => {
    // Scrolling forces a synchronous layout, even if the offset does not change.
    if (offsetRef.current > 0) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  return {
    ref: (list) => {
      listRef.current = list;
    },
    onScroll: ({ nativeEvent }) => {
      offsetRef.current = nativeEvent.contentOffset.y;
    },
  };
}
