import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { listMainResorts } from './support/catalog';
import { DESTINATIONS, openDestination } from './support/destinations';
import { expect, test } from './support/fixtures';
import { waitUntilCached } from './support/storage';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const THEMES = [
  { colorScheme: 'light', backgroundColor: 'rgb(243, 246, 250)' },
  { colorScheme: 'dark', backgroundColor: 'rgb(11, 21, 34)' },
] as const;

// Storms bring out the warning badges. Reduced motion keeps axe from measuring a transition.
test.use({ weather: 'storms', contextOptions: { reducedMotion: 'reduce' } });

/** The WCAG 2.2 AA violations in light and in dark, one line for each element. */
async function listViolations(page: Page) {
  const lines: string[] = [];
  for (const { colorScheme, backgroundColor } of THEMES) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('main').last()).toHaveCSS('background-color', backgroundColor);
    // Legacy mode opens no second page, which only cross-origin frames need.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(WCAG_22_AA_TAGS)
      .analyze();
    for (const { id, nodes } of violations) {
      lines.push(
        ...nodes.map((node) => `${colorScheme}, ${id}: ${node.html} ${node.failureSummary}`),
      );
    }
  }
  return lines;
}

for (const [name, destination] of Object.entries(DESTINATIONS)) {
  test(`${name} has no violations`, async ({ page }) => {
    await openDestination(page, destination);
    await waitUntilCached(page, listMainResorts('alps'));

    expect(await listViolations(page)).toEqual([]);
  });
}

test('the calendar has no violations', async ({ page, trip }) => {
  await page.goto('/trip');
  await trip.chooseDates('Pick dates');
  await trip.getButton('Wed 20 January 2027').click();

  expect(await listViolations(page)).toEqual([]);
});

test('search results have no violations', async ({ page, search }) => {
  await page.goto('/search');
  await search.field.fill('val');
  await expect(search.results.first()).toBeVisible();

  expect(await listViolations(page)).toEqual([]);
});

test('a confirmation has no violations', async ({ page, settings }) => {
  await page.goto('/settings');
  await settings.getButton('Clear all my data').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  expect(await listViolations(page)).toEqual([]);
});

test('a warning banner has no violations', async ({ page, openMeteo, ranking }) => {
  openMeteo.injectFault({ kind: 'network-error' }, Infinity);
  await page.goto('/');
  await expect(ranking.getButton('Retry')).toBeVisible();

  expect(await listViolations(page)).toEqual([]);
});
