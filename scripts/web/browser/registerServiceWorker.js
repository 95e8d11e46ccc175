// Inlined into the built index.html. Installing the worker downloads the whole site, so
// registration waits until the app's own requests have stopped.
const NETWORK_IDLE_MS = 2000;

function waitForNetworkIdle() {
  return new Promise((resolve) => {
    let timer = setTimeout(handleIdle, NETWORK_IDLE_MS);
    const observer = new PerformanceObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(handleIdle, NETWORK_IDLE_MS);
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
    await waitForNetworkIdle();
    installLatestRelease();
    window.addEventListener('online', installLatestRelease);
    document.addEventListener('visibilitychange', () => {
      if (document.visibilityState === 'visible') installLatestRelease();
    });
  });
}
