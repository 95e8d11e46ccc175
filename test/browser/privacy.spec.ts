import { listMainResorts } from './support/catalog';
import { expect, test } from './support/fixtures';
import { readAllStorage, waitUntilCached } from './support/storage';

// Synthetic positions east and west of the Alps, so that sorting by distance reverses the list.
const EASTERN_POSITION = { lat: 51.2311, lon: 19.4311 };
const WESTERN_POSITION = { lat: 41.3811, lon: 2.1711 };

test('two different positions cause identical requests', async ({
  context,
  clock,
  openMeteo,
  ranking,
  settings,
}) => {
  /** Refreshes at `time`, and returns the URLs that the refresh requested. */
  async function listRefreshUrls(time: string) {
    const earlierRequestCount = openMeteo.requests.length;
    await clock.advanceTo(`2027-01-14T${time}:00Z`);
    await ranking.refreshButton.click();
    await expect(ranking.refreshButton).toContainText(`updated ${time}`);
    return openMeteo.requests.slice(earlierRequestCount).map(({ url }) => url);
  }
  await ranking.open();

  await settings.enableLocationAt(EASTERN_POSITION);
  const easternUrls = await listRefreshUrls('10:00');
  const easternTopRow = await ranking.rows.first().textContent();
  await context.setGeolocation({ latitude: WESTERN_POSITION.lat, longitude: WESTERN_POSITION.lon });
  await ranking.refreshButton.click();
  await expect(ranking.rows.first()).not.toHaveText(easternTopRow!);
  const westernUrls = await listRefreshUrls('11:00');

  expect(westernUrls).toEqual(easternUrls);
});

test('the position is in no storage, address or request', async ({
  page,
  openMeteo,
  ranking,
  settings,
}) => {
  await ranking.open();
  await settings.enableLocationAt(EASTERN_POSITION);

  // This writes to both stores while the position is known.
  await ranking.getButton('China').click();
  await waitUntilCached(page, listMainResorts('china'));

  const positionPattern = /\b(51\.23|19\.43)/;
  expect(await readAllStorage(page)).not.toMatch(positionPattern);
  expect(JSON.stringify(openMeteo.requests)).not.toMatch(positionPattern);
  await expect(page).toHaveURL('/?region=china');
});

test('a revoked permission turns location off at the next launch', async ({
  page,
  context,
  ranking,
  settings,
}) => {
  await ranking.open();
  await settings.enableLocationAt(EASTERN_POSITION);

  await context.clearPermissions();
  await page.reload();

  await expect(ranking.alert).toContainText('Location permission denied');
  await expect(ranking.rows.first()).not.toContainText('away');
  await settings.open();
  await expect(settings.locationSwitch).not.toBeChecked();
});
