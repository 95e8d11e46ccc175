import { setMaxListeners } from 'node:events';
import { localFallbackSource } from '../../../dev/weather/localFallbackSource';
import { createFakePhone } from '../../support/fakePhone';
import { launchRuntime } from '../../support/runtimeHarness';
import { createQuotaMonitor } from './quotaMonitor';
import { StorageModel } from './storageModel';

// Each queued batch listens to one abort signal, and Node warns above 10 listeners.
setMaxListeners(100);

const SYNTHETIC_HOUR = {
  temperatureC: -5,
  precipitationMm: 0,
  snowfallCm: 0,
  gustKmh: 20,
  sunshineSeconds: 900,
};

export type Simulation = Awaited<ReturnType<typeof startSimulation>>;

export async function startSimulation() {
  const model = new StorageModel();
  const phone = createFakePhone({
    // The wind speed tags each response with the number of clears that preceded its request.
    weatherModel: () => {
      const hour = { ...SYNTHETIC_HOUR, windKmh: model.clearCount };
      return { utcOffsetSeconds: 0, getHour: () => hour, getSnowDepthM: () => 1 };
    },
    ports: { fallbackForecast: localFallbackSource },
  });
  const quotaMonitor = createQuotaMonitor(phone.openMeteo.requests);
  return { model, phone, quotaMonitor, app: await launchRuntime(phone) };
}
