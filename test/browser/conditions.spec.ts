import { getSnowRankingAddress } from './support/addresses';
import { getResort } from './support/catalog';
import { expect, test } from './support/fixtures';
import { recordMatchCounts } from './support/recordMatchCounts';

const solden = getResort('solden');
const vail = getResort('vail');
const SNOW_YESTERDAY = { days: { '2027-01-13': { snowfallCm: 30 } } };

test('a first launch followed at once by USA & Canada ranks both without a 429', async ({
  page,
  network,
  openMeteo,
  ranking,
}) => {
  openMeteo.scriptResort(solden.summit, SNOW_YESTERDAY);
  openMeteo.scriptResort(vail.summit, SNOW_YESTERDAY);
  network.holdForecasts();
  await page.goto(getSnowRankingAddress('alps'));
  await expect.poll(() => network.heldForecastCount).toBeGreaterThan(0);

  await ranking.getButton('USA & Canada').click();
  await network.releaseForecasts();

  await expect(ranking.names.first()).toHaveText(vail.name);
  await ranking.waitForConditions();
  await ranking.getButton('European Alps').click();
  await expect(ranking.names.first()).toHaveText(solden.name);
  await ranking.waitForConditions();
  expect(openMeteo.listRateLimitedRequests()).toEqual([]);
  expect(openMeteo.wasQuotaExceeded()).toBe(false);
});

test('a row that waits for its conditions says that it is loading', async ({
  page,
  network,
  ranking,
}) => {
  network.holdForecasts();

  await page.goto('/');

  await expect(ranking.rows.first()).toContainText('Loading…');
  await expect(ranking.refreshButton).toContainText('Loading 0 of');
});

test('two refreshes in a minute fetch once, within the quota', async ({
  clock,
  openMeteo,
  ranking,
}) => {
  await ranking.open();
  const requestCountPerRefresh = openMeteo.requests.length;
  await clock.advanceTo('2027-01-14T09:30:00Z');

  await ranking.refreshButton.click();
  await expect(ranking.refreshButton).toContainText(/updated 0?9:3\d/);
  await ranking.refreshButton.click();

  // South America takes one request, which would queue behind any from the second refresh.
  await ranking.getButton('South America').click();
  await ranking.waitForConditions();
  expect(openMeteo.requests).toHaveLength(2 * requestCountPerRefresh + 1);
  expect(openMeteo.wasQuotaExceeded()).toBe(false);
});

test('a refresh re-ranks the list without ever emptying it', async ({
  page,
  clock,
  openMeteo,
  ranking,
}) => {
  await ranking.open(getSnowRankingAddress('alps'));
  await clock.advanceTo('2027-01-14T09:30:00Z');
  openMeteo.scriptResort(solden.summit, SNOW_YESTERDAY);
  const readRowCounts = await recordMatchCounts(page, '[data-testid=resort-row]');

  await ranking.refreshButton.click();

  await expect(ranking.names.first()).toHaveText(solden.name);
  expect(Math.min(...(await readRowCounts()))).toBeGreaterThanOrEqual(5);
});

test('with no cache and a failing service, the list still ranks and Retry loads it', async ({
  page,
  openMeteo,
  ranking,
}) => {
  openMeteo.injectFault({ kind: 'network-error' }, Infinity);
  await page.goto('/');
  await expect(ranking.alert).toContainText(
    'Conditions could not be loaded and none are saved yet.',
  );
  await expect(ranking.rows.first()).toContainText('No data');
  await expect(ranking.getButton('Retry')).toBeVisible();
  openMeteo.clearFaults();

  await ranking.getButton('Retry').click();

  await expect(ranking.rows.first()).toContainText('No snow in 14 days');
  await expect(ranking.alert).toBeHidden();
});

test('a failed refresh keeps the earlier conditions and states their time', async ({
  clock,
  openMeteo,
  ranking,
}) => {
  openMeteo.scriptResort(solden.summit, SNOW_YESTERDAY);
  await ranking.open(getSnowRankingAddress('alps'));
  openMeteo.injectFault({ kind: 'network-error' }, Infinity);

  await clock.advanceTo('2027-01-14T13:00:00Z');

  await expect(ranking.alert).toContainText(/Showing conditions from 0?9:0\d/);
  await expect(ranking.rows.first()).toContainText('Snowed yesterday · 30 cm');
});

test('forecast days 13 and 14 show dashes when they arrive as null', async ({
  openMeteo,
  resortDetail,
}) => {
  openMeteo.scriptResort(solden.summit, {
    everyDay: { snowfallCm: 4 },
    days: { '2027-01-26': null, '2027-01-27': null },
  });

  await resortDetail.open(solden);

  await expect(resortDetail.forecastDays.nth(11)).toContainText('4 cm');
  await expect(resortDetail.forecastDays.nth(12)).toHaveText(/^Tue 26[— /]+$/);
  await expect(resortDetail.forecastDays.nth(13)).toHaveText(/^Wed 27[— /]+$/);
  await expect(resortDetail.snowfall72h).toHaveText('12 cm');
  await expect(resortDetail.total).toHaveText(/^\d+$/);
});

test('a region that is out of season offers those that are in season', async ({
  page,
  ranking,
}) => {
  await ranking.open('/?region=australia-nz');

  const notice = ranking.root.getByRole('status');
  await expect(notice).toContainText('This region is out of season.');
  await notice.getByRole('button', { name: 'USA & Canada' }).click();

  await expect(page).toHaveURL('/?region=north-america');
});
