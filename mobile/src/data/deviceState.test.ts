import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { observeDeviceState } from './deviceState';

beforeEach(() => observeDeviceState('https://api.zanat.test'));

it('probes the API for reachability', () => {
  const expected = { reachabilityUrl: 'https://api.zanat.test/healthz' };

  expect(NetInfo.configure).toHaveBeenCalledWith(expect.objectContaining(expected));
});

it.each([
  { isConnected: false, isInternetReachable: null, expected: false },
  { isConnected: true, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: true, isInternetReachable: true, expected: true },
])(
  'sets online to $expected for connected $isConnected and reachable $isInternetReachable',
  ({ expected, ...state }) => {
    onlineManager.setOnline(!expected);
    const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];

    listener?.(state as NetInfoState);

    expect(onlineManager.isOnline()).toBe(expected);
  },
);

it('is not focused while the app is in the background', () => {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  listener?.('background');

  expect(focusManager.isFocused()).toBe(false);
});
