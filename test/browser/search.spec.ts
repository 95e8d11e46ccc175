import { expect, test } from './support/fixtures';

test('a village finds its ski area, says why, and opens it', async ({
  page,
  search,
  resortDetail,
}) => {
  await page.goto('/');
  await search.getButton('Search').click();

  await expect(search.field).toBeFocused();
  await page.keyboard.type('meribel');

  await expect(search.results.first()).toContainText('Includes Méribel');
  await search.results.first().click();
  await expect(resortDetail.getHeading('Les Trois Vallées')).toBeVisible();
});

test('other spellings find a resort in any region', async ({ page, search }) => {
  await page.goto('/search');

  // Consecutive queries expect different resorts, so that a stale result cannot pass.
  for (const [query, expectedName] of Object.entries({
    soelden: 'Sölden',
    万龙: 'Wanlong',
    '3 vallees': 'Les Trois Vallées',
    '  WANLONG ': 'Wanlong',
    whisler: 'Whistler Blackcomb',
  })) {
    await search.field.fill(query);
    await expect(search.results.first()).toContainText(expectedName);
  }
});

test('a search without results repeats the query as text', async ({ page, search }) => {
  await page.goto('/search');

  await search.field.fill('<qzxqzx>');

  await expect(search.getText(/^No resort matches “<qzxqzx>”/)).toBeVisible();
});

test('an over-long search is refused with its limit', async ({ page, search }) => {
  await page.goto('/search');

  await search.field.fill('zermatt '.repeat(500));

  await expect(search.alert).toHaveText(/^A search can have up to \d+ characters\.$/);
});
