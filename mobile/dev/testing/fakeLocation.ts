import type { PermissionState, LocationService } from '../../src/dependencies';

/** A device in Tirana whose user has not been asked yet, and gives `promptResult` when asked. */
export function createFakeLocation(promptResult: PermissionState = 'granted'): LocationService {
  let permission: PermissionState = 'requestable';
  return {
    getPermission: async () => permission,
    requestPermission: async () => {
      permission = promptResult;
      return permission;
    },
    getPosition: async () => ({ lat: 41.32149, lng: 19.81763 }),
  };
}
