import times from 'lodash/times';
import type { ForecastSource } from '../../ports';
import { fetchBatch } from './fetchBatch';
import type { Transport } from './fetchJson';
import { createPacer } from './pacer';
import { createPauseNotifier } from './pauseNotifier';
import { planBatches, type Endpoint, type RequestBatch } from './request';
import { createTaskQueue } from './taskQueue';

const MAX_CONCURRENT_BATCHES = 4;

export type OpenMeteoSettings = Endpoint & Transport;

/** Create one source for the app: overlapping calls share its queue and its pauses. */
export function createOpenMeteoSource(settings: OpenMeteoSettings): ForecastSource {
  const queue = createTaskQueue(MAX_CONCURRENT_BATCHES);
  const pauseNotifier = createPauseNotifier();
  const pacer = createPacer(settings.clock, (resumesAtMs) =>
    pauseNotifier.setResumeTime(resumesAtMs),
  );

  return {
    async fetchConditions(requests, options) {
      const { signal, quotaLog } = options;
      if (signal.aborted || requests.length === 0) return;

      const batches = planBatches(requests, settings.clock.getNowMs());

      // The slot is held through the retry, so a failing server is not sent the whole queue.
      async function reportBatch(batch: RequestBatch): Promise<void> {
        const result = await fetchBatch(batch, { ...settings, pacer, signal, quotaLog });
        if (result !== null) options.onBatch(result);
      }

      // A worker queues one batch at a time, so a later call does not wait for all of this one.
      async function runWorker(): Promise<void> {
        for (let batch = batches.shift(); batch; batch = batches.shift()) {
          await queue.runTask(signal, () => reportBatch(batch));
        }
      }

      const finishSubscription = pauseNotifier.subscribe(options);
      await Promise.all(times(MAX_CONCURRENT_BATCHES, runWorker)).finally(finishSubscription);
    },
  };
}
