import { getSnowRankingAddress } from './support/addresses';
import { getResort, getTicketEuros } from './support/catalog';
import { expect, test } from './support/fixtures';

const solden = getResort('solden');
const ischgl = getResort('ischgl');
const FRIDAY = 'from=2027-01-15&to=2027-01-15';
const SATURDAY = 'from=2027-01-16&to=2027-01-16';

test('for Saturday, Friday’s snow overtakes Tuesday’s without another request', async ({
  openMeteo,
  ranking,
  trip,
}) => {
  openMeteo.scriptResort(solden.summit, { days: { '2027-01-15': { snowfallCm: 40 } } });
  openMeteo.scriptResort(ischgl.summit, { days: { '2027-01-12': { snowfallCm: 30 } } });
  await ranking.open(getSnowRankingAddress('alps'));
  await expect(ranking.names.first()).toHaveText(ischgl.name);
  const requestCount = openMeteo.requests.length;

  await trip.open();
  await trip.chooseDates('This weekend');
  await trip.close();

  await expect(ranking.names.first()).toHaveText(solden.name);
  expect(openMeteo.requests).toHaveLength(requestCount);
});

test('20 cm in calm air beats 35 cm in a gale, whose row warns of closed lifts', async ({
  openMeteo,
  ranking,
}) => {
  openMeteo.scriptResort(solden.summit, { days: { '2027-01-16': { snowfallCm: 20 } } });
  openMeteo.scriptResort(ischgl.summit, {
    days: { '2027-01-16': { snowfallCm: 35, gustMaxKmh: 100 } },
  });

  await ranking.open(`${getSnowRankingAddress('alps')}&${SATURDAY}`);

  expect(await ranking.readTopNames(2)).toEqual([solden.name, ischgl.name]);
  await expect(ranking.getRow(ischgl.name)).toContainText('Wind may close lifts Sat 16');
  await expect(ranking.getRow(solden.name)).not.toContainText('Wind');
});

test('beyond the forecast, snow and weather leave the total and a line says so', async ({
  ranking,
  resortDetail,
}) => {
  await ranking.open('/?region=alps&from=2027-03-06&to=2027-03-07');
  await expect(ranking.getText(/^These dates are beyond the forecast/)).toBeVisible();

  await ranking.getRowAtRank(3).click();

  await expect(resortDetail.getFactorScore('Snow')).toHaveText('—');
  await expect(resortDetail.getFactorScore('Weather')).toHaveText('—');
  const total = Number(await resortDetail.total.innerText());
  const weightedMean = await resortDetail.calculateWeightedMean({ Price: 3, Lodging: 3 });
  expect(Math.abs(total - weightedMean)).toBeLessThanOrEqual(1);
});

test('a trip that outlasts the forecast says where the forecast ends', async ({ ranking }) => {
  await ranking.open('/?region=alps&from=2027-01-26&to=2027-01-30');

  await expect(ranking.getText(/^The forecast ends on Wed,? 27 Jan/)).toBeVisible();
});

test('new dates return a scrolled list to rank 1', async ({ ranking, trip }) => {
  await ranking.open();
  await ranking.scrollToRank(15);

  await trip.open();
  await trip.chooseDates('Tomorrow');
  await trip.close();

  await expect(ranking.getRowAtRank(1)).toBeInViewport();
});

test.describe('with an Ikon Base Pass', () => {
  const bigSky = getResort('big-sky');
  const resorts = [bigSky, getResort('copper-mountain')];

  test.beforeEach(async ({ page, currentScreen }) => {
    await page.goto('/passes');
    await currentScreen.getCheckbox('Ikon Base Pass').check();
  });

  test('on 15 January, Big Sky and Copper Mountain both cost nothing', async ({ compare }) => {
    await compare.open(resorts, `&${FRIDAY}`);

    await expect(compare.getCells('ticket')).toHaveText(['€0', '€0']);
  });

  test('on 16 January, Big Sky is blacked out and costs its ticket', async ({ compare }) => {
    await compare.open(resorts, `&${SATURDAY}`);

    await expect(compare.getCells('pass')).toHaveText(['Ikon Base · blacked out', 'Ikon Base']);
    await expect(compare.getCells('ticket')).toHaveText([
      `€${Math.round(getTicketEuros(bigSky))}`,
      '€0',
    ]);
  });
});
