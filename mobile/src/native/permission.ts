import type { PermissionState } from '../dependencies';

interface ExpoPermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

export function convertPermission({
  granted,
  canAskAgain,
}: ExpoPermissionResponse): PermissionState {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'blocked';
}
