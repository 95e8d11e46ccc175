import { rmSync } from 'node:fs';
import { chromium, expect as playwrightExpect } from '@playwright/test';
import { addServiceWorker } from '../../../scripts/web/addServiceWorker';
import { getChromiumLaunchOptions } from '../../../scripts/web/chromium';
import { startStaticServer } from '../../../scripts/web/startStaticServer';
import { createTemporaryDirectory, writeFiles } from './temporaryDirectory';

let browser;
let context;
let server;
let siteDirectory;

function getChunkPath(release) {
  return `/_expo/static/js/web/lodging-${release}.js`;
}

/** Replaces the hosted site, as a host that keeps no old files does. */
async function deployRelease(release) {
  rmSync(siteDirectory, { recursive: true });
  writeFiles(siteDirectory, {
    'index.html': `<!doctype html><title>${release}</title><body><textarea></textarea></body>`,
    [getChunkPath(release)]: `window.lodgingRelease = '${release}';`,
  });
  await addServiceWorker(siteDirectory);
}

async function openTab(address = '/') {
  const page = await context.newPage();
  await page.addInitScript(() => {
    window.activationCount = 0;
    navigator.serviceWorker.addEventListener('controllerchange', () => window.activationCount++);
  });
  await page.goto(server.url + address);
  return page;
}

async function waitForActivations(page, expectedCount) {
  await page.waitForFunction(
    (count) =>
      window.activationCount === count && navigator.serviceWorker.controller.state === 'activated',
    expectedCount,
  );
}

async function visitFirstRelease() {
  const page = await openTab();
  await waitForActivations(page, 1);
  return page;
}

async function returnToTabAfterSecondRelease(page) {
  await deployRelease('second');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await waitForActivations(page, 2);
}

async function loadChunk(page, release) {
  await page.addScriptTag({ url: getChunkPath(release) });
  return page.evaluate(() => window.lodgingRelease);
}

function isChunkCached(page, release) {
  return page.evaluate((url) => caches.match(url).then(Boolean), getChunkPath(release));
}

/** Leaves the service worker's caches as the only source of the site's files. */
async function goOffline(page) {
  rmSync(siteDirectory, { recursive: true });
  const devTools = await context.newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await context.setOffline(true);
}

beforeAll(async () => {
  browser = await chromium.launch(getChromiumLaunchOptions());
});

beforeEach(async () => {
  siteDirectory = createTemporaryDirectory();
  await deployRelease('first');
  server = await startStaticServer({ directory: siteDirectory });
  context = await browser.newContext();
});

afterEach(async () => {
  await context.close();
  await server.close();
});

afterAll(() => browser.close());

test('opens an unvisited address and its lazy chunk offline', async () => {
  await goOffline(await visitFirstRelease());

  const page = await openTab('/resort/solden/lodging?region=alps');

  expect(await loadChunk(page, 'first')).toBe('first');
});

test('serves a new release to the next page load', async () => {
  const page = await visitFirstRelease();
  await returnToTabAfterSecondRelease(page);

  await page.reload();

  expect(await page.title()).toBe('second');
});

test('keeps typed text when a new release activates', async () => {
  const page = await visitFirstRelease();
  await page.getByRole('textbox').fill('Park at Giggijoch');

  await returnToTabAfterSecondRelease(page);

  expect(await page.getByRole('textbox').inputValue()).toBe('Park at Giggijoch');
});

test("serves the previous release's lazy chunk to a tab that is still open", async () => {
  const page = await visitFirstRelease();
  await returnToTabAfterSecondRelease(page);
  await openTab();

  await goOffline(page);

  expect(await loadChunk(page, 'first')).toBe('first');
});

test("deletes the previous release's chunks after its last tab closes", async () => {
  const firstTab = await visitFirstRelease();
  await returnToTabAfterSecondRelease(firstTab);
  await firstTab.close();

  const page = await openTab();

  await playwrightExpect.poll(() => isChunkCached(page, 'first')).toBe(false);
});

test('fails the build if a file is too large to precache', async () => {
  writeFiles(siteDirectory, { [getChunkPath('huge')]: Buffer.alloc(9 * 1024 * 1024) });

  await expect(addServiceWorker(siteDirectory)).rejects.toThrow('lodging-huge.js');
});
