// Imported by the service worker. When a release activates, Workbox deletes the previous release's
// bundles, but a tab that is still open may yet import one. This keeps them until no tab is open.
const RETAINED_CACHE_NAME = 'retained-bundles';

function isBundleRequest(request) {
  return new URL(request.url).pathname.startsWith('/_expo/static/');
}

async function retainCachedBundles() {
  const cacheNames = (await caches.keys()).filter((name) => name !== RETAINED_CACHE_NAME);
  const retainedCache = await caches.open(RETAINED_CACHE_NAME);
  for (const cacheName of cacheNames) {
    const cache = await caches.open(cacheName);
    for (const request of (await cache.keys()).filter(isBundleRequest)) {
      await retainedCache.put(request, await cache.match(request));
    }
  }
}

async function deleteRetainedBundlesIfUnused() {
  const openTabs = await self.clients.matchAll({ type: 'window' });
  // During an update, the tab being opened gets the release that is about to be replaced.
  const isUpdating = Boolean(self.registration.installing ?? self.registration.waiting);
  if (openTabs.length === 0 && !isUpdating) await caches.delete(RETAINED_CACHE_NAME);
}

self.addEventListener('install', (event) => event.waitUntil(retainCachedBundles()));

self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.waitUntil(deleteRetainedBundlesIfUnused());
});
