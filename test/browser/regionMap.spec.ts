import { getSnowRankingAddress } from './support/addresses';
import { getResort } from './support/catalog';
import { expect, test } from './support/fixtures';
import { getCenter } from './support/geometry';

const whistler = getResort('whistler-blackcomb');
const bigSky = getResort('big-sky');

test.beforeEach(async ({ openMeteo, ranking }) => {
  openMeteo.scriptResort(whistler.summit, { everyDay: { snowfallCm: 20 } });
  openMeteo.scriptResort(bigSky.summit, { everyDay: { snowfallCm: 10 } });
  await ranking.open(getSnowRankingAddress('north-america'));
  await ranking.getButton('Map').click();
  await expect(ranking.names).toHaveText([whistler.name]);
});

test('tapping a dot shows its row, which opens the resort', async ({
  page,
  ranking,
  currentScreen,
}) => {
  const whistlerDot = await getCenter(page.getByTestId('map-selected-dot'));
  await currentScreen.getButton('Next resort').click();
  await expect(ranking.names).toHaveText([bigSky.name]);

  await page.mouse.click(whistlerDot.x, whistlerDot.y);

  await expect(ranking.names).toHaveText([whistler.name]);
  await ranking.rows.click();
  await expect(currentScreen.getHeading(whistler.name)).toBeVisible();
});

test('the map follows the filters', async ({ ranking, filters }) => {
  await filters.open();
  await filters.getChoice('Country', 'United States').click();
  await filters.close();

  await expect(ranking.names).toHaveText([bigSky.name]);
});

test('the legend changes from scores to fresh snow', async ({ page, currentScreen }) => {
  const legend = page.getByRole('img', { name: /^Colour scale/ });
  await expect(legend).toHaveAccessibleName(/to \d+\+$/);

  await currentScreen.getButton('Fresh snow').click();

  await expect(legend).toHaveAccessibleName(/to \d+ cm\+$/);
});
