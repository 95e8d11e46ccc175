import type { Page } from '@playwright/test';

/** The worker takes control of the page only after it has cached the whole site. */
export async function waitUntilSiteIsCached(page: Page) {
  await page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
    null,
    {
      timeout: 0,
    },
  );
}
