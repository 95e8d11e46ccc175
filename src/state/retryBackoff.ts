import { HOUR_MS, MINUTE_MS } from '../domain/dates';

const FIRST_DELAY_MS = 5 * MINUTE_MS;
const MAX_DELAY_MS = 3 * HOUR_MS;

export type RetryBackoff = {
  /** Returns whether a retry is due at `nowMs`. If it is, the delay before the next one doubles. */
  claimRetry(nowMs: number): boolean;
  reset(): void;
};

/** Failed requests use quota too, so retrying at a fixed rate would exhaust it during an outage. */
export function createRetryBackoff(): RetryBackoff {
  let lastRetry: { atMs: number; delayMs: number } | null = null;
  return {
    claimRetry(nowMs) {
      // The absolute value keeps a clock that was set back from blocking retries.
      if (lastRetry && Math.abs(nowMs - lastRetry.atMs) < lastRetry.delayMs) return false;
      const delayMs = lastRetry ? Math.min(2 * lastRetry.delayMs, MAX_DELAY_MS) : FIRST_DELAY_MS;
      lastRetry = { atMs: nowMs, delayMs };
      return true;
    },
    reset() {
      lastRetry = null;
    },
  };
}
