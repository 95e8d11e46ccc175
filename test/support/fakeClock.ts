import minBy from 'lodash/minBy';
import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Clock } from '../../src/ports';

export type FakeClock = Clock & {
  /** Fires the timers that fall due in order, and settles promises before and after each. */
  advanceBy(durationMs: number): Promise<void>;
  /** Sets the wall clock, as a user would. Pending timers keep their remaining delay. */
  setNowMs(nowMs: number): void;
  countPendingTimers(): number;
};

type Timer = { dueAtElapsedMs: number; callback(): void };

export function createFakeClock(initialNowMs: number): FakeClock {
  const timers = new Set<Timer>();
  let originMs = initialNowMs;
  let elapsedMs = 0;

  function findNextTimer(endElapsedMs: number): Timer | undefined {
    const dueTimers = [...timers].filter(({ dueAtElapsedMs }) => dueAtElapsedMs <= endElapsedMs);
    return minBy(dueTimers, 'dueAtElapsedMs');
  }

  return {
    getNowMs: () => originMs + elapsedMs,

    startTimer(delayMs, callback) {
      const timer = { dueAtElapsedMs: elapsedMs + Math.max(0, delayMs), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    async advanceBy(durationMs) {
      const endElapsedMs = elapsedMs + durationMs;
      await flushPromises();
      for (let timer = findNextTimer(endElapsedMs); timer; timer = findNextTimer(endElapsedMs)) {
        timers.delete(timer);
        elapsedMs = timer.dueAtElapsedMs;
        timer.callback();
        await flushPromises();
      }
      elapsedMs = endElapsedMs;
    },

    setNowMs(nowMs) {
      originMs = nowMs - elapsedMs;
    },

    countPendingTimers: () => timers.size,
  };
}
