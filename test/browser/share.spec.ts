import type { Locator } from '@playwright/test';
import { getResort, listNames } from './support/catalog';
import { expect, test } from './support/fixtures';
import { readUserData } from './support/storage';

const solden = getResort('solden');

test.beforeEach(async ({ context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  // Chromium has a share sheet on macOS and Windows only. Without one, the app copies the text.
  await context.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
});

async function copySharedText(shareButton: Locator) {
  const page = shareButton.page();
  await shareButton.click();
  await expect(page.getByText('Copied to the clipboard')).toBeVisible();
  const text = await page.evaluate(() => navigator.clipboard.readText());
  const lines = text.split(/\r?\n/);
  return { lines: lines.slice(0, -1), link: lines.at(-1)! };
}

test('a shared top five reopens as it was, and overwrites no record of the reader', async ({
  page,
  ranking,
  weights,
  trip,
}) => {
  await ranking.open('/?region=china&from=2027-01-16&to=2027-01-17');
  await weights.open();
  await weights.setWeights({ Price: 0, Lodging: 5 });
  await weights.close();
  const topNames = await ranking.readTopNames(5);
  await ranking.scrollToRank(10);
  const { lines, link } = await copySharedText(ranking.getButton('Share the top five'));
  expect(lines.slice(1)).toEqual([
    ...topNames.map((name, index) => `${index + 1}. ${name} · No fresh snow`),
    'Weather by Open-Meteo.com',
  ]);

  await test.step('become a reader with other weights, dates and region', async () => {
    await page.goto('/weights');
    await weights.setWeights({ Price: 5, Lodging: 0 });
    await weights.savePreset('Budget');
    await weights.close();
    await trip.open();
    await trip.chooseDates('Tomorrow');
  });
  const readerData = await readUserData(page);

  await ranking.open(link);

  expect(await ranking.readTopNames(5)).toEqual(topNames);
  await expect(ranking.datesButton).toHaveText('This weekend');
  await expect(ranking.getText('Ranked with the weights from a shared link.')).toBeVisible();
  expect(await readUserData(page)).toBe(readerData);
});

test('a shared comparison reopens without replacing the reader’s shortlist', async ({
  page,
  resortDetail,
  compare,
}) => {
  const resorts = [getResort('zermatt'), getResort('ischgl')];
  await compare.open(resorts);
  const { link } = await copySharedText(compare.getButton('Share'));
  await resortDetail.open(solden);
  await resortDetail.getButton('Add to compare').click();
  const readerData = await readUserData(page);

  await page.goto(link);

  await expect(compare.names).toHaveText(listNames(resorts));
  expect(await readUserData(page)).toBe(readerData);
});

test('a shared resort holds its name, snow and link, and no position, distance or note', async ({
  baseURL,
  ranking,
  settings,
  resortDetail,
}) => {
  await ranking.open();
  await settings.enableLocationAt(getResort('ischgl').center);
  await resortDetail.open(solden);
  await resortDetail.note.fill('The key is under the mat');
  await expect(resortDetail.getText(/\d km away/)).toBeVisible();
  await expect(resortDetail.snowfall72h).toBeVisible();

  const sharedText = await copySharedText(resortDetail.getButton('Share'));

  expect(sharedText).toEqual({
    lines: ['Sölden · No snow in 14 days', 'Weather by Open-Meteo.com'],
    link: `${baseURL}/resort/solden`,
  });
});
