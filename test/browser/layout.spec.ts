import { listMainResorts } from './support/catalog';
import { DESTINATIONS, openDestination } from './support/destinations';
import { expect, test } from './support/fixtures';
import { getBox } from './support/geometry';
import { listOverflowingTexts } from './support/listOverflowingTexts';
import { waitUntilCached } from './support/storage';

// Storms add warning badges to the rows. Reduced motion keeps everything at its final position.
test.use({ weather: 'storms', contextOptions: { reducedMotion: 'reduce' } });

test('five whole rows fit the first screen, clear of the Weights button', async ({
  ranking,
  weights,
}) => {
  await ranking.open();

  const row = await getBox(ranking.getRowAtRank(5));
  const button = await getBox(weights.openButton);
  expect(row.y + row.height).toBeLessThanOrEqual(button.y);
});

test('three whole rows stay in view behind the Weights sheet', async ({ ranking, weights }) => {
  await ranking.open();

  await weights.open();

  const row = await getBox(ranking.getRowAtRank(3));
  const panel = await getBox(weights.panel);
  expect(row.y + row.height).toBeLessThanOrEqual(panel.y);
});

test.describe('in German, 320 points wide', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 } });

  for (const [name, destination] of Object.entries(DESTINATIONS)) {
    test(`no text overflows on ${name}`, async ({ page }) => {
      await openDestination(page, destination);
      await waitUntilCached(page, listMainResorts('alps'));

      await expect(page.locator('html')).toHaveAttribute('lang', 'de');
      expect(await listOverflowingTexts(page)).toEqual([]);
    });
  }
});
