import initSqlJs from 'sql.js';

import type { Dependencies, SecureStorage, SqlExecutor } from '../../src/dependencies';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeLocation } from './fakeLocation';
import { createFakeMediaDependencies } from './fakeMedia';
import { FakeNotifier } from './fakeNotifier';

/** One device. Pass the same value to a second render to simulate a restart. */
export function createFakeDependencies(): Dependencies {
  return {
    apiUrl: 'https://api.zanat.test',
    secureStorage: createMemoryStorage(),
    executeSql: createMemorySqlExecutor(),
    location: createFakeLocation(),
    PinMap: () => null,
    DateTimePicker: FakeDateTimePicker,
    notifier: new FakeNotifier(),
    ...createFakeMediaDependencies(),
    shareSheet: {
      shareLink: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      shareJsonFile: jest.fn().mockResolvedValue(undefined),
      deleteSharedFiles: jest.fn().mockResolvedValue(undefined),
    },
    crashReporter: { reportError: jest.fn(), setUserId: jest.fn() },
    sharePdf: jest.fn(),
  };
}

function createMemoryStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createMemorySqlExecutor(): SqlExecutor {
  const connection = initSqlJs().then(({ Database }) => new Database());
  return async (sql, parameters) => {
    const [result] = (await connection).exec(sql, parameters);
    return result?.values ?? [];
  };
}
