import { parseAddress, type AddressOverrides } from '../../domain/address';
import { isSameRange } from '../../domain/dates';
import { getRemainingTrip } from '../../domain/trip';
import type { AppStore } from '../appState';
import { selectToday } from '../selectors/preferences';
import type { ActionContext } from './context';

export type AddressActions = {
  /** Shows the region, dates and weights in `url` without changing any saved record. */
  applyAddress: (url: string) => void;
  dismissAddressProblem: () => void;
  dismissSharedWeights: () => void;
};

export function removeAddressOverride(appStore: AppStore, name: keyof AddressOverrides): void {
  const { addressOverrides } = appStore.getState();
  if (addressOverrides[name] === undefined) return;
  appStore.setState({
    addressOverrides: { ...addressOverrides, [name]: undefined },
    addressProblem: null,
  });
}

export function createAddressActions({ appStore }: ActionContext): AddressActions {
  return {
    applyAddress(url) {
      const state = appStore.getState();
      const today = selectToday(state);
      const { overrides, problem } = parseAddress(url, today);
      // After a reload the address repeats the saved values, which are then not overrides.
      const savedTrip = getRemainingTrip(state.user.trip, today);
      const repeatsSavedTrip =
        overrides.trip && savedTrip && isSameRange(overrides.trip, savedTrip);
      const repeatsSavedRegion = overrides.regionId === state.user.settings.regionId;
      appStore.setState({
        addressOverrides: {
          ...overrides,
          ...(repeatsSavedTrip && { trip: undefined }),
          ...(repeatsSavedRegion && { regionId: undefined }),
        },
        addressProblem: problem,
      });
    },
    dismissAddressProblem: () => appStore.setState({ addressProblem: null }),
    dismissSharedWeights: () => removeAddressOverride(appStore, 'weights'),
  };
}
