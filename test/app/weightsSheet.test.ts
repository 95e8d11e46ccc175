import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { launchApp } from './appHarness';
import { dragSlider, getButton, pressButton, runUntilIdle } from './interactions';

function querySheetHeading() {
  return screen.queryByRole('heading', { name: 'What matters to you' });
}

describe('the Weights sheet', () => {
  if (Platform.OS === 'android') {
    it('closes on the back button', async () => {
      await launchApp();
      await pressButton(/^Weights/);
      expect(querySheetHeading()).toBeVisible();

      await runUntilIdle(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(querySheetHeading()).not.toBeOnTheScreen();
      expect(getButton(/^Number 1,/)).toBeVisible();
    });
  } else {
    it("closes on VoiceOver's escape gesture", async () => {
      await launchApp();
      await pressButton(/^Weights/);

      await runUntilIdle(() => fireEvent(getButton('Balanced'), 'accessibilityEscape'));

      expect(querySheetHeading()).not.toBeOnTheScreen();
      expect(getButton(/^Number 1,/)).toBeVisible();
    });
  }

  it('plays one haptic for each slider step, and none within a step', async () => {
    const { haptics } = await launchApp();
    await pressButton(/^Weights/);

    for (const value of [3, 4, 4, 5]) await dragSlider('Snow', value);

    expect(haptics.playSelectionFeedback).toHaveBeenCalledTimes(2);
  });
});
