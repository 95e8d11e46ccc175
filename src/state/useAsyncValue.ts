import { useEffect, useState } from 'react';

export type AsyncValue<Value> =
  { kind: 'loading' } | { kind: 'failed'; retry: () => void } | { kind: 'loaded'; value: Value };

/** Calls `load` on mount and whenever its identity changes, so `load` must be memoized. */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const [settled, setSettled] = useState<{ load: typeof load; result: AsyncValue<Value> }>();

  useEffect(() => {
    let isCurrent = true;
    function setResult(result: AsyncValue<Value>): void {
      if (isCurrent) setSettled({ load, result });
    }
    function startLoad(): void {
      load().then(
        (value) => setResult({ kind: 'loaded', value }),
        () => setResult({ kind: 'failed', retry: startLoad }),
      );
    }
    startLoad();
    return () => {
      isCurrent = false;
    };
  }, [load]);

  return settled?.load === load ? settled.result : { kind: 'loading' };
}
