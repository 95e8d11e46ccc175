import { useState } from 'react';
import type { RankedResort } from '../../domain/scoring/rank';
import { useIsMotionReduced } from '../../ui/motion';

const SLIDE_DISTANCE = 18;

/** After a re-sort, a moved row slides in from the direction of its previous position. */
export function useSlideOffsets(
  rows: readonly RankedResort[],
): (row: RankedResort, index: number) => number {
  const isMotionReduced = useIsMotionReduced();
  const [order, setOrder] = useState({ latest: rows, previous: rows });
  if (order.latest !== rows) setOrder({ latest: rows, previous: order.latest });

  return (row, index) => {
    const previousIndex = order.previous.findIndex(
      ({ scored }) => scored.resort === row.scored.resort,
    );
    if (isMotionReduced || previousIndex === -1) return 0;
    return Math.sign(previousIndex - index) * SLIDE_DISTANCE;
  };
}
