import type { Locator } from '@playwright/test';
import { openDestination, SCREENS, SHEETS } from './support/destinations';
import { expect, test } from './support/fixtures';

const MAX_TAB_COUNT = 30;

function hasFocusWithin(locator: Locator) {
  return locator.evaluate((element) => element.matches(':focus-within'));
}

async function pressTabUntilFocused(target: Locator) {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await hasFocusWithin(target)) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`${target} had no focus after ${MAX_TAB_COUNT} presses of Tab`);
}

test('Tab and Enter open a resort', async ({ page, ranking, resortDetail }) => {
  await ranking.open();
  const name = await ranking.names.nth(1).innerText();

  await pressTabUntilFocused(ranking.getRow(name));
  await page.keyboard.press('Enter');

  await expect(resortDetail.getHeading(name)).toBeVisible();
});

test('Back returns focus to the row that was opened', async ({ ranking, resortDetail }) => {
  await ranking.open();
  const rowButton = ranking.getButton(/^Number 3,/);
  await rowButton.press('Enter');

  await resortDetail.getButton('Back').press('Enter');

  await expect(rowButton).toBeFocused();
});

test('a slider follows the arrow keys, Home and End', async ({ page, weights }) => {
  await page.goto('/weights');
  await pressTabUntilFocused(weights.getSlider('Price'));

  for (const [key, expectedWeight] of Object.entries({
    ArrowRight: 4,
    Home: 0,
    End: 5,
    ArrowLeft: 4,
  })) {
    await page.keyboard.press(key);
    await weights.expectWeights({ Price: expectedWeight });
  }
});

test('Space ticks a pass', async ({ page, currentScreen }) => {
  await page.goto('/passes');
  const checkbox = currentScreen.getCheckbox('Epic Pass');
  await pressTabUntilFocused(checkbox);

  await page.keyboard.press('Space');

  await expect(checkbox).toBeChecked();
});

test('the keyboard selects a map pin and reveals its row', async ({ page, lodging }) => {
  await openDestination(page, SCREENS.Lodging);
  await pressTabUntilFocused(lodging.map.getByRole('toolbar'));

  await page.keyboard.press('End');
  await page.keyboard.press('Enter');

  await expect(lodging.rows.last()).toHaveAttribute('aria-current', 'true');
  await expect(lodging.rows.last()).toBeInViewport();
});

for (const [name, destination] of Object.entries(SHEETS)) {
  test(`the ${name} sheet holds focus until Escape closes it`, async ({ page }) => {
    await openDestination(page, destination);
    const sheet = page.getByRole('dialog');
    const buttons = sheet.getByRole('button');

    await buttons.last().press('Tab');
    await expect(buttons.first()).toBeFocused();
    await page.keyboard.press('Shift+Tab');
    await expect(buttons.last()).toBeFocused();

    await page.keyboard.press('Escape');
    await expect(sheet).toBeHidden();
    await expect(page).toHaveURL(SCREENS.Ranking.address);
  });
}

test('closing a sheet returns focus to the button that opened it', async ({
  page,
  ranking,
  weights,
}) => {
  await ranking.open();
  await pressTabUntilFocused(weights.openButton);
  await page.keyboard.press('Enter');
  await expect.poll(() => hasFocusWithin(weights.root)).toBe(true);

  await page.keyboard.press('Escape');

  await expect(weights.openButton).toBeFocused();
});
