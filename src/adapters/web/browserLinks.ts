import noop from 'lodash/noop';
import type { Links, OpenResult, ShareResult } from '../../ports';

function openInNewTab(url: string): Promise<OpenResult> {
  // With `noopener` the return value is always null, so a blocked tab cannot be detected.
  window.open(url, '_blank', 'noopener,noreferrer');
  return Promise.resolve('opened');
}

async function shareOrCopy(text: string): Promise<ShareResult> {
  if (typeof navigator.share === 'function') {
    await navigator.share({ text });
    return 'shared';
  }
  await navigator.clipboard.writeText(text);
  return 'copied';
}

export const browserLinks: Links = {
  appUrlPrefix: window.location.origin,
  directionsProvider: 'google',
  getInitialUrl: () => Promise.resolve(window.location.href),
  // In a browser, opening a link loads the app again.
  subscribeToUrls: () => noop,
  openInExternalBrowser: openInNewTab,
  openInAppBrowser: openInNewTab,
  shareText: (text) =>
    shareOrCopy(text).catch((error: unknown) =>
      error instanceof DOMException && error.name === 'AbortError' ? 'dismissed' : 'failed',
    ),
};
