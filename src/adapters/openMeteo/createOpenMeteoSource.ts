import type { ForecastSource } from '../../ports';
import { fetchBatch } from './fetchBatch';
import type { Transport } from './fetchJson';
import { createPacer } from './pacer';
import { createPauseNotifier } from './pauseNotifier';
import { planBatches, type Endpoint } from './request';
import { createTaskQueue } from './taskQueue';

const MAX_CONCURRENT_BATCHES = 4;

export type OpenMeteoSettings = Endpoint & Transport;

/** Create one source for the app: overlapping calls share its queue and its pauses. */
export function createOpenMeteoSource(settings: OpenMeteoSettings): ForecastSource {
  const queue = createTaskQueue(MAX_CONCURRENT_BATCHES);
  const pauseNotifier = createPauseNotifier();
  const pacer = createPacer(settings.clock, pauseNotifier.setResumeTime);

  return {
    async fetchConditions(requests, { signal, quotaLog, onBatch, onPause }) {
      if (signal.aborted || requests.length === 0) return;

      const finishSubscription = pauseNotifier.subscribe({ signal, onPause });
      // A batch keeps its slot until its retry ends, so a failing server is not sent the whole queue.
      const tasks = planBatches(requests, settings.clock.getNowMs()).map((batch) =>
        queue.runTask(signal, async () => {
          const result = await fetchBatch(batch, { ...settings, pacer, signal, quotaLog });
          if (result !== null) onBatch(result);
        }),
      );
      await Promise.all(tasks).finally(finishSubscription);
    },
  };
}
