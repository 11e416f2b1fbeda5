import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => keychain.set(key, value)),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

it('returns a value that this installation stored', async () => {
  await secureStorage.setItem('session', 'secret');

  expect(await secureStorage.getItem('session')).toBe('secret');
});

it('discards a keychain value from a previous installation', async () => {
  await secureStorage.setItem('session', 'secret');
  await AsyncStorage.clear();

  const actual = await secureStorage.getItem('session');

  expect(actual).toBeNull();
  expect(await SecureStore.getItemAsync('session')).toBeNull();
});

it('stores values that stay readable while the phone is locked', async () => {
  await secureStorage.setItem('session', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
