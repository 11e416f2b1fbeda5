import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}));

afterEach(() => {
  jest.useRealTimers();
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reports the permission %j as %s', async (response, expected) => {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue(response as Location.LocationPermissionResponse);

  expect(await location.getPermission()).toBe(expected);
});

it('measures the position when the device has no recent one', async () => {
  const measurement = { coords: { latitude: 41.3, longitude: 19.8 } } as Location.LocationObject;
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(measurement);

  expect(await location.getPosition()).toEqual({ lat: 41.3, lng: 19.8 });
});

it('rejects when the device reports no position in time', async () => {
  jest.useFakeTimers();
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));

  const rejection = expect(location.getPosition()).rejects.toThrow('no position within');
  await jest.advanceTimersByTimeAsync(15_000);

  await rejection;
});
