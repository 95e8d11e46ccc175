import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { addServiceWorker } from '../../scripts/web/addServiceWorker';
import { startStaticServer } from '../../scripts/web/startStaticServer';
import { findResort } from './support/catalog';
import { expect, test as base } from './support/fixtures';
import { waitUntilSiteIsCached } from './support/serviceWorker';

/** Each test serves its own copy of the site, which it may delete or replace. */
const test = base.extend<{ hostedDirectory: string }>({
  serviceWorkers: 'allow',
  hostedDirectory: async ({ siteDirectory }, provide, testInfo) => {
    const hostedDirectory = testInfo.outputPath('site');
    await cp(siteDirectory, hostedDirectory, { recursive: true });
    await provide(hostedDirectory);
    await rm(hostedDirectory, { recursive: true, force: true });
  },
  baseURL: async ({ hostedDirectory }, provide) => {
    const server = await startStaticServer({ directory: hostedDirectory });
    await provide(server.url);
    await server.close();
  },
});

/** Builds a synthetic next release, which differs by a `release` meta tag. */
async function publishNextRelease(hostedDirectory: string) {
  const htmlPath = path.join(hostedDirectory, 'index.html');
  const html = await readFile(htmlPath, 'utf8');
  await writeFile(htmlPath, html.replace('</head>', '<meta name="release" content="next"></head>'));
  await addServiceWorker(hostedDirectory);
}

test('once visited, the site opens lodging that it never showed, with no network', async ({
  page,
  context,
  hostedDirectory,
  network,
  ranking,
  lodging,
}) => {
  await ranking.open();
  await waitUntilSiteIsCached(page);

  await context.setOffline(true);
  network.failTiles();
  // Offline emulation may not reach the service worker's own requests.
  await rm(hostedDirectory, { recursive: true });
  await lodging.open(findResort('north-america', ({ bases }) => bases[0].lodgings.length > 0));

  await expect(lodging.rows.first()).toBeVisible();
  await expect(lodging.pins.first()).toBeVisible();
});

test('a visit downloads a new release, and the next visit opens it with the user’s data', async ({
  page,
  hostedDirectory,
  ranking,
}) => {
  await ranking.open();
  await ranking.getButton('China').click();
  await waitUntilSiteIsCached(page);
  await publishNextRelease(hostedDirectory);
  const releaseTag = page.locator('meta[name=release]');

  await page.goto('/');
  const previousWorker = await page.evaluateHandle(() => navigator.serviceWorker.controller);
  await expect(releaseTag).not.toBeAttached();
  await expect.poll(() => previousWorker.evaluate((worker) => worker?.state)).toBe('redundant');
  await page.goto('/');

  await expect(releaseTag).toHaveAttribute('content', 'next');
  await expect(ranking.getButton('China')).toHaveAttribute('aria-pressed', 'true');
});
