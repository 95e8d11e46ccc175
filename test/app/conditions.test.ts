import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { localFallbackSource } from '../../dev/weather/localFallbackSource';
import { HOUR_MS, SECOND_MS } from '../../src/domain/dates';
import { createFakePhone, INSTALL_TIME_MS, type FakePhone } from '../support/fakePhone';
import { launchApp } from './appHarness';
import { pressButton, runUntilIdle } from './interactions';
import { getTopRow } from './rankingRows';

// The native refresh control has no role or label to query.
function getRefreshControl() {
  return screen.UNSAFE_getByType(RefreshControl);
}

async function pullToRefreshAnHourLater({ clock }: FakePhone) {
  clock.setNowMs(INSTALL_TIME_MS + HOUR_MS);
  await runUntilIdle(() => fireEvent(getRefreshControl(), 'refresh'));
}

describe('a refresh that fails while online', () => {
  it('shows the time of the cached conditions', async () => {
    const phone = await launchApp();
    phone.openMeteo.injectFault({ kind: 'network-error' }, Infinity);

    await pullToRefreshAnHourLater(phone);

    expect(screen.getByText(/^Showing conditions from .*\d$/)).toBeVisible();
  });

  it('labels the conditions as estimated when they come from the fallback', async () => {
    const phone = await launchApp(
      createFakePhone({ ports: { fallbackForecast: localFallbackSource } }),
    );
    phone.openMeteo.injectFault({ kind: 'network-error' }, Infinity);

    await pullToRefreshAnHourLater(phone);

    expect(screen.getByText(/^Showing conditions from .*, with estimated snowfall$/)).toBeVisible();
  });
});

describe('the pull-to-refresh spinner', () => {
  it('shows until the responses arrive', async () => {
    const phone = await launchApp();
    const releaseResponses = phone.openMeteo.holdResponses();

    await pullToRefreshAnHourLater(phone);
    expect(getRefreshControl().props.refreshing).toBe(true);

    await runUntilIdle(releaseResponses);
    expect(getRefreshControl().props.refreshing).toBe(false);
  });

  it('gives way to a notice during a quota pause', async () => {
    const phone = createFakePhone();
    phone.openMeteo.injectFault({ kind: 'rate-limit', limit: 'day' }, Infinity);
    await launchApp(phone);
    await runUntilIdle(() => phone.clock.advanceBy(5 * SECOND_MS));

    await pullToRefreshAnHourLater(phone);

    expect(screen.getByText(/^The weather service is at its limit/)).toBeVisible();
    expect(getRefreshControl().props.refreshing).toBe(false);
  });
});

describe('a first launch', () => {
  it('says that a row is loading while its request is in flight', async () => {
    const phone = createFakePhone();
    phone.openMeteo.holdResponses();

    await launchApp(phone);

    expect(getTopRow().label).toContain('Loading…');
  });

  it('ranks with "No data" if the requests fail, until Retry succeeds', async () => {
    const phone = createFakePhone();
    phone.openMeteo.injectFault({ kind: 'network-error' }, Infinity);
    await launchApp(phone);
    expect(getTopRow().label).toContain('No data');
    phone.openMeteo.clearFaults();

    await pressButton('Retry');

    expect(getTopRow().label).toContain('No snow in 14 days');
  });
});
