import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../dependencies';

// The default accessibility fails while the phone is locked, which is when background tasks run.
const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/**
 * The iOS keychain survives an uninstall and AsyncStorage does not, so a keychain item without
 * its marker belongs to a previous installation.
 */
function getInstallMarkerKey(key: string): string {
  return `installMarker.${key}`;
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    if ((await AsyncStorage.getItem(getInstallMarkerKey(key))) === null) {
      await SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS);
      return null;
    }
    return SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS);
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(getInstallMarkerKey(key), 'true');
  },

  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
