import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { getResort } from '../support/catalogData';
import { launchApp, launchAppAtUrl } from './appHarness';
import { enterText, getButton, layOutMap, pressButton, runUntilIdle } from './interactions';
import { getTopRow } from './rankingRows';

// The browser tests cover these screens in depth. These tests run them on native components.

const SOLDEN = getResort('solden');

describe('on a phone', () => {
  it('Search opens the resort that it finds', async () => {
    await launchApp();
    await pressButton('Search');
    // The search index is built in chunks, each started by a timer.
    await runUntilIdle(() => jest.runAllTimersAsync());

    await enterText('Resort, village or town', 'solden');
    await pressButton(SOLDEN.name);

    expect(screen.getByRole('heading', { name: SOLDEN.name })).toBeVisible();
  });

  it('the Trip sheet sets the dates from its calendar', async () => {
    await launchApp();
    await pressButton('Dates: Now');

    await pressButton('Pick dates');
    await pressButton(/12 January 2027/);
    await pressButton(/14 January 2027/);
    await pressButton('Done');

    expect(getButton('Dates: 12 Jan – 14 Jan')).toBeVisible();
  });

  it('the Filters sheet narrows the list to a country', async () => {
    await launchApp();
    await pressButton('Filters');

    await pressButton('Switzerland');

    expect(getTopRow().label).toContain('Switzerland');
  });

  it('the map shows the open region', async () => {
    await launchApp();

    await pressButton('Map');
    await layOutMap();

    expect(screen.getByLabelText(/^Map of European Alps/)).toBeVisible();
  });

  it('Compare shows the resorts of its link', async () => {
    await launchAppAtUrl('wheretoski://compare?resorts=solden,zermatt');

    expect(screen.getByText(SOLDEN.name)).toBeVisible();
    expect(screen.getByText(getResort('zermatt').name)).toBeVisible();
  });
});
