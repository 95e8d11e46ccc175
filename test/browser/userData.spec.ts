import { getResort, listMainResorts } from './support/catalog';
import { expect, test } from './support/fixtures';
import { ResortScreen } from './support/screens/ResortScreen';
import {
  countCachedResorts,
  readUserData,
  USER_DATA_KEY,
  waitUntilCached,
} from './support/storage';

const portillo = getResort('portillo');
const chapelco = getResort('chapelco');
const MARKUP = '<img src=x> & <b>{{bold}}</b>';

test('two tabs keep each other’s notes', async ({ context, resortDetail }) => {
  const otherPage = await context.newPage();
  const otherDetail = new ResortScreen(otherPage);
  await resortDetail.open(portillo);
  await otherDetail.open(chapelco);

  await resortDetail.note.fill('Written in the first tab');
  // Chromium copies localStorage between tabs asynchronously, though faster than a user switches.
  await expect.poll(() => readUserData(otherPage)).toContain('first tab');
  await otherDetail.note.fill('Written in the second tab');

  await resortDetail.open(chapelco);
  await otherDetail.open(portillo);
  await expect(resortDetail.note).toHaveValue('Written in the second tab');
  await expect(otherDetail.note).toHaveValue('Written in the first tab');
});

for (const { description, damageData } of [
  { description: 'is cut short', damageData: (data: string) => data.slice(0, -10) },
  {
    description: 'comes from a later version',
    damageData: (data: string) => data.replace(/"formatVersion":\d+/, '"formatVersion":999'),
  },
]) {
  test(`an edit and a reload erase nothing when the saved data ${description}`, async ({
    page,
    resortDetail,
  }) => {
    await resortDetail.open(portillo);
    await resortDetail.note.fill('The only copy');
    const damagedData = damageData((await readUserData(page))!);
    await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
      key: USER_DATA_KEY,
      value: damagedData,
    });
    await page.reload();
    await expect(resortDetail.alert).toContainText('Your saved data could not be read.');

    await resortDetail.note.fill('A later edit');
    await page.reload();

    await expect(resortDetail.alert).toContainText('Your saved data could not be read.');
    expect(await readUserData(page)).toBe(damagedData);
  });
}

test('a refresh that finishes after Clear all my data brings nothing back', async ({
  page,
  network,
  openMeteo,
  ranking,
  settings,
}) => {
  network.holdForecasts();
  await page.goto('/settings?region=south-america');
  await expect.poll(() => network.heldForecastCount).toBe(1);

  await settings.clearAllData();
  await network.releaseForecasts();

  // Like a new install, the app fetches the Alps. Those responses follow the late one.
  await waitUntilCached(page, listMainResorts('alps'));
  expect(await countCachedResorts(page, listMainResorts('south-america'))).toBe(0);
  openMeteo.injectFault({ kind: 'network-error' }, Infinity);
  await settings.goBack();
  await ranking.getButton('South America').click();
  await expect(ranking.rows.first()).toContainText('No data');
});

test('a note over 1,000 characters is refused, not cut', async ({ resortDetail }) => {
  // Each of these is one character but two UTF-16 code units.
  const longestNote = '🎿'.repeat(1000);
  await resortDetail.open(portillo);
  await resortDetail.note.fill(longestNote);

  await resortDetail.note.fill(`!${longestNote}`);

  await expect(resortDetail.alert).toContainText('A note can have up to');
  await expect(resortDetail.note).toHaveValue(longestNote);
});

test('markup in a note stays text', async ({ page, resortDetail }) => {
  await resortDetail.open(portillo);

  await resortDetail.note.fill(MARKUP);
  await page.reload();

  await expect(resortDetail.note).toHaveValue(MARKUP);
});

test('markup in a preset’s name stays text', async ({ page, weights }) => {
  await page.goto('/weights');
  await weights.setWeights({ Snow: 5 });

  await weights.savePreset(MARKUP);
  await weights.setWeights({ Snow: 4 });

  await expect(weights.getText(`${MARKUP} (edited)`)).toBeVisible();
});
