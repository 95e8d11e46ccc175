import { expect, test } from './support/fixtures';

test.use({ weather: 'storms' });

test('a new user in Munich reaches the lodging of this weekend’s winner in 8 taps', async ({
  page,
  ranking,
  trip,
  compare,
  lodging,
}) => {
  await ranking.open();
  const tapCounter = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (counter.tapCount += 1), { capture: true });
    return counter;
  });

  await trip.open();
  await trip.chooseDates('This weekend');
  await trip.chooseTown('Munich');
  await trip.chooseTravelLimit('200 km');
  await trip.close();
  const topNames = await ranking.readTopNames(3);
  await ranking.getButton('Compare top 3').click();

  await expect(compare.names).toHaveText(topNames);
  await expect(compare.getCells('distance')).toHaveCount(3);
  const distancesKm = (await compare.getCells('distance').allTextContents()).map(parseFloat);
  expect(Math.max(...distancesKm)).toBeLessThanOrEqual(200);
  await expect(compare.getCells('score').first()).toHaveAccessibleName(/, Best$/);

  await compare.getButton(`Where to stay: ${topNames[0]}`).click();

  await expect(lodging.getHeading(`Stay in ${topNames[0]}`)).toBeVisible();
  await expect(lodging.searchButton).toBeVisible();
  expect(await tapCounter.jsonValue()).toEqual({ tapCount: 8 });
});
