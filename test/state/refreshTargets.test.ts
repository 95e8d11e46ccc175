import { describe, expect, it } from '@jest/globals';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import {
  getIds,
  getSmallHill,
  listMainResorts,
  listResorts,
  listResortsOnPass,
} from '../support/catalogData';
import { createFakePhone, INSTALL_TIME_MS } from '../support/fakePhone';
import { trackRequestedIds } from '../support/requestedResorts';
import { launchRuntime } from '../support/runtimeHarness';

const ALPS_IDS = getIds(listMainResorts('alps'));
const SMALL_HILL = getSmallHill('alps');

describe('the resorts that are fetched', () => {
  it('are the main resorts of the open region, in catalog order', async () => {
    const phone = createFakePhone();
    const listRequestedIds = trackRequestedIds(phone.openMeteo);

    await launchRuntime(phone);

    expect(listRequestedIds()).toEqual(ALPS_IDS);
  });

  it('include a smaller hill once it is starred', async () => {
    const app = await launchRuntime();
    const listRequestedIds = trackRequestedIds(app.phone.openMeteo);

    app.actions.toggleFavourite(SMALL_HILL.id);
    await app.waitUntilIdle();

    expect(listRequestedIds()).toEqual([SMALL_HILL.id]);
  });

  it('include a smaller hill once it is opened', async () => {
    const app = await launchRuntime();
    const listRequestedIds = trackRequestedIds(app.phone.openMeteo);

    app.actions.openResorts([SMALL_HILL.id]);
    await app.waitUntilIdle();

    expect(listRequestedIds()).toEqual([SMALL_HILL.id]);
  });

  it('include the smaller hills on a held pass', async () => {
    const app = await launchRuntime();
    const listRequestedIds = trackRequestedIds(app.phone.openMeteo);

    app.actions.toggleHeldPass('magic');
    await app.waitUntilIdle();

    const smallHills = listResortsOnPass('alps', 'magic').filter(({ isMain }) => !isMain);
    expect(smallHills).not.toEqual([]);
    expect(listRequestedIds()).toEqual(getIds(smallHills));
  });

  it('are the whole region, within the quota, when smaller hills are included', async () => {
    const app = await launchRuntime();

    app.actions.updateFilters({ includesSmallHills: true });
    await app.phone.clock.advanceBy(3 * MINUTE_MS);

    expect(Object.keys(app.state.conditions).sort()).toEqual(getIds(listResorts('alps')).sort());
    expect(app.phone.openMeteo.wasQuotaExceeded()).toBe(false);
  });
});

describe('a change of region', () => {
  it('fetches the new region, and nothing on the way back', async () => {
    const app = await launchRuntime();
    const listRequestedIds = trackRequestedIds(app.phone.openMeteo);

    app.actions.setRegion('china');
    await app.waitUntilIdle();
    app.actions.setRegion('alps');
    await app.waitUntilIdle();

    expect(listRequestedIds()).toEqual(getIds(listMainResorts('china')));
  });

  it('refreshes a region that became stale while another was open', async () => {
    const app = await launchRuntime();
    app.actions.setRegion('china');
    await app.waitUntilIdle();
    app.phone.clock.setNowMs(INSTALL_TIME_MS + 4 * HOUR_MS);
    const listRequestedIds = trackRequestedIds(app.phone.openMeteo);

    app.actions.setRegion('alps');
    await app.waitUntilIdle();

    expect(listRequestedIds()).toEqual(ALPS_IDS);
  });

  it('keeps the responses that were in flight, without requesting them again', async () => {
    const phone = createFakePhone();
    const releaseResponses = phone.openMeteo.holdResponses();
    const app = await launchRuntime(phone);
    const listRequestedIds = trackRequestedIds(phone.openMeteo);

    app.actions.setRegion('china');
    await app.waitUntilIdle();
    app.actions.setRegion('alps');
    releaseResponses();
    await app.waitUntilIdle();

    expect(Object.keys(app.state.conditions)).toEqual(ALPS_IDS);
    expect(listRequestedIds()).toEqual([]);
  });

  describe('while requests wait for quota', () => {
    async function launchWithQueuedRequests() {
      const app = await launchRuntime();
      app.actions.updateFilters({ includesSmallHills: true });
      await app.waitUntilIdle();
      expect(app.state.resumesAtMs).not.toBeNull();
      return app;
    }

    it('drops the queued requests of the previous region', async () => {
      const app = await launchWithQueuedRequests();
      const listRequestedIds = trackRequestedIds(app.phone.openMeteo);

      app.actions.setRegion('south-america');
      await app.phone.clock.advanceBy(3 * MINUTE_MS);

      expect(listRequestedIds()).toEqual(getIds(listResorts('south-america')));
      expect(app.state.pendingResortIds.size).toBe(0);
    });

    it('completes the previous region after an immediate return to it', async () => {
      const app = await launchWithQueuedRequests();

      app.actions.setRegion('south-america');
      app.actions.setRegion('alps');
      await app.phone.clock.advanceBy(3 * MINUTE_MS);

      expect(Object.keys(app.state.conditions).sort()).toEqual(getIds(listResorts('alps')).sort());
    });
  });
});
