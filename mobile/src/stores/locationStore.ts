import { create } from 'zustand';

import type { PermissionState, LocationService } from '../dependencies';
import { roundPosition, type Position } from '../lib/position';

export interface LocationState {
  permission: PermissionState;
  /** Rounded. Null without the permission, and until the device reports one. */
  position: Position | null;
}

/** Held in memory only. */
export const useLocationStore = create<LocationState>()(() => ({
  permission: 'requestable',
  position: null,
}));

/** Reads the permission and, if it is granted, the position. It never shows a prompt. */
export async function refreshLocation(location: LocationService): Promise<Position | null> {
  const permission = await location.getPermission();
  useLocationStore.setState({ permission });
  const position = permission === 'granted' ? roundPosition(await location.getPosition()) : null;
  useLocationStore.setState({ position });
  return position;
}

/** The `lat` and `lng` of a request. Without them, the server measures from the profile's city. */
export function getPositionParams(): Partial<Position> {
  return useLocationStore.getState().position ?? {};
}
