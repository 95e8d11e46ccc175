import { expect, test } from './support/fixtures';

test('a region is out of season even if some of its resorts have no season dates', async ({
  page,
}) => {
  await page.goto('/?region=australia-nz&from=2027-04-15&to=2027-04-16');

  await expect(page.getByText('This region is out of season. These are in season:')).toBeVisible();
});
