import { expect, test } from './support/fixtures';

test('on a Thursday, each shortcut puts its dates in the address', async ({
  page,
  ranking,
  trip,
}) => {
  await ranking.open();

  for (const { shortcut, dateQuery } of [
    { shortcut: 'Tomorrow', dateQuery: '&from=2027-01-15&to=2027-01-15' },
    { shortcut: 'This weekend', dateQuery: '&from=2027-01-16&to=2027-01-17' },
    { shortcut: 'Next weekend', dateQuery: '&from=2027-01-23&to=2027-01-24' },
    { shortcut: 'Now', dateQuery: '' },
  ]) {
    await trip.open();
    await trip.chooseDates(shortcut);
    await trip.close();

    await expect(ranking.datesButton).toHaveText(shortcut);
    await expect(page).toHaveURL(`/?region=alps${dateQuery}`);
  }
});

test('the calendar picks a range across two months', async ({ page, ranking, trip }) => {
  await page.goto('/trip');

  await trip.chooseDates('Pick dates');
  await trip.getButton('Sat 30 January 2027').click();
  await trip.getButton('Next month').click();
  await trip.getButton('Tue 2 February 2027').click();
  await trip.close();

  await expect(ranking.datesButton).toHaveText('30 Jan – 2 Feb');
  await expect(page).toHaveURL('/?region=alps&from=2027-01-30&to=2027-02-02');
});

test.describe('a trip for this weekend', () => {
  test.beforeEach(async ({ page, trip }) => {
    await page.goto('/trip');
    await trip.chooseDates('This weekend');
    await trip.close();
  });

  test('is still there at the next launch', async ({ page, ranking }) => {
    await page.goto('/');

    await expect(ranking.datesButton).toHaveText('This weekend');
  });

  test('has lapsed by Monday', async ({ page, clock, ranking }) => {
    await clock.advanceTo('2027-01-18T09:00:00Z');
    await page.goto('/');

    await expect(ranking.datesButton).toHaveText('Now');
    await expect(page).toHaveURL('/?region=alps');
  });
});

for (const { description, dateQuery, message } of [
  {
    description: 'reversed',
    dateQuery: 'from=2027-01-20&to=2027-01-18',
    message: 'ends before it starts',
  },
  {
    description: 'impossible',
    dateQuery: 'from=2027-02-30&to=2027-02-31',
    message: 'are not real dates',
  },
  {
    description: 'very long',
    dateQuery: 'from=2027-01-20&to=9999-12-31',
    message: 'up to 30 days long',
  },
  { description: 'past', dateQuery: 'from=2027-01-02&to=2027-01-03', message: 'have passed' },
]) {
  test(`an address whose date range is ${description} gets a message and the Now list`, async ({
    page,
    ranking,
  }) => {
    await page.goto(`/?region=alps&${dateQuery}`);

    await expect(ranking.alert).toContainText(`${message}. Showing Now.`);
    await expect(ranking.datesButton).toHaveText('Now');
    await expect(ranking.rows.first()).toBeVisible();
  });
}
