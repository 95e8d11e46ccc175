import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fr } from '../../src/i18n/messages/fr';
import { listMainResorts } from '../support/catalogData';
import { createFakePhone } from '../support/fakePhone';
import { launchApp, launchAppAtUrl } from './appHarness';
import { pressButton } from './interactions';

function createFrenchPhone() {
  return createFakePhone({ locale: { languageTags: ['fr-FR'], regionCode: 'FR' } });
}

describe('a French phone', () => {
  it('uses the plural for many resorts and, unlike English, the singular for zero', async () => {
    await launchApp(createFrenchPhone());
    expect(
      screen.getByText(new RegExp(`^${listMainResorts('alps').length} stations\\b`)),
    ).toBeVisible();

    await pressButton(fr.filters.favouritesOnly);

    expect(screen.getByText(/^0 station\b/)).toBeVisible();
  });

  it('names countries in French', async () => {
    await launchAppAtUrl('wheretoski://resort/solden', createFrenchPhone());

    expect(screen.getByText(/, Autriche/)).toBeVisible();
  });
});

describe('a language chosen in Settings', () => {
  it('applies at once', async () => {
    await launchApp();
    await pressButton('Settings');

    await pressButton('Français');

    expect(screen.getByRole('heading', { name: fr.settings.title })).toBeVisible();
  });
});
