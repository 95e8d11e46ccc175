import { createContext, useContext } from 'react';
import { useStore } from 'zustand/react';
import type { Ports } from '../ports';
import type { Actions, AppRuntime } from './appRuntime';
import type { Selector } from './selectors/createSelector';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (runtime === null) throw new Error('AppRuntimeContext has no provider');
  return runtime;
}

/** Re-renders when the result of `selector` changes by identity. */
export function useAppState<Result>(selector: Selector<Result>): Result {
  return useStore(useAppRuntime().appStore, selector);
}

export function useActions(): Actions {
  return useAppRuntime().actions;
}

export function usePorts(): Ports {
  return useAppRuntime().ports;
}
