import sortBy from 'lodash/sortBy';
import {
  findResort,
  getResort,
  getSurroundings,
  getTicketEuros,
  listMainResorts,
  listNames,
  listResorts,
} from './support/catalog';
import { expect, test } from './support/fixtures';
import { waitUntilSiteIsCached } from './support/serviceWorker';
import { readAllStorage, waitUntilCached } from './support/storage';

const alpineResorts = listMainResorts('alps');
const solden = getResort('solden');

test('check 1, first launch: shows the Alps at 3/3/3/3/0, with no passes or favourites', async ({
  ranking,
  weights,
  settings,
}) => {
  await ranking.open();

  await expect(ranking.getButton('European Alps')).toHaveAttribute('aria-pressed', 'true');
  await expect(ranking.refreshButton).toContainText(`${alpineResorts.length} resorts`);
  expect(listNames(alpineResorts)).toEqual(expect.arrayContaining(await ranking.readTopNames(5)));

  await weights.open();
  await weights.expectWeights({ Snow: 3, Weather: 3, Price: 3, Lodging: 3, Distance: 0 });
  await weights.close();

  await ranking.getButton('Favourites only').click();
  await expect(ranking.getText('No favourites here. Tap a star to add one.')).toBeVisible();

  await settings.open();
  await expect(settings.passesButton).toHaveAccessibleName('Passes None');
});

test('check 2, live re-ranking: sorts by ticket price while the slider is still held', async ({
  page,
  openMeteo,
  ranking,
  weights,
}) => {
  const cheapestFirst = sortBy(alpineResorts, getTicketEuros);
  const eurosByName = new Map(alpineResorts.map((resort) => [resort.name, getTicketEuros(resort)]));
  const expectedEuros = cheapestFirst.map(getTicketEuros);
  const snowyResort = cheapestFirst[20]!;
  openMeteo.scriptResort(snowyResort.summit, { everyDay: { snowfallCm: 20 }, snowDepthM: 3 });
  await ranking.open();
  await weights.open();
  await weights.setWeights({ Snow: 5, Weather: 0, Price: 5, Lodging: 0 });
  await expect(ranking.names.first()).toHaveText(snowyResort.name);

  await weights.moveMouseTo('Snow', 5);
  await page.mouse.down();
  for (const weight of [4, 3, 2, 1, 0]) await weights.moveMouseTo('Snow', weight);

  await expect
    .poll(async () => (await ranking.readTopNames(3)).map((name) => eurosByName.get(name)))
    .toEqual(expectedEuros.slice(0, 3));

  await page.mouse.up();
  await weights.close();
  const rows = await ranking.readAllRows();
  expect(rows.map(({ name }) => eurosByName.get(name))).toEqual(expectedEuros);
});

test.describe('in varied weather', () => {
  test.use({ weather: 'storms' });

  test('check 3, score consistency: the total is the weighted mean of the five bars', async ({
    ranking,
    settings,
    weights,
    resortDetail,
  }) => {
    const chosenWeights = { Snow: 5, Weather: 1, Price: 4, Lodging: 2, Distance: 3 };
    await ranking.open();
    await settings.enableLocationAt(solden.center);
    await weights.open();
    await weights.setWeights(chosenWeights);
    await weights.close();

    await ranking.getRowAtRank(4).click();

    const total = Number(await resortDetail.total.innerText());
    const weightedMean = await resortDetail.calculateWeightedMean(chosenWeights);
    expect(Math.abs(total - weightedMean)).toBeLessThanOrEqual(1);
  });
});

test('check 4, passes filter: lists exactly the resorts on the pass, each with its badge', async ({
  ranking,
  settings,
}) => {
  const coveredResorts = listResorts('alps').filter(({ passAccess }) =>
    passAccess.some(({ passId }) => passId === 'epic'),
  );
  await ranking.open();
  await settings.holdPass('Epic Pass');

  await ranking.getButton('Passes only').click();

  await expect(ranking.refreshButton).toContainText(`${coveredResorts.length} resorts`);
  const rows = await ranking.readAllRows();
  expect(listNames(rows).sort()).toEqual(listNames(coveredResorts).sort());
  expect(rows.filter(({ text }) => !text.includes('Epic'))).toEqual([]);
});

test('check 5, empty passes filter: explains the empty list and clears the filter', async ({
  ranking,
}) => {
  await ranking.open();
  await ranking.filterByNewPass('Ski amadé ALL-IN Card');

  await ranking.getButton('South America').click();

  await expect(ranking.getText('No resorts on your passes in this region')).toBeVisible();
  await expect(ranking.rows).toHaveCount(0);

  await ranking.getButton('Clear filter').click();
  await expect(ranking.rows.first()).toBeVisible();
  await expect(ranking.getButton('Passes only')).toHaveAttribute('aria-pressed', 'false');
});

test('check 6, location refused: the toggle returns to off and distance stays disabled', async ({
  context,
  ranking,
  settings,
  weights,
}) => {
  // Chromium denies every permission that is not in the list.
  await context.grantPermissions([]);
  await ranking.open();
  await settings.open();

  await settings.locationSwitch.click();

  await expect(settings.alert).toHaveText('Location permission denied — enable in system settings');
  await expect(settings.locationSwitch).not.toBeChecked();
  await settings.goBack();
  await weights.open();
  await expect(weights.getSlider('Distance')).toBeDisabled();
  await expect(weights.getText('Turn on location to rank by distance')).toBeVisible();
});

for (const { locale, distanceLabel } of [
  { locale: 'en-IE', distanceLabel: '0 km' },
  { locale: 'en-US', distanceLabel: '0 mi' },
]) {
  test.describe(`on an ${locale} device`, () => {
    test.use({ locale });

    test(`check 7, distance ranking: the resort at the position is first, at ${distanceLabel}`, async ({
      ranking,
      settings,
      weights,
    }) => {
      await ranking.open();
      await settings.enableLocationAt(solden.center);

      await weights.open();
      await weights.setWeights({ Snow: 0, Weather: 0, Price: 0, Lodging: 0, Distance: 5 });

      await expect(ranking.names.first()).toHaveText(solden.name);
      await expect(ranking.rows.first()).toContainText(`· ${distanceLabel} away`);
    });
  });
}

test.describe('with the site cached', () => {
  test.use({ serviceWorkers: 'allow' });

  test('check 8, offline cache: ranks on cached conditions under a dated banner', async ({
    page,
    context,
    clock,
    openMeteo,
    ranking,
    weights,
  }) => {
    openMeteo.scriptResort(solden.summit, { days: { '2027-01-13': { snowfallCm: 38 } } });
    await ranking.open();
    await waitUntilCached(page, alpineResorts);
    await waitUntilSiteIsCached(page);

    await context.setOffline(true);
    await expect(ranking.alert).toBeVisible();
    await clock.advanceTo('2027-01-14T15:00:00Z');
    await page.reload();

    await expect(ranking.alert).toContainText(/Showing conditions from 0?9:0\d/);
    await weights.open();
    await weights.setWeights({ Snow: 5, Weather: 0, Price: 0, Lodging: 0 });
    await expect(ranking.names.first()).toHaveText(solden.name);
    await expect(ranking.rows.first()).toContainText('Snowed yesterday · 38 cm');
  });
});

test('check 9, forecast length: shows 14 days, and sums the last 72 hourly values', async ({
  openMeteo,
  resortDetail,
}) => {
  // At 09:00 on the 14th, the last 72 hourly values start with 10:00 on the 11th.
  openMeteo.scriptResort(solden.summit, {
    days: {
      '2027-01-10': { snowfallCm: 50, precipitationHour: 23 },
      '2027-01-11': { snowfallCm: 3, precipitationHour: 10 },
      '2027-01-12': { snowfallCm: 7 },
      '2027-01-13': { snowfallCm: 11 },
      '2027-01-14': { snowfallCm: 40, precipitationHour: 10 },
    },
  });

  await resortDetail.open(solden);

  await expect(resortDetail.forecastDays).toHaveCount(14);
  await expect(resortDetail.snowfall72h).toHaveText(`${3 + 7 + 11} cm`);
});

test('check 10, lodging order: lists by walking distance, with matching pins and the disclaimer', async ({
  resortDetail,
  lodging,
}) => {
  const resort = findResort('alps', ({ bases }) => bases[0].lodgings.length > 10);
  const { lodgings } = getSurroundings(resort).bases[0];
  await resortDetail.open(resort);

  await resortDetail.getButton('Where to stay').click();
  await lodging.getButton(`Show all ${lodgings.length}`).click();

  await expect(lodging.pins).toHaveCount(lodgings.length);
  const names = await lodging.names.allTextContents();
  const distancesM = await lodging.readDistancesM();
  expect([...names].sort()).toEqual(listNames(lodgings).sort());
  expect(distancesM).toEqual(sortBy(distancesM));
  expect(distancesM.at(-1)).toBeGreaterThan(distancesM[0]!);
  expect(await lodging.readPinLabels()).toEqual(
    names.map((name, index) => `${index + 1}. ${name}`),
  );
  await expect(
    lodging.getText('Estimates only — confirm with the hotel before booking'),
  ).toBeInViewport();
});

test('check 11, preset lifecycle: each change survives a restart, and the last preset stays', async ({
  page,
  ranking,
  weights,
}) => {
  await ranking.open();
  await weights.open();

  await test.step('save', async () => {
    await weights.setWeights({ Snow: 5 });
    await weights.savePreset('Powder');
    await page.reload();
    await weights.getButton('Balanced').click();
    await weights.expectWeights({ Snow: 3 });
    await weights.getButton('Powder').click();
    await weights.expectWeights({ Snow: 5 });
  });

  await test.step('rename', async () => {
    await weights.renameActivePreset('Deep days');
    await page.reload();
    await expect(weights.getButton('Deep days')).toBeVisible();
    await expect(weights.getButton('Powder')).toBeHidden();
  });

  await test.step('delete', async () => {
    await weights.presetMenuButton.click();
    await weights.getButton('Delete').click();
    await page.reload();
    await expect(weights.getButton(/^Balanced/)).toBeVisible();
    await expect(weights.getButton('Deep days')).toBeHidden();
  });

  await weights.presetMenuButton.click();
  await expect(weights.getButton('Delete')).toBeDisabled();
});

test('check 12, clear all data: removes favourites, notes and passes, and leaves Balanced', async ({
  page,
  ranking,
  resortDetail,
  settings,
  weights,
}) => {
  await resortDetail.open(solden);
  await resortDetail.favouriteButton.click();
  await resortDetail.note.fill('Park at the Giggijoch');
  await resortDetail.goBack();
  await settings.holdPass('Epic Pass');
  await weights.open();
  await weights.setWeights({ Snow: 5 });
  await weights.savePreset('Powder');
  await weights.close();
  expect(await readAllStorage(page)).toContain('Giggijoch');

  await settings.open();
  await settings.clearAllData();
  await resortDetail.open(solden);

  await expect(resortDetail.note).toBeEmpty();
  await expect(resortDetail.favouriteButton).toHaveAttribute('aria-pressed', 'false');
  expect(await readAllStorage(page)).not.toMatch(/Giggijoch|Powder/);
  await resortDetail.goBack();
  await ranking.getButton('Weights: Balanced').click();
  await weights.presetMenuButton.click();
  await expect(weights.getText('The last preset cannot be deleted.')).toBeVisible();
  await weights.close();
  await settings.open();
  await expect(settings.passesButton).toHaveAccessibleName('Passes None');
});
