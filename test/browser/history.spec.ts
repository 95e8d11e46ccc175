import type { Page } from '@playwright/test';
import { DESTINATIONS, openDestination, type Destination } from './support/destinations';
import { expect, test } from './support/fixtures';
import { getBox } from './support/geometry';

async function expectDestination(page: Page, { address, getContent }: Destination) {
  await expect(page).toHaveURL(address);
  await expect(getContent(page)).toBeVisible();
}

for (const { from, buttonName, to } of [
  { from: 'Ranking', buttonName: /^Weights/, to: 'Weights' },
  { from: 'Ranking', buttonName: /^Dates/, to: 'Trip' },
  { from: 'Ranking', buttonName: /^Filters/, to: 'Filters' },
  { from: 'Ranking', buttonName: /^Search/, to: 'Search' },
  { from: 'Ranking', buttonName: /^Map/, to: 'Map' },
  { from: 'Ranking', buttonName: /^Settings/, to: 'Settings' },
  { from: 'Settings', buttonName: /^Passes/, to: 'Passes' },
  { from: 'Settings', buttonName: /^About/, to: 'About' },
  { from: 'Compare', buttonName: /^Les Trois Vallées/, to: 'Resort' },
  { from: 'Resort', buttonName: /^Where to stay/, to: 'Lodging' },
  { from: 'Resort', buttonName: /^Webcams/, to: 'Media' },
] as const) {
  test(`Back, Forward and reload work between ${from} and ${to}`, async ({
    page,
    currentScreen,
  }) => {
    await openDestination(page, DESTINATIONS[from]);
    await currentScreen.getButton(buttonName).click();
    await expectDestination(page, DESTINATIONS[to]);

    await page.goBack();
    await expectDestination(page, DESTINATIONS[from]);

    await page.goForward();
    await expectDestination(page, DESTINATIONS[to]);

    await page.reload();
    await expectDestination(page, DESTINATIONS[to]);

    await page.goBack();
    await expectDestination(page, DESTINATIONS[from]);
  });
}

test('Back closes the Shortlist sheet and keeps the comparison', async ({ page, compare }) => {
  await openDestination(page, DESTINATIONS.Compare);
  await compare.getButton('Choose resorts').click();
  await expectDestination(page, DESTINATIONS.Shortlist);

  await page.goBack();
  await expect(compare.names).toHaveCount(3);

  await page.goForward();
  await expectDestination(page, DESTINATIONS.Shortlist);
});

test('Back returns to the same scroll position in the list', async ({
  page,
  ranking,
  resortDetail,
}) => {
  await ranking.open();
  await ranking.scrollToRank(30);
  const row = ranking.getRowAtRank(31);
  const expectedBox = await getBox(row);
  await row.click();
  await expect(resortDetail.total).toBeVisible();

  await page.goBack();

  await expect(row).toBeInViewport();
  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
});

test('the chosen region survives Back and a reload', async ({ page, ranking, settings }) => {
  await ranking.open();
  await ranking.getButton('China').click();
  await settings.open();

  await page.goBack();
  await page.reload();

  await expect(page).toHaveURL('/?region=china');
  await expect(ranking.getButton('China')).toHaveAttribute('aria-pressed', 'true');
});

test('dates chosen in the sheet reach the address when Back closes it', async ({
  page,
  ranking,
  trip,
}) => {
  await ranking.open('/?region=alps&from=2027-01-15&to=2027-01-15');
  await trip.open();
  await trip.chooseDates('Next weekend');

  await page.goBack();

  await expect(ranking.datesButton).toHaveText('Next weekend');
  await expect(page).toHaveURL('/?region=alps&from=2027-01-23&to=2027-01-24');
});

test('a link’s region and dates survive a reload on another screen, followed by Back', async ({
  page,
  ranking,
  resortDetail,
}) => {
  const address = '/?region=china&from=2027-01-16&to=2027-01-17';
  await ranking.open(address);
  await ranking.rows.first().click();
  await expect(page).toHaveURL(/\/resort\//);
  await page.reload();
  await expect(resortDetail.total).toBeVisible();

  await page.goBack();

  await expect(ranking.datesButton).toHaveText('This weekend');
  await expect(ranking.selectedChoices).toHaveText(['China']);
  await expect(page).toHaveURL(address);
});
