import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { observeDeviceState } from './deviceState';

const API_URL = 'https://api.zanat.test';

beforeEach(() => {
  AppState.currentState = 'active';
  observeDeviceState(API_URL);
});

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

it('is not focused after a launch in the background', () => {
  AppState.currentState = 'background';

  observeDeviceState(API_URL);

  expect(focusManager.isFocused()).toBe(false);
});

it('reads the connectivity again on a return to the foreground', () => {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  listener?.('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('is online once the API answers, although the system reported no internet', async () => {
  onlineManager.setOnline(false);
  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];

  await configuration?.reachabilityTest?.(new Response(null, { status: 204 }));

  expect(onlineManager.isOnline()).toBe(true);
});
