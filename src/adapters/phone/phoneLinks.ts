import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';
import { APP_SCHEME } from '../../domain/address';
import type { Clock, Links, OpenResult } from '../../ports';
import { applyTimeout } from '../timeout';

/** Appending a path, which starts with a slash, gives `wheretoski://resort/solden`. */
const APP_SCHEME_PREFIX = `${APP_SCHEME}:/`;
const REACHABILITY_TIMEOUT_MS = 4000;

function getOpenResult(opening: Promise<unknown>): Promise<OpenResult> {
  return opening.then(
    () => 'opened',
    () => 'failed',
  );
}

/** Servers that refuse HEAD or non-browser clients answer 403, 405 or 501 for a working page. */
function isUnavailableStatus(status: number): boolean {
  return status === 404 || status === 410 || (status >= 500 && status !== 501);
}

export function createPhoneLinks({
  webUrl,
  clock,
}: {
  webUrl: string | null;
  clock: Clock;
}): Links {
  return {
    appUrlPrefix: webUrl?.replace(/\/$/, '') ?? APP_SCHEME_PREFIX,
    directionsProvider: Platform.OS === 'ios' ? 'apple' : 'google',
    getInitialUrl: () => Linking.getInitialURL().catch(() => null),
    subscribeToUrls(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    openInExternalBrowser: (url) => getOpenResult(Linking.openURL(url)),
    openInAppBrowser: (url) => getOpenResult(openBrowserAsync(url)),
    checkReachable: (url) =>
      applyTimeout(
        fetch(url, { method: 'HEAD', credentials: 'omit' }),
        REACHABILITY_TIMEOUT_MS,
        clock,
      ).then(
        ({ status }) => !isUnavailableStatus(status),
        // iOS and Android block cleartext requests from apps, though their browsers allow them.
        () => url.startsWith('http:'),
      ),
    shareText: (message) =>
      Share.share({ message }).then(
        ({ action }) => (action === Share.dismissedAction ? 'dismissed' : 'shared'),
        () => 'failed',
      ),
  };
}
