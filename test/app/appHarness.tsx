import '../../src/adapters/phone/intlPolyfills';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import noop from 'lodash/noop';
import { Platform } from 'react-native';
import { createPhoneMap } from '../../src/adapters/phone/map/createPhoneMap';
import { PhoneList } from '../../src/adapters/phone/PhoneList';
import { PhoneModalLayer } from '../../src/adapters/phone/PhoneModalLayer';
import { PhoneSlideIn } from '../../src/adapters/phone/PhoneSlideIn';
import { PhoneSlider } from '../../src/adapters/phone/PhoneSlider';
import { App } from '../../src/App';
import type { PlatformComponents } from '../../src/ports';
import { createFakePhone, type FakePhone } from '../support/fakePhone';
import { runUntilIdle } from './interactions';

jest.mock('react-native-maps', () => jest.requireActual('../adapters/map/fakeReactNativeMaps'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  ...jest.requireActual<object>('./fakeListLayout'),
}));

/** Those of a build without a Google Maps key: the native map on iOS, the SVG map on Android. */
export const PHONE_COMPONENTS: PlatformComponents = {
  List: PhoneList,
  SlideIn: PhoneSlideIn,
  Slider: PhoneSlider,
  Map: createPhoneMap({ canMountNativeMap: Platform.OS === 'ios' }),
  ModalLayer: PhoneModalLayer,
};

beforeEach(() => {
  // Animations and toasts use the global timers. The app's rules use the phone's fake clock.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });
  jest.spyOn(console, 'error').mockClear().mockImplementation(noop);
  jest.spyOn(console, 'warn').mockClear().mockImplementation(noop);
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

/** Renders the whole app on `phone`, and waits for the work that needs no time to pass. */
export async function launchApp(phone = createFakePhone()) {
  render(<App ports={phone.createPorts(PHONE_COMPONENTS)} />);
  await runUntilIdle();
  return phone;
}

/** Only the contents of the database file carry over. */
export async function restartApp(phone: FakePhone) {
  screen.unmount();
  await runUntilIdle();
  await launchApp(phone);
}

/** Launches the app from a link. A restart opens the same link. */
export function launchAppAtUrl(url: string, phone = createFakePhone()) {
  phone.links.getInitialUrl.mockResolvedValue(url);
  return launchApp(phone);
}
