import { waitUnlessAborted } from './waitUnlessAborted';

export type TaskQueue = {
  /** Resolves when `task` has finished, or when `signal` aborts before it starts. */
  runTask(signal: AbortSignal, task: () => Promise<void>): Promise<void>;
};

/** Starts tasks in the order of arrival, with at most `maxRunningCount` running at once. */
export function createTaskQueue(maxRunningCount: number): TaskQueue {
  const waiters = new Set<(hasSlot: true) => void>();
  let runningCount = 0;

  function grantSlots(): void {
    for (const grantSlot of waiters) {
      if (runningCount === maxRunningCount) return;
      waiters.delete(grantSlot);
      runningCount += 1;
      grantSlot(true);
    }
  }

  return {
    async runTask(signal, task) {
      const hasSlot = await waitUnlessAborted<true>(signal, (grantSlot) => {
        waiters.add(grantSlot);
        grantSlots();
        return () => waiters.delete(grantSlot);
      });
      if (!hasSlot) return;

      try {
        await task();
      } finally {
        runningCount -= 1;
        grantSlots();
      }
    },
  };
}
