import type { SecureStorage } from '@zanat/mobile/src/dependencies';

const KEY_PREFIX = 'secureStorage.';

export const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
