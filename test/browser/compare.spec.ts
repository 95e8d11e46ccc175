import { getResort, getTicketEuros, listNames } from './support/catalog';
import { expect, test } from './support/fixtures';

const zermatt = getResort('zermatt');
const kitzbuhel = getResort('kitzbuhel');
const vail = getResort('vail');

test('a shortlist built from a resort’s page and from the ranking is saved', async ({
  page,
  ranking,
  resortDetail,
  compare,
}) => {
  await ranking.open();
  const [firstName, secondName] = await ranking.readTopNames(2);

  await ranking.getRowAtRank(1).click();
  await resortDetail.getButton('Add to compare').click();
  await resortDetail.goBack();
  await ranking.getRowAtRank(2).hover();
  await page.mouse.down();
  await expect(ranking.getButton('Compare (2)')).toBeVisible();
  await page.mouse.up();
  await page.reload();
  await ranking.getButton('Compare (2)').click();

  await expect(compare.names).toHaveText([firstName!, secondName!]);
});

test('the shortlist offers favourites first, and takes no more than four resorts', async ({
  page,
  resortDetail,
  compare,
}) => {
  await resortDetail.open(vail);
  await resortDetail.favouriteButton.click();
  await page.goto('/compare');
  await compare.getText('Choose resorts').click();
  const checkboxes = page.getByRole('checkbox');
  await expect(checkboxes.first()).toContainText(vail.name);

  for (let count = 0; count < 4; count += 1) {
    await page.getByRole('checkbox', { checked: false }).first().click();
  }

  await expect(page.getByRole('checkbox', { disabled: false })).toHaveCount(4);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(compare.names).toHaveCount(4);
});

test('each line marks its own best resort', async ({ openMeteo, compare }) => {
  openMeteo.scriptResort(kitzbuhel.summit, { days: { '2027-01-13': { snowfallCm: 25 } } });

  await compare.open([zermatt, kitzbuhel]);

  await expect(compare.getBestCell('freshSnow')).toHaveAccessibleName('Kitzbühel, 25 cm, Best');
  await expect(compare.getBestCell('summit')).toHaveAccessibleName(/^Zermatt/);
  await expect(compare.getBestCell('score')).toHaveCount(1);
});

test('across regions, prices share one currency and no score names a winner', async ({
  compare,
}) => {
  const resorts = [zermatt, vail];

  await compare.open(resorts);

  await expect(compare.names).toHaveText(listNames(resorts));
  await expect(compare.getCells('base')).toHaveText(['100 cm', '100 cm']);
  await expect(compare.getCells('ticket')).toHaveText(
    resorts.map((resort) => `€${Math.round(getTicketEuros(resort))}`),
  );
  await expect(compare.getText(/^Scores are relative to each region/)).toBeVisible();
  await expect(compare.getCells('score')).toHaveCount(0);
});

test('a resort of another region opened from a comparison is ranked in its own field', async ({
  page,
}) => {
  await page.goto('/compare?resorts=zermatt,vail');
  const whistlerLatitude = getResort('whistler-blackcomb').summit.lat.toFixed(4);
  const fieldRequest = page.waitForRequest((request) => request.url().includes(whistlerLatitude));

  await page.getByRole('button', { name: vail.name, exact: true }).click();

  expect((await (await fieldRequest).response())?.status()).toBe(200);
});
