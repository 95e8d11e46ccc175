import type { StartTown } from '../../domain/userData';
import type { ActionContext } from './context';

export type LocationActions = {
  /** Asks for permission if needed. A position replaces the start town. */
  enableLocation: () => Promise<void>;
  disableLocation: () => void;
  /** Reads the position again, without a prompt, if location is on. */
  refreshPosition: () => Promise<void>;
  /** A town replaces the device's position. */
  setStartTown: (town: StartTown | null) => void;
};

export function createLocationActions({
  ports,
  appStore,
  userStore,
}: ActionContext): LocationActions {
  // Only the latest read may apply its result.
  let latestReadId = 0;

  async function readPosition(canPrompt: boolean): Promise<void> {
    latestReadId += 1;
    const readId = latestReadId;
    const result = await ports.location.readPosition({ canPrompt });
    if (readId !== latestReadId) return;
    if (result.kind === 'expired') {
      disableLocation();
      return;
    }

    // A failed read keeps the current origin: the previous position, or else the start town.
    const hasStartTown = appStore.getState().user.startTown !== null;
    const isLocationEnabled =
      result.kind === 'found' || (result.kind === 'failed' && !hasStartTown);
    userStore.setPreference('settings', { isLocationEnabled });
    if (result.kind === 'found') {
      appStore.setState({ position: result.position, locationStatus: 'idle' });
      userStore.setPreference('startTown', null);
    } else if (result.kind === 'denied') {
      appStore.setState({ position: null, locationStatus: canPrompt ? 'denied' : 'revoked' });
    } else {
      appStore.setState({ locationStatus: 'failed' });
    }
  }

  function disableLocation(): void {
    latestReadId += 1;
    userStore.setPreference('settings', { isLocationEnabled: false });
    appStore.setState({ position: null, locationStatus: 'idle' });
  }

  return {
    async enableLocation() {
      appStore.setState({ locationStatus: 'reading' });
      await readPosition(true);
    },
    disableLocation,
    async refreshPosition() {
      if (appStore.getState().user.settings.isLocationEnabled) await readPosition(false);
    },
    setStartTown(town) {
      userStore.setPreference('startTown', town);
      disableLocation();
    },
  };
}
