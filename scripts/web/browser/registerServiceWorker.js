// Inlined into the built index.html. Installing the worker downloads the whole site, so
// registration waits until the app's own requests have stopped.
const MIN_IDLE_MS = 2000;

/** Resolves when no request has completed for `idleMs`. */
function waitForNetworkIdle(idleMs) {
  return new Promise((resolve) => {
    let timer = setTimeout(handleIdle, idleMs);
    const observer = new PerformanceObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(handleIdle, idleMs);
    });
    observer.observe({ type: 'resource' });

    function handleIdle() {
      observer.disconnect();
      resolve();
    }
  });
}

async function installLatestRelease() {
  try {
    const registration = await navigator.serviceWorker.register('/service-worker.js');
    await registration.update();
  } catch {
    // Expected while offline. The next return to the tab or reconnection retries.
  }
}

if ('serviceWorker' in navigator) {
  window.addEventListener('load', async () => {
    // Requests in flight cannot be observed, but none should take longer than the page load did.
    const loadDurationMs = performance.now();
    await waitForNetworkIdle(Math.max(MIN_IDLE_MS, loadDurationMs));

    installLatestRelease();
    window.addEventListener('online', installLatestRelease);
    document.addEventListener('visibilitychange', () => {
      if (document.visibilityState === 'visible') installLatestRelease();
    });
  });
}
