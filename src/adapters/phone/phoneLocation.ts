import { PermissionStatus } from 'expo';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import {
  POSITION_TIMEOUT_MS,
  type Clock,
  type LocationResult,
  type LocationSource,
} from '../../ports';
import { applyTimeout } from '../timeout';

export function createPhoneLocation(clock: Clock): LocationSource {
  async function readPosition(canPrompt: boolean): Promise<LocationResult> {
    const permission = canPrompt
      ? await requestForegroundPermissionsAsync()
      : await getForegroundPermissionsAsync();
    if (!canPrompt && permission.status === PermissionStatus.UNDETERMINED)
      return { kind: 'expired' };
    if (!permission.granted) return { kind: 'denied' };

    const options = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: canPrompt };
    const { coords } = await applyTimeout(
      getCurrentPositionAsync(options),
      POSITION_TIMEOUT_MS,
      clock,
    );
    return { kind: 'found', position: { lat: coords.latitude, lon: coords.longitude } };
  }

  return {
    readPosition: ({ canPrompt }) => readPosition(canPrompt).catch(() => ({ kind: 'failed' })),
  };
}
