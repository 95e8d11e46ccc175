import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../../ports';

// Without the probe, `isInternetReachable` is always false. An unknown state counts as online.
function isOnline(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    checkOnline: () => NetInfo.refresh().then(isOnline, () => true),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
}
