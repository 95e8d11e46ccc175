import savedStorage from '../fixtures/web/v1/storage.json';
import { getResort } from './support/catalog';
import { expect, test } from './support/fixtures';

// Every later version must pass these tests on the same fixture.
test.use({
  storageState: ({ baseURL }, provide) =>
    provide({ cookies: [], origins: [{ ...savedStorage, origin: baseURL! }] }),
});

test('notes and favourites open', async ({ resortDetail }) => {
  for (const resort of [getResort('valle-nevado'), getResort('portillo')]) {
    await resortDetail.open(resort);

    await expect(resortDetail.note).toHaveValue(`${resort.name}: "cadenas" ❄\n雪`);
    await expect(resortDetail.favouriteButton).toHaveAttribute('aria-pressed', 'true');
  }
});

test('the shortlist opens', async ({ page, compare }) => {
  await page.goto('/compare');

  await expect(compare.names).toHaveText(['Valle Nevado', 'Portillo']);
});

test('the presets and the edited weights open', async ({ page, weights }) => {
  await page.goto('/weights');

  await weights.expectWeights({ Snow: 5, Weather: 4, Price: 0, Lodging: 2, Distance: 3 });
  await weights.getButton('Powder (edited)').click();
  await weights.expectWeights({ Price: 1 });
  await expect(weights.getButton('Balanced')).toBeVisible();
});

test('the trip, the start town and the party open', async ({ page, trip }) => {
  await page.goto('/trip');

  await expect(trip.selectedChoices).toHaveText(['Next weekend', 'Santiago', '400 km']);
  await expect(trip.getText(/^\d (skiers|nights|rooms)$/)).toHaveText([
    '3 skiers',
    '2 nights',
    '2 rooms',
  ]);
});

test('the filters open', async ({ page, filters }) => {
  await page.goto('/filters');

  await expect(filters.selectedChoices).toHaveText([
    'Favourites only',
    'Passes only',
    'Include smaller hills',
    'Chile',
    '25 km',
    '3,000 m',
    'Experts',
    '400 km',
  ]);
});

test('the region, the held pass and the settings open', async ({ page, settings }) => {
  await page.goto('/');
  await expect(page).toHaveURL(/region=south-america/);

  await settings.open();

  await expect(settings.passesButton).toHaveAccessibleName('Passes Ikon');
  await expect(settings.selectedChoices).toHaveText(['km', 'cm', '°F', 'CHF', 'English']);
});

test('the cached conditions open', async ({ openMeteo, resortDetail }) => {
  openMeteo.injectFault({ kind: 'network-error' }, Infinity);

  await resortDetail.open(getResort('valle-nevado'));

  await expect(resortDetail.snowfall72h).toHaveText('17 cm');
  await expect(resortDetail.forecastDays).toHaveCount(14);
});
