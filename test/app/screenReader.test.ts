import { expect, it } from '@jest/globals';
import { fireEvent } from '@testing-library/react-native';
import { launchApp } from './appHarness';
import { getSlider, getSliderValues, pressButton, runUntilIdle } from './interactions';

it('lets a screen reader adjust a weight', async () => {
  await launchApp();
  await pressButton(/^Weights/);

  await runUntilIdle(() =>
    fireEvent(getSlider('Snow'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    }),
  );

  expect(getSliderValues()).toEqual([4, 3, 3, 3, 0]);
});
