import { expect, test } from './support/fixtures';

test('an unknown resort gets a message and leads to Search', async ({
  page,
  currentScreen,
  search,
}) => {
  await page.goto('/resort/no-such-resort');

  await expect(currentScreen.getText('We could not find that resort.')).toBeVisible();
  await currentScreen.getButton('Search').click();
  await expect(search.field).toBeVisible();
});

test('a link that is cut short gets a message and leads to the ranking', async ({
  page,
  currentScreen,
  ranking,
}) => {
  await page.goto('/reso');

  await expect(currentScreen.getText(/^This link does not lead anywhere/)).toBeVisible();
  await currentScreen.getButton('Go to the ranking').click();
  await expect(ranking.rows.first()).toBeVisible();
});

for (const { description, address, message } of [
  {
    description: 'an unknown region',
    address: '/?region=atlantis',
    message: 'a region that we do not know',
  },
  {
    description: 'broken percent-encoding',
    address: '/?region=%E0%A4%A',
    message: 'a region that we do not know',
  },
  { description: 'mangled weights', address: '/?weights=9x', message: 'could not be read' },
  {
    description: '5,000 characters',
    address: `/?region=china&from=${'9'.repeat(5000)}`,
    message: 'too long to open',
  },
]) {
  test(`a link with ${description} gets a message above the usual list`, async ({
    page,
    ranking,
  }) => {
    await page.goto(address);

    await expect(ranking.alert).toContainText(message);
    await expect(ranking.rows.first()).toBeVisible();
    await expect(page).toHaveURL('/?region=alps');
  });
}

test('a comparison that names an unknown resort says so and compares the others', async ({
  page,
  compare,
}) => {
  await page.goto('/compare?resorts=solden,no-such-resort,ISCHGL,solden');

  await expect(compare.alert).toHaveText('This link names a resort that we could not find.');
  await expect(compare.names).toHaveText(['Sölden', 'Ischgl']);
});
