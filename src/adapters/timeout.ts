import type { Clock } from '../ports';

/** Rejects if `promise` has not settled after `timeoutMs`. */
export function applyTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  clock: Clock,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () =>
      reject(new Error(`Timeout after ${timeoutMs} ms`)),
    );
    promise.then(resolve, reject).finally(cancelTimer);
  });
}
