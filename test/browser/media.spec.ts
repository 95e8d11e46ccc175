import { getResort, getSurroundings } from './support/catalog';
import { expect, test } from './support/fixtures';

const solden = getResort('solden');
const webcam = getSurroundings(solden).media.find(({ kind }) => kind === 'webcam')!;
const WEBCAM_NAME = /Webcam · /;

test('a webcam opens in a new tab', async ({ network, resortDetail, currentScreen }) => {
  await resortDetail.open(solden);
  await resortDetail.getButton('Webcams & videos').click();

  const url = await network.captureOpenedUrl(currentScreen.getButton(WEBCAM_NAME).first());

  expect(url.href).toBe(webcam.url);
});

test('offline, a webcam is reported as unavailable and can be opened anyway', async ({
  page,
  context,
  network,
  currentScreen,
}) => {
  await page.goto('/resort/solden/media');
  const webcamButton = currentScreen.getButton(WEBCAM_NAME).first();
  await expect(webcamButton).toBeVisible();
  await context.setOffline(true);

  await webcamButton.click();

  await expect(currentScreen.alert).toContainText('Camera unavailable right now');
  await context.setOffline(false);
  const url = await network.captureOpenedUrl(currentScreen.getButton('Open anyway'));
  expect(url.href).toBe(webcam.url);
});

test('the camera search opens a map at the resort', async ({ page, network, currentScreen }) => {
  await page.goto('/resort/solden/media');

  const url = await network.captureOpenedUrl(currentScreen.getButton(/^Search for cameras nearby/));

  const [lat, lon] = url.search.slice(1).split(',').map(Number);
  expect(url.hostname).toBe('www.windy.com');
  expect(lat).toBeCloseTo(solden.center.lat);
  expect(lon).toBeCloseTo(solden.center.lon);
});

for (const { resortId, hostname, searchedName } of [
  { resortId: 'solden', hostname: 'www.youtube.com', searchedName: 'Sölden' },
  { resortId: 'wanlong', hostname: 'search.bilibili.com', searchedName: '万龙' },
]) {
  test(`the aerial video search looks for ${searchedName} on ${hostname}`, async ({
    page,
    network,
    currentScreen,
  }) => {
    await page.goto(`/resort/${resortId}/media`);

    const url = await network.captureOpenedUrl(
      currentScreen.getButton(/^Search for aerial videos/),
    );

    expect(url.hostname).toBe(hostname);
    expect(decodeURIComponent(url.search)).toContain(searchedName);
  });
}
