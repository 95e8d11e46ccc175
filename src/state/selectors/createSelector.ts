import { createSelectorCreator, lruMemoize } from 'reselect';
import type { AppState } from '../appState';

export type Selector<Result> = (state: AppState) => Result;

// Keeps only the latest result. The default memoizer would keep one for every value of `nowMs`.
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<AppState>();
