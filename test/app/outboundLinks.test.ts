import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { bundledCatalog } from '../../src/catalog/bundledCatalog';
import { createFakePhone, type FakePhone } from '../support/fakePhone';
import { launchAppAtUrl } from './appHarness';
import { getText, pressButton, runUntilIdle } from './interactions';

describe('a place to stay', () => {
  function launchOnLodging(bookingAffiliateId: string | null) {
    const phone = createFakePhone({ ports: { bookingAffiliateId } });
    return launchAppAtUrl('wheretoski://resort/zermatt/lodging', phone);
  }

  async function openFirstLodging({ links }: FakePhone) {
    const nameElement = screen.getAllByTestId('lodging-name')[0]!;
    await runUntilIdle(() => fireEvent.press(nameElement));
    expect(links.openInExternalBrowser).toHaveBeenCalledTimes(1);
    return {
      name: getText(nameElement),
      url: new URL(links.openInExternalBrowser.mock.calls[0]![0]),
    };
  }

  it('opens its booking link in the external browser', async () => {
    const phone = await launchOnLodging(null);

    const { name, url } = await openFirstLodging(phone);

    expect(url.origin).toBe('https://www.booking.com');
    expect(url.searchParams.get('ss')).toContain(name);
    expect(phone.links.openInAppBrowser).not.toHaveBeenCalled();
  });

  it('is marked and linked as an affiliate in a build with an affiliate ID', async () => {
    const phone = await launchOnLodging('123456');

    const { url } = await openFirstLodging(phone);

    expect(url.searchParams.get('aid')).toBe('123456');
    for (const row of screen.getAllByTestId('lodging-row')) {
      expect(within(row).getByText('Affiliate')).toBeVisible();
    }
  });

  it('is neither marked nor linked as an affiliate in a build without one', async () => {
    const phone = await launchOnLodging(null);

    const { url } = await openFirstLodging(phone);

    expect(url.searchParams.has('aid')).toBe(false);
    expect(screen.queryAllByText('Affiliate')).toHaveLength(0);
    expect(screen.getByText(/These are not affiliate links/)).toBeVisible();
  });
});

describe('a camera', () => {
  const UNAVAILABLE_MESSAGE = 'Camera unavailable right now';

  async function launchOnMedia() {
    const { media } = await bundledCatalog.loadSurroundings('solden');
    const { title, url } = media.find((item) => item.kind === 'webcam' && item.title !== null)!;
    const phone = await launchAppAtUrl('wheretoski://resort/solden/media');
    return { phone, title: title!, url };
  }

  it('opens in the in-app browser', async () => {
    const { phone, title, url } = await launchOnMedia();

    await pressButton(title);

    expect(phone.links.openInAppBrowser.mock.calls).toEqual([[url]]);
    expect(phone.links.openInExternalBrowser).not.toHaveBeenCalled();
    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).not.toBeOnTheScreen();
  });

  it.each<[string, (phone: FakePhone) => unknown]>([
    ['the phone is offline', (phone) => phone.setOnline(false)],
    [
      'its address is unreachable',
      ({ links }) => void links.checkReachable.mockResolvedValue(false),
    ],
    [
      'the browser fails to open',
      ({ links }) => void links.openInAppBrowser.mockResolvedValue('failed'),
    ],
  ])('is reported as unavailable when %s', async (_, injectFault) => {
    const { phone, title } = await launchOnMedia();
    await runUntilIdle(() => injectFault(phone));

    await pressButton(title);

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
  });

  it('can be opened anyway after its check failed', async () => {
    const { phone, title, url } = await launchOnMedia();
    phone.links.checkReachable.mockResolvedValue(false);
    await pressButton(title);

    await pressButton('Open anyway');

    expect(phone.links.openInAppBrowser.mock.calls).toEqual([[url]]);
  });
});
