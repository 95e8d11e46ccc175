import { listMainResorts, listNames, listResorts } from './support/catalog';
import { expect, test } from './support/fixtures';

test('country, piste length and height narrow the list together', async ({ ranking, filters }) => {
  const expectedResorts = listMainResorts('alps').filter(
    ({ countryCodes, pistes, summitElevM }) =>
      countryCodes.includes('CH') && (pistes?.totalKm ?? 0) >= 100 && summitElevM >= 2500,
  );
  await ranking.open();

  await filters.open();
  await filters.getChoice('Country', 'Switzerland').click();
  await filters.getChoice('Pistes, at least', '100 km').click();
  await filters.getChoice('Top station, at least', '2,500 m').click();
  await filters.close();

  await expect(filters.openButton).toHaveAccessibleName('Filters · 3');
  expect(listNames(await ranking.readAllRows()).sort()).toEqual(listNames(expectedResorts).sort());
});

test('the favourites filter renumbers a starred resort and keeps its score', async ({
  ranking,
}) => {
  await ranking.open();
  const row = ranking.getRowAtRank(4);
  const name = await row.getByTestId('resort-name').innerText();
  const total = await row.getByTestId('resort-total').innerText();

  await ranking.getButton(`Favourite: ${name}`).click();
  await ranking.getButton('Favourites only').click();

  await expect(ranking.names).toHaveText([name]);
  await expect(ranking.getRowAtRank(1).getByTestId('resort-total')).toHaveText(total);
});

test('an empty result names its cause and clears in one tap', async ({ ranking, filters }) => {
  await ranking.open('/?region=australia-nz');
  await filters.open();
  await filters.getChoice('Top station, at least', '3,000 m').click();
  await filters.close();
  await expect(ranking.getText('No matching resorts that high')).toBeVisible();

  await ranking.getButton('Clear filter').click();

  await expect(ranking.rows.first()).toBeVisible();
  await expect(filters.openButton).toHaveAccessibleName('Filters');
});

test('smaller hills widen the list to the whole region, and loading pauses at the quota', async ({
  page,
  openMeteo,
  ranking,
  filters,
}) => {
  await ranking.open();

  await filters.open();
  await filters.getButton('Include smaller hills').click();
  await expect(
    page.getByRole('dialog').getByText(`${listResorts('alps').length} resorts`),
  ).toBeVisible();
  await filters.close();

  await expect(ranking.refreshButton).toContainText(`of ${listResorts('alps').length}`);
  await expect(ranking.getText(/Loading goes on at/)).toBeVisible();
  expect(openMeteo.wasQuotaExceeded()).toBe(false);
});

test('smaller hills are not offered when all are beyond the travel limit', async ({
  page,
  ranking,
  trip,
}) => {
  await page.goto('/trip?region=north-america');

  await trip.chooseTown('Munich');
  await trip.chooseTravelLimit('200 km');
  await trip.close();

  await expect(ranking.getText('No resorts within your travel limit')).toBeVisible();
  await expect(ranking.getButton('Include smaller hills')).toHaveCount(0);
});
