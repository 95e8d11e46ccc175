import { writeFile } from 'node:fs/promises';
import { getResort, listMainResorts } from '../support/catalog';
import { test } from '../support/fixtures';
import { waitUntilCached } from '../support/storage';

// Not part of the suite. test/fixtures/web/README.md says when and how to run it.
test('capture one saved record of every kind', async ({
  page,
  context,
  openMeteo,
  ranking,
  weights,
  trip,
  filters,
  search,
  resortDetail,
  settings,
}, testInfo) => {
  openMeteo.scriptResort(getResort('valle-nevado').summit, {
    days: { '2027-01-13': { snowfallCm: 17 } },
  });
  // The smallest region keeps the cache small. An address does not save its region, but a tap does.
  await ranking.open('/?region=south-america');
  await ranking.getButton('South America').click();

  await ranking.getButton('Search').click();
  for (const name of ['Valle Nevado', 'Portillo']) {
    await search.field.fill(name);
    await search.results.first().click();
    await resortDetail.favouriteButton.click();
    await resortDetail.getButton('Add to compare').click();
    await resortDetail.note.fill(`${name}: "cadenas" ❄\n雪`);
    await resortDetail.goBack();
  }
  await search.goBack();

  await weights.open();
  await weights.setWeights({ Snow: 5, Weather: 4, Price: 1, Lodging: 2 });
  await weights.savePreset('Powder');
  await weights.setWeights({ Price: 0 });
  await weights.close();

  await trip.open();
  await trip.chooseDates('Next weekend');
  await trip.chooseTown('Santiago');
  await trip.chooseTravelLimit('400 km');
  for (const name of ['More skiers', 'More nights', 'More rooms'])
    await trip.getButton(name).click();
  await trip.close();

  await ranking.filterByNewPass('Ikon Pass');
  await filters.open();
  for (const name of [
    'Favourites only',
    'Include smaller hills',
    'Chile',
    '25 km',
    '3,000 m',
    'Experts',
  ]) {
    await filters.getButton(name).click();
  }
  await filters.close();

  await settings.open();
  for (const name of ['km', 'cm', '°F', 'More', 'CHF', 'English'])
    await settings.getButton(name).click();

  await waitUntilCached(page, listMainResorts('south-america'));
  const { origins } = await context.storageState({ indexedDB: true });
  await writeFile(
    testInfo.outputPath('storage.json'),
    JSON.stringify({ ...origins[0], origin: undefined }) + '\n',
  );
});
