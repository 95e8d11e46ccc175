import { useCallback } from 'react';
import type { ResortId } from '../domain/resort';
import type { Surroundings } from '../domain/surroundings';
import { usePorts } from './hooks';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';

export function useSurroundings(resortId: ResortId): AsyncValue<Surroundings> {
  const { catalog } = usePorts();
  return useAsyncValue(useCallback(() => catalog.loadSurroundings(resortId), [catalog, resortId]));
}
