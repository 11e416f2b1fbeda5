import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useDependencies } from '../context/DependenciesContext';
import type { Position } from '../lib/position';
import { refreshLocation, useLocationStore, type LocationState } from '../stores/locationStore';
import { showToast } from '../stores/toastStore';

interface DeviceLocation extends LocationState {
  isLocating: boolean;
  /**
   * Asks for the permission if necessary, or opens the system settings if it is blocked. Resolves
   * to null without a position, having told the user why.
   */
  requestPosition: () => Promise<Position | null>;
}

export function useDeviceLocation(): DeviceLocation {
  const { t } = useTranslation();
  const { location } = useDependencies();
  const state = useLocationStore();
  const [isLocating, setIsLocating] = useState(false);

  async function requestPosition(): Promise<Position | null> {
    if (state.permission === 'blocked') {
      await Linking.openSettings();
      return null;
    }
    setIsLocating(true);
    try {
      await location.requestPermission();
      const position = await refreshLocation(location);
      if (!position) {
        showToast(t('location.denied'), 'info');
      }
      return position;
    } catch {
      showToast(t('location.unavailable'), 'danger');
      return null;
    } finally {
      setIsLocating(false);
    }
  }

  return { ...state, isLocating, requestPosition };
}
