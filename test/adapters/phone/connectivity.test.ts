import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createConnectivity } from '../../../src/adapters/device/connectivity';
import { mockGlobalFetch } from '../../support/mockGlobalFetch';

// The real NetInfo library runs here, because it is what would send the probe.
const getNativeState = jest.mocked<() => Promise<object>>(NativeModules.RNCNetInfo.getCurrentState);
const fetchMock = mockGlobalFetch().mockResolvedValue({ status: 204 } as Response);

beforeEach(() => {
  getNativeState.mockResolvedValue({ type: 'wifi', isConnected: true });
});

describe('connectivity', () => {
  it.each([
    { type: 'wifi', isConnected: true, isOnline: true },
    { type: 'none', isConnected: false, isOnline: false },
    { type: 'unknown', isConnected: null, isOnline: true },
  ])(
    'reads isConnected $isConnected as isOnline $isOnline',
    async ({ type, isConnected, isOnline }) => {
      getNativeState.mockResolvedValue({ type, isConnected });

      expect(await createConnectivity().checkOnline()).toBe(isOnline);
    },
  );

  it('counts as online when the state cannot be read', async () => {
    const connectivity = createConnectivity();
    getNativeState.mockRejectedValue(new Error('The native module failed'));

    expect(await connectivity.checkOnline()).toBe(true);
  });

  it('reports changes until the listener unsubscribes', async () => {
    const listener = jest.fn();
    const unsubscribe = createConnectivity().subscribe(listener);
    await flushPromises();

    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
    unsubscribe();
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected: true });

    expect(listener).toHaveBeenLastCalledWith(false);
  });

  it('sends no reachability probe', async () => {
    await createConnectivity().checkOnline();
    await flushPromises();

    expect(fetchMock).not.toHaveBeenCalled();
  });
});
