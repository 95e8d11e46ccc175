import { POSITION_TIMEOUT_MS, type LocationResult, type LocationSource } from '../../ports';

// expo-location's web build reports any failed read as a denial, so this uses the browser's API.
async function readPosition(canPrompt: boolean): Promise<LocationResult> {
  if (!canPrompt) {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state !== 'granted') return { kind: 'denied' };
  }
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ kind: 'found', position: { lat: coords.latitude, lon: coords.longitude } }),
      (error) => resolve({ kind: error.code === error.PERMISSION_DENIED ? 'denied' : 'failed' }),
      { enableHighAccuracy: false, maximumAge: 0, timeout: POSITION_TIMEOUT_MS },
    );
  });
}

export const browserLocation: LocationSource = {
  readPosition: ({ canPrompt }) => readPosition(canPrompt).catch(() => ({ kind: 'failed' })),
};
