import { expect, it } from '@jest/globals';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { createFakePhone } from '../support/fakePhone';
import { launchRuntime } from '../support/runtimeHarness';

it('still has quota to load conditions after the service has failed for 12 hours', async () => {
  const phone = createFakePhone();
  phone.openMeteo.injectFault({ kind: 'server-error' }, Infinity);
  const app = await launchRuntime(phone);
  await phone.clock.advanceBy(12 * HOUR_MS + 2 * MINUTE_MS);

  phone.openMeteo.clearFaults();
  phone.emitForeground();
  await app.waitUntilIdle();

  expect(phone.openMeteo.requests.at(-1)).toMatchObject({ status: 200 });
});
