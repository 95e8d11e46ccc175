import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';
import { VIEWPORT } from './fakeListLayout';

const FRAME_MS = 17;

export const FACTOR_LABELS = ['Snow', 'Weather', 'Price', 'Lodging', 'Distance'] as const;
type FactorLabel = (typeof FACTOR_LABELS)[number];
type HostElement = ReturnType<typeof screen.getByRole>;

/** Runs `action`, then the promises, renders and animation frame that follow from it. */
export async function runUntilIdle(action?: () => unknown) {
  await act(async () => {
    await action?.();
    await flushPromises();
  });
  await act(async () => {
    jest.advanceTimersByTime(FRAME_MS);
    await flushPromises();
  });
}

export function getText(element: HostElement | string): string {
  return typeof element === 'string' ? element : element.children.map(getText).join('');
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  await runUntilIdle(() => fireEvent.press(getButton(name)));
}

export async function toggleCheckbox(name: string) {
  await runUntilIdle(() => fireEvent.press(screen.getByRole('checkbox', { name })));
}

/** Testing Library's role query and `toBeChecked` do not recognize Android's native switch. */
export function isSwitchOn(label: string): boolean {
  const { props } = screen.getByLabelText(label);
  return Platform.OS === 'android' ? props.on : props.value;
}

export async function enterText(label: string, text: string) {
  await runUntilIdle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function getSlider(label: FactorLabel) {
  return screen.getByLabelText(label);
}

export function getSliderValues(): number[] {
  return FACTOR_LABELS.map((label) => getSlider(label).props.accessibilityValue.now);
}

/** Sends the native event of a drag in progress. The finger is never lifted. */
export async function dragSlider(label: FactorLabel, value: number) {
  const nativeSlider = getSlider(label).findByType('RNCSlider');
  await runUntilIdle(() => fireEvent(nativeSlider, 'change', { nativeEvent: { value } }));
}

/** Opens the Weights sheet and gives all the weight to one factor. */
export async function rankOnlyBy(selectedLabel: FactorLabel) {
  await pressButton(/^Weights/);
  for (const label of FACTOR_LABELS) await dragSlider(label, label === selectedLabel ? 5 : 0);
}

/** Starts on the ranking and ends on Settings. */
export async function turnOnLocation() {
  await pressButton('Settings');
  await runUntilIdle(() => fireEvent(screen.getByLabelText('Location'), 'valueChange', true));
}

/** Starts and ends on the ranking. */
export async function holdPass(passName: string) {
  await pressButton('Settings');
  await pressButton('Passes');
  await toggleCheckbox(passName);
  await pressButton('Done');
  await pressButton('Back');
}

export async function submitPresetName(name: string) {
  await enterText('Preset name', name);
  await pressButton('Save');
}

/** The map draws nothing until it has a size. */
export async function layOutMap() {
  const nativeEvent = { layout: VIEWPORT };
  await runUntilIdle(() => fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent }));
}
