import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { getResort } from '../support/catalogData';
import { launchApp, launchAppAtUrl, restartApp } from './appHarness';
import { getButton, getSliderValues, pressButton, runUntilIdle } from './interactions';

const SOLDEN = getResort('solden');
const RANKING_URL = 'wheretoski://?region=south-america&weights=50100';

async function receiveUrlWhileRunning(url: string) {
  const phone = await launchApp();
  await runUntilIdle(() => phone.emitUrl(url));
}

describe.each([
  ['at launch', launchAppAtUrl],
  ['while the app is running', receiveUrlWhileRunning],
])('a link that arrives %s', (_, openUrl) => {
  it('opens its resort above the ranking', async () => {
    await openUrl('wheretoski://resort/solden');

    expect(screen.getByRole('heading', { name: SOLDEN.name })).toBeVisible();
    await pressButton('Back');
    expect(getButton('European Alps')).toBeSelected();
  });

  it('ranks with its region and weights', async () => {
    await openUrl(RANKING_URL);

    expect(getButton('South America')).toBeSelected();
    await pressButton('Weights');
    expect(getSliderValues()).toEqual([5, 0, 1, 0, 0]);
  });

  it('offers the ranking if its path is unknown', async () => {
    await openUrl('wheretoski://no/such/page');

    await pressButton('Go to the ranking');

    expect(getButton('European Alps')).toBeSelected();
  });
});

describe('a link to a ranking', () => {
  it('leaves the saved region and weights unchanged', async () => {
    const phone = await launchApp();
    await runUntilIdle(() => phone.emitUrl(RANKING_URL));

    await restartApp(phone);

    expect(getButton('European Alps')).toBeSelected();
    expect(getButton('Weights: Balanced')).toBeVisible();
  });

  it('returns to the root screen instead of stacking a second one', async () => {
    const phone = await launchApp();
    await pressButton('Settings');

    await runUntilIdle(() => phone.emitUrl(RANKING_URL));

    expect(getButton('South America')).toBeSelected();
    expect(screen.getAllByText('Where to ski', { includeHiddenElements: true })).toHaveLength(1);
  });
});
