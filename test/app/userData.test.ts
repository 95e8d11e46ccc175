import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { createFakePhone } from '../support/fakePhone';
import { launchAppAtUrl, PHONE_COMPONENTS, restartApp } from './appHarness';
import { enterText, getButton, pressButton, runUntilIdle } from './interactions';

const RESORT_URL = 'wheretoski://resort/solden';
const NOTE_TEXT = 'Book the ski school';

function getNoteField() {
  return screen.getByLabelText('Trip note');
}

async function launchWithNote(phone = createFakePhone()) {
  await launchAppAtUrl(RESORT_URL, phone);
  await enterText('Trip note', NOTE_TEXT);
  return phone;
}

describe('a note', () => {
  it('is saved as it is typed', async () => {
    const phone = await launchWithNote();

    await restartApp(phone);

    expect(getNoteField()).toHaveDisplayValue(NOTE_TEXT);
  });

  it('of over 1,000 characters is refused with a message, and not cut', async () => {
    await launchWithNote();

    await enterText('Trip note', NOTE_TEXT.padEnd(1001, '!'));

    expect(
      screen.getByRole('alert', { name: /A note can have up to 1,?000 characters/ }),
    ).toBeVisible();
    expect(getNoteField()).toHaveDisplayValue(NOTE_TEXT);
    // With `maxLength`, the native field would cut pasted text before the app saw it.
    expect(getNoteField()).not.toHaveProp('maxLength');
  });
});

describe('a failed save', () => {
  const FAILURE_MESSAGE = /Your latest changes could not be saved/;

  function launchWithFailedSave() {
    const phone = createFakePhone();
    phone.databaseFile.setFault('disk-full');
    return launchWithNote(phone);
  }

  it('is reported, and the edit stays on screen', async () => {
    await launchWithFailedSave();

    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
    expect(getNoteField()).toHaveDisplayValue(NOTE_TEXT);
  });

  if (Platform.OS === 'ios') {
    it('is announced to VoiceOver, which has no live regions', async () => {
      const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

      await launchWithFailedSave();

      expect(announce).toHaveBeenCalledWith(expect.stringMatching(FAILURE_MESSAGE));
    });
  }

  it('is completed by Retry once there is space', async () => {
    const phone = await launchWithFailedSave();
    phone.databaseFile.setFault(null);

    await pressButton('Retry');

    expect(screen.queryByText(FAILURE_MESSAGE)).not.toBeOnTheScreen();
    await restartApp(phone);
    expect(getNoteField()).toHaveDisplayValue(NOTE_TEXT);
  });
});

describe('a failed read', () => {
  it('is reported, and Retry restores the saved data', async () => {
    const phone = await launchWithNote();
    phone.databaseFile.setFault('read-error');
    await restartApp(phone);
    expect(screen.getByText(/Your saved data could not be read/)).toBeVisible();
    phone.databaseFile.setFault(null);

    await pressButton('Retry');

    expect(getNoteField()).toHaveDisplayValue(NOTE_TEXT);
  });
});

describe('an error while rendering', () => {
  function ThrowingSlider(): never {
    throw new Error('Synthetic render error');
  }

  it('offers a restart at the ranking, and loses nothing', async () => {
    const components = { ...PHONE_COMPONENTS, Slider: ThrowingSlider };
    const phone = await launchWithNote(createFakePhone({ ports: { components } }));
    await pressButton('Back');
    await pressButton(/^Weights/);
    expect(screen.getByText('Something went wrong. Your saved data is safe.')).toBeVisible();
    // React logs every error that a boundary catches.
    jest.mocked(console.error).mockClear();

    await pressButton('Restart');

    expect(getButton(/^Number 1,/)).toBeVisible();
    await runUntilIdle(() => phone.emitUrl(RESORT_URL));
    expect(getNoteField()).toHaveDisplayValue(NOTE_TEXT);
  });
});
