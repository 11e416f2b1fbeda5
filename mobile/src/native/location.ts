import * as Location from 'expo-location';

import type { LocationService } from '../dependencies';
import { convertPermission } from './permission';

const POSITION_TIMEOUT_MS = 15_000;
const RECENT_POSITION_OPTIONS = { maxAge: 60_000, requiredAccuracy: 200 };

export const location: LocationService = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await Location.requestForegroundPermissionsAsync()),

  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT_POSITION_OPTIONS)) ??
      (await measurePosition());
    return { lat: coords.latitude, lng: coords.longitude };
  },
};

/** expo-location has no timeout, and a device without reception may never report a position. */
function measurePosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    // Android's settings dialog would otherwise appear on every return to the foreground.
    Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
