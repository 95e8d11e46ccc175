import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { openBrowserAsync, WebBrowserResultType } from 'expo-web-browser';
import { mock } from 'jest-mock-extended';
import noop from 'lodash/noop';
import { Linking, Platform, Share, type EmitterSubscription } from 'react-native';
import { createPhoneLinks } from '../../../src/adapters/phone/phoneLinks';
import { createFakeClock } from '../../support/fakeClock';
import { mockGlobalFetch } from '../../support/mockGlobalFetch';

jest.mock('expo-web-browser');

const PAGE_URL = 'https://camera.invalid/summit';

const fetchMock = mockGlobalFetch();
const clock = createFakeClock(0);
const links = createPhoneLinks({ webUrl: null, clock });

beforeEach(() => {
  jest.resetAllMocks();
});

describe('app links on a phone', () => {
  it.each([
    [null, 'wheretoski://resort/solden'],
    ['https://ski.invalid', 'https://ski.invalid/resort/solden'],
    ['https://ski.invalid/', 'https://ski.invalid/resort/solden'],
  ])('with webUrl %s have the form %s', (webUrl, expectedUrl) => {
    const { appUrlPrefix } = createPhoneLinks({ webUrl, clock });

    expect(`${appUrlPrefix}/resort/solden`).toBe(expectedUrl);
  });

  it('give no initial URL if the system cannot read it', async () => {
    jest.mocked(Linking.getInitialURL).mockRejectedValue(new Error('No current activity'));

    expect(await links.getInitialUrl()).toBeNull();
  });

  it('reach a subscriber until it unsubscribes', () => {
    const subscription = mock<EmitterSubscription>();
    const addEventListener = jest.mocked(Linking.addEventListener).mockReturnValue(subscription);
    const listener = jest.fn();

    const unsubscribe = links.subscribeToUrls(listener);
    const [, emitEvent] = addEventListener.mock.calls[0]!;
    emitEvent({ url: 'wheretoski://settings' });
    unsubscribe();

    expect(listener.mock.calls).toEqual([['wheretoski://settings']]);
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('opening a page on a phone', () => {
  it('hands an external link to the system', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);

    expect(await links.openInExternalBrowser(PAGE_URL)).toBe('opened');
    expect(Linking.openURL).toHaveBeenCalledWith(PAGE_URL);
  });

  it('counts an in-app browser that the user closes as opened', async () => {
    jest.mocked(openBrowserAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

    expect(await links.openInAppBrowser(PAGE_URL)).toBe('opened');
    expect(openBrowserAsync).toHaveBeenCalledWith(PAGE_URL);
  });

  it.each(['openInExternalBrowser', 'openInAppBrowser'] as const)(
    'fails in %s if no browser is installed',
    async (methodName) => {
      jest.mocked(Linking.openURL).mockRejectedValue(new Error('No browser'));
      jest.mocked(openBrowserAsync).mockRejectedValue(new Error('No browser'));

      expect(await links[methodName](PAGE_URL)).toBe('failed');
    },
  );

  it("uses the platform's own maps for directions", () => {
    expect(links.directionsProvider).toBe(Platform.select({ ios: 'apple', android: 'google' }));
  });
});

describe('the reachability check', () => {
  it.each([200, 403, 405, 501])('passes on status %i to a HEAD request', async (status) => {
    fetchMock.mockResolvedValue({ status } as Response);

    expect(await links.checkReachable?.(PAGE_URL)).toBe(true);
    expect(fetchMock).toHaveBeenCalledWith(PAGE_URL, { method: 'HEAD', credentials: 'omit' });
  });

  it.each([404, 410, 500, 503])('fails on status %i', async (status) => {
    fetchMock.mockResolvedValue({ status } as Response);

    expect(await links.checkReachable?.(PAGE_URL)).toBe(false);
  });

  it('fails on a network error', async () => {
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));

    expect(await links.checkReachable?.(PAGE_URL)).toBe(false);
  });

  it('passes an http address that the system does not let the app request', async () => {
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));

    expect(await links.checkReachable?.('http://camera.invalid/summit')).toBe(true);
  });

  it('fails after 4 seconds without a response', async () => {
    fetchMock.mockReturnValue(new Promise(noop));

    const isReachable = links.checkReachable?.(PAGE_URL);
    await clock.advanceBy(4000);

    expect(await isReachable).toBe(false);
  });
});

describe('sharing on a phone', () => {
  it.each([
    [Share.sharedAction, 'shared'],
    [Share.dismissedAction, 'dismissed'],
  ])('reports %s as %s', async (action, expectedResult) => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action });

    expect(await links.shareText('Sölden')).toBe(expectedResult);
    expect(share).toHaveBeenCalledWith({ message: 'Sölden' });
  });

  it('fails without rejecting if the share sheet cannot open', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('No current activity'));

    expect(await links.shareText('Sölden')).toBe('failed');
  });
});
