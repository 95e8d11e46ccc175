/**
 * Resolves with the value that `startWait` delivers, or with `null` once `signal` aborts.
 * `startWait` returns the function that cancels its wait.
 */
export function waitUnlessAborted<Value>(
  signal: AbortSignal,
  startWait: (deliver: (value: Value) => void) => () => void,
): Promise<Value | null> {
  if (signal.aborted) return Promise.resolve(null);

  return new Promise((resolve) => {
    let cancelWait: (() => void) | null = null;

    function handleAbort(): void {
      cancelWait?.();
      resolve(null);
    }

    signal.addEventListener('abort', handleAbort, { once: true });
    cancelWait = startWait((value) => {
      signal.removeEventListener('abort', handleAbort);
      resolve(value);
    });
  });
}
