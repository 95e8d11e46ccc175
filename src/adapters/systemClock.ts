import type { Clock } from '../ports';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  startTimer(delayMs, callback) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
