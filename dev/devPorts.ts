import noop from 'lodash/noop';
import { buildSettings } from '../src/adapters/buildSettings';
import { applyTimeout } from '../src/adapters/timeout';
import type { Connectivity, Ports, Storage, StorePersister } from '../src/ports';
import { createCacheStore } from '../src/state/storage/cacheStore';
import { createSampleSource } from './weather/createSampleSource';
import { localFallbackSource } from './weather/localFallbackSource';

const PROBE_TIMEOUT_MS = 4000;

const memoryOnlyPersister: StorePersister = {
  load: () => Promise.resolve('loaded'),
  save: () => Promise.resolve('saved'),
  destroy: () => Promise.resolve(),
};

/** Sample weather needs no network, so the app must not skip its refreshes. */
const alwaysOnline: Connectivity = {
  checkOnline: () => Promise.resolve(true),
  subscribe: () => noop,
};

function checkOpenMeteoReachable({ clock }: Ports): Promise<boolean> {
  const response = fetch(`${buildSettings.openMeteoUrl}?latitude=0&longitude=0`);
  return applyTimeout(response, PROBE_TIMEOUT_MS, clock).then(
    ({ ok }) => ok,
    () => false,
  );
}

async function checkHasCachedConditions(storage: Storage): Promise<boolean> {
  const cacheStore = createCacheStore(storage);
  await cacheStore.load();
  await cacheStore.destroy();
  return cacheStore.hasConditions();
}

/** Adds the local fallback. Substitutes sample weather if there is no real weather to show. */
export async function createDevPorts(ports: Ports): Promise<Ports> {
  const hasRealWeather =
    (await checkHasCachedConditions(ports.storage)) || (await checkOpenMeteoReachable(ports));
  if (hasRealWeather) return { ...ports, fallbackForecast: localFallbackSource };

  return {
    ...ports,
    forecast: createSampleSource(ports.clock),
    connectivity: alwaysOnline,
    storage: {
      ...ports.storage,
      createPersister: (name, store) =>
        name === 'cache' ? memoryOnlyPersister : ports.storage.createPersister(name, store),
    },
  };
}
