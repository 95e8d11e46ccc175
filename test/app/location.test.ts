import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { getResort } from '../support/catalogData';
import { launchApp } from './appHarness';
import { isSwitchOn, pressButton, runUntilIdle, turnOnLocation } from './interactions';
import { getTopRow } from './rankingRows';

const DENIED_MESSAGE = 'Location permission denied — enable in system settings';

function getStatusMessage() {
  return screen.getByText(/^Location (permission|was|unavailable)/);
}

describe('location', () => {
  it('reports a denied prompt as denied, and turns off', async () => {
    const { location } = await launchApp();
    location.readPosition.mockResolvedValue({ kind: 'denied' });

    await turnOnLocation();

    expect(location.readPosition.mock.calls).toEqual([[{ canPrompt: true }]]);
    expect(getStatusMessage()).toHaveTextContent(DENIED_MESSAGE);
    expect(isSwitchOn('Location')).toBe(false);
  });

  it('reports a failed read as unavailable, and stays on', async () => {
    const { location } = await launchApp();
    location.readPosition.mockResolvedValue({ kind: 'failed' });

    await turnOnLocation();

    expect(getStatusMessage()).toHaveTextContent('Location unavailable');
    expect(isSwitchOn('Location')).toBe(true);
  });

  it('reports a permission revoked in the background, turns off and drops the distances', async () => {
    const phone = await launchApp();
    const position = getResort('solden').center;
    phone.location.readPosition.mockResolvedValue({ kind: 'found', position });
    await turnOnLocation();
    await pressButton('Back');
    expect(getTopRow().label).toContain('km away');

    phone.location.readPosition.mockResolvedValue({ kind: 'denied' });
    await runUntilIdle(phone.emitForeground);

    expect(getStatusMessage()).toHaveTextContent(`Location was turned off. ${DENIED_MESSAGE}`);
    expect(getTopRow().label).not.toContain('km away');
    await pressButton('Settings');
    expect(isSwitchOn('Location')).toBe(false);
  });
});
