import { setMaxListeners } from 'node:events';
import { localFallbackSource } from '../../../dev/weather/localFallbackSource';
import type { HourWeather } from '../../../dev/weather/weatherModel';
import { createFakePhone } from '../../support/fakePhone';
import { launchRuntime } from '../../support/runtimeHarness';
import { createQuotaMonitor } from './quotaMonitor';
import { StorageModel } from './storageModel';

// Each queued batch listens to one abort signal, and Node warns above 10 listeners.
setMaxListeners(100);

const SYNTHETIC_HOUR: HourWeather = {
  temperatureC: -5,
  precipitationMm: 0,
  snowfallCm: 0,
  windKmh: 10,
  gustKmh: 20,
  sunshineSeconds: 900,
};

export type Simulation = Awaited<ReturnType<typeof startSimulation>>;

export async function startSimulation() {
  const model = new StorageModel();
  const phone = createFakePhone({
    // The snow depth tags each response with the number of clears that preceded its request.
    weatherModel: () => ({
      utcOffsetSeconds: 0,
      getHour: () => SYNTHETIC_HOUR,
      getSnowDepthM: () => model.clearCount,
    }),
    ports: { fallbackForecast: localFallbackSource },
  });
  const quotaMonitor = createQuotaMonitor(phone.openMeteo.requests);
  return { model, phone, quotaMonitor, app: await launchRuntime(phone) };
}
