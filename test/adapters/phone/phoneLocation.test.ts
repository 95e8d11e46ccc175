import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import * as ExpoLocation from 'expo-location';
import { createPhoneLocation } from '../../../src/adapters/phone/phoneLocation';
import { createFakeClock } from '../../support/fakeClock';

jest.mock('expo-location');

const {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} = jest.mocked(ExpoLocation);

const GRANTED = { granted: true } as ExpoLocation.LocationPermissionResponse;
const DENIED = { granted: false } as ExpoLocation.LocationPermissionResponse;
const READING = { coords: { latitude: 47.27, longitude: 11.4 } } as ExpoLocation.LocationObject;
const FOUND = { kind: 'found', position: { lat: 47.27, lon: 11.4 } };

const clock = createFakeClock(0);
const location = createPhoneLocation(clock);

function resolveAfter<Value>(delayMs: number, value: Value) {
  return new Promise<Value>((resolve) => clock.startTimer(delayMs, () => resolve(value)));
}

beforeEach(() => {
  jest.resetAllMocks();
  getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  getCurrentPositionAsync.mockResolvedValue(READING);
});

describe("the phone's location source", () => {
  it('asks for permission when it may prompt', async () => {
    expect(await location.readPosition({ canPrompt: true })).toEqual(FOUND);
    expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('shows no system dialog when it may not prompt', async () => {
    expect(await location.readPosition({ canPrompt: false })).toEqual(FOUND);
    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });

  it.each([true, false])('is denied without permission, with canPrompt %s', async (canPrompt) => {
    getForegroundPermissionsAsync.mockResolvedValue(DENIED);
    requestForegroundPermissionsAsync.mockResolvedValue(DENIED);

    expect(await location.readPosition({ canPrompt })).toEqual({ kind: 'denied' });
    expect(getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('tells a lapsed "Allow Once" apart from a denial', async () => {
    const status = ExpoLocation.PermissionStatus.UNDETERMINED;
    getForegroundPermissionsAsync.mockResolvedValue({ ...DENIED, status, canAskAgain: true });

    expect(await location.readPosition({ canPrompt: false })).toEqual({ kind: 'expired' });
  });

  it('fails when location services are off', async () => {
    getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    expect(await location.readPosition({ canPrompt: true })).toEqual({ kind: 'failed' });
  });

  it.each([
    { delayMs: 9_999, kind: 'found' },
    { delayMs: 10_001, kind: 'failed' },
  ])('reports a read that takes $delayMs ms as $kind', async ({ delayMs, kind }) => {
    getCurrentPositionAsync.mockReturnValue(resolveAfter(delayMs, READING));

    const result = location.readPosition({ canPrompt: false });
    await clock.advanceBy(delayMs);

    expect(await result).toMatchObject({ kind });
  });

  it('does not count the time that the prompt is open towards the timeout', async () => {
    requestForegroundPermissionsAsync.mockReturnValue(resolveAfter(60_000, GRANTED));

    const result = location.readPosition({ canPrompt: true });
    await clock.advanceBy(60_000);

    expect(await result).toEqual(FOUND);
  });
});
