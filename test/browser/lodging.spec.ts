import { getDistance } from 'geolib';
import { findResort, getSurroundings } from './support/catalog';
import { expect, test } from './support/fixtures';
import { getCenter } from './support/geometry';

// A list long enough to scroll, whose first pin is clear of the lift's pin.
const resort = findResort(
  'alps',
  ({ bases: [{ position, lodgings }] }) =>
    lodgings.length >= 10 && getDistance(position, lodgings[0]!.position) > 150,
);

test('pins, rings and the list work when every tile fails', async ({ network, lodging }) => {
  network.failTiles();

  await lodging.open(resort);

  await expect.poll(() => network.tileUrls).not.toEqual([]);
  await expect(lodging.rings).toHaveCount(3);
  await expect(lodging.map.getByText(/^\d+ k?m$/)).toHaveText(['250 m', '500 m', '1 km']);
  await expect(lodging.pins).toHaveCount(10);
  await expect(lodging.rows).toHaveCount(10);
});

test('tapping a pin shows its row', async ({ page, lodging }) => {
  await lodging.open(resort);
  const pinCenter = await getCenter(lodging.pins.first());
  await lodging.searchButton.scrollIntoViewIfNeeded();
  await expect(lodging.rows.first()).not.toBeInViewport();

  await page.mouse.click(pinCenter.x, pinCenter.y);

  await expect(lodging.rows.first()).toHaveAttribute('aria-current', 'true');
  await expect(lodging.rows.first()).toBeInViewport({ ratio: 0.9 });
});

test('a map in China draws its rings and pins without tiles', async ({ network, lodging }) => {
  await lodging.open(findResort('china', ({ bases }) => bases[0].lodgings.length > 0));

  await expect(lodging.rings).toHaveCount(3);
  await expect(lodging.pins.first()).toBeVisible();
  await expect(lodging.map.locator('img')).toHaveCount(0);
  expect(network.tileUrls).toEqual([]);
});

test('a booking link carries the place, the dates and the party', async ({
  network,
  resortDetail,
  trip,
  lodging,
}) => {
  await resortDetail.open(resort);
  await trip.open();
  await trip.chooseDates('Next weekend');
  await trip.getButton('More skiers').click();
  await trip.getButton('More rooms').click();
  await trip.close();
  await resortDetail.getButton('Where to stay').click();

  const url = await network.captureOpenedUrl(lodging.names.first());

  expect(url.hostname).toBe('www.booking.com');
  expect(Object.fromEntries(url.searchParams)).toEqual({
    ss: expect.stringContaining(await lodging.names.first().innerText()),
    checkin: '2027-01-23',
    checkout: '2027-01-24',
    group_adults: '3',
    group_children: '0',
    no_rooms: '2',
  });
});

test('a resort without lodging says so and offers a search at its lift', async ({
  network,
  lodging,
}) => {
  const emptyResort = findResort('north-america', ({ bases }) =>
    bases.every(({ lodgings }) => lodgings.length === 0),
  );
  const { lat, lon } = getSurroundings(emptyResort).bases[0].position;
  await lodging.open(emptyResort);
  await expect(lodging.getText('No lodging listed for this resort')).toBeVisible();

  const url = await network.captureOpenedUrl(lodging.searchButton);

  expect(url.search).toContain(`latitude=${lat}&longitude=${lon}`);
});
