import { beforeEach, describe, expect, it } from '@jest/globals';
import noop from 'lodash/noop';
import { createDevPorts } from '../../dev/devPorts';
import { localFallbackSource } from '../../dev/weather/localFallbackSource';
import { createAppRuntime } from '../../src/state/appRuntime';
import { getIds, listMainResorts } from '../support/catalogData';
import { createFakePhone } from '../support/fakePhone';
import { mockGlobalFetch } from '../support/mockGlobalFetch';
import { launchOfflineRuntime, launchRuntime } from '../support/runtimeHarness';

const fetchMock = mockGlobalFetch();

beforeEach(() => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
});

describe('the dev ports', () => {
  it('add only the local fallback when Open-Meteo is reachable', async () => {
    fetchMock.mockResolvedValue({ status: 200, ok: true } as Response);
    const ports = createFakePhone().createPorts();

    const devPorts = await createDevPorts(ports);

    expect(devPorts.forecast).toBe(ports.forecast);
    expect(devPorts.storage).toBe(ports.storage);
    expect(devPorts.fallbackForecast).toBe(localFallbackSource);
  });

  it('keep real weather when Open-Meteo is unreachable but conditions are cached', async () => {
    const { phone } = await launchRuntime();
    const ports = phone.createPorts();

    const devPorts = await createDevPorts(ports);

    expect(devPorts.forecast).toBe(ports.forecast);
  });

  it('use sample weather when Open-Meteo is unreachable and the cache is empty', async () => {
    const devPorts = await createDevPorts(createFakePhone().createPorts());

    expect(devPorts.forecast.isSample).toBe(true);
  });

  it('count 4 seconds without a response as unreachable', async () => {
    fetchMock.mockImplementation(() => new Promise(noop));
    const phone = createFakePhone();

    const devPorts = createDevPorts(phone.createPorts());
    await phone.clock.advanceBy(4000);

    expect((await devPorts).forecast.isSample).toBe(true);
  });
});

describe('an app on sample weather', () => {
  async function launchOnSampleWeather() {
    const phone = createFakePhone();
    phone.setOnline(false);
    const runtime = createAppRuntime(await createDevPorts(phone.createPorts()));
    await runtime.start();
    await phone.clock.advanceBy(0);
    expect(Object.keys(runtime.appStore.getState().conditions)).toEqual(
      getIds(listMainResorts('alps')),
    );
    return { phone, runtime };
  }

  it('never writes it to the real cache', async () => {
    const { phone, runtime } = await launchOnSampleWeather();
    await runtime.stop();

    const productionApp = await launchOfflineRuntime(phone);

    expect(productionApp.state.conditions).toEqual({});
  });

  it('still saves user records', async () => {
    const { phone, runtime } = await launchOnSampleWeather();
    runtime.actions.toggleFavourite('solden');
    await runtime.stop();

    const productionApp = await launchOfflineRuntime(phone);

    expect(productionApp.state.user.favouriteIds).toEqual(['solden']);
  });
});
