import type { ForecastOptions } from '../../ports';

type Subscriber = Pick<ForecastOptions, 'signal' | 'onPause'>;

export type PauseNotifier = {
  /** Reports `resumesAtMs` to every subscriber if it has changed. */
  setResumeTime(resumesAtMs: number | null): void;
  /**
   * Returns the function to call when the subscriber's batches have finished. A subscriber that
   * finishes during a pause still receives the closing `null`: at once if it was aborted, and
   * otherwise when the pause ends, so that the app can say when failed resorts can be retried.
   */
  subscribe(subscriber: Subscriber): () => void;
};

export function createPauseNotifier(): PauseNotifier {
  const subscriptions = new Set<{ subscriber: Subscriber; isFinished: boolean }>();
  let currentResumesAtMs: number | null = null;

  return {
    setResumeTime(resumesAtMs) {
      if (resumesAtMs === currentResumesAtMs) return;
      currentResumesAtMs = resumesAtMs;
      for (const subscription of [...subscriptions]) {
        if (subscription.isFinished && resumesAtMs === null) subscriptions.delete(subscription);
        subscription.subscriber.onPause(resumesAtMs);
      }
    },

    subscribe(subscriber) {
      const subscription = { subscriber, isFinished: false };
      subscriptions.add(subscription);
      if (currentResumesAtMs !== null) subscriber.onPause(currentResumesAtMs);

      function handleAbort(): void {
        if (subscriptions.delete(subscription) && currentResumesAtMs !== null)
          subscriber.onPause(null);
      }
      subscriber.signal.addEventListener('abort', handleAbort, { once: true });

      return () => {
        subscription.isFinished = true;
        if (currentResumesAtMs !== null) return;
        subscriptions.delete(subscription);
        subscriber.signal.removeEventListener('abort', handleAbort);
      };
    },
  };
}
