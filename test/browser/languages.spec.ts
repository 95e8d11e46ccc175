import { getResort } from './support/catalog';
import { expect, test } from './support/fixtures';

test('a language chosen in Settings applies at once, to the screens below it too', async ({
  page,
  ranking,
  settings,
}) => {
  await ranking.open('/?region=north-america');
  await settings.open();

  await settings.getButton('Deutsch').click();

  await expect(settings.getHeading('Einstellungen')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await page.goBack();
  await expect(ranking.rows.first()).toContainText(/Vereinigte Staaten|Kanada/);
});

test.describe('on a Chinese device', () => {
  test.use({ locale: 'zh-CN' });

  test('a Chinese resort shows its Chinese name', async ({ page, resortDetail }) => {
    await page.goto('/resort/wanlong');

    await expect(resortDetail.getHeading(getResort('wanlong').chineseName!)).toBeVisible();
  });
});
