import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createSqlExecutor } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function mockStatement(getAllAsync: () => Promise<unknown[][]>) {
  const statement = {
    executeForRawResultAsync: async () => ({ getAllAsync }),
    finalizeAsync: jest.fn(),
  };
  const connection = { prepareAsync: async () => statement };
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection as unknown as SQLiteDatabase);
  return statement;
}

it('opens the database again after a failed attempt', async () => {
  mockStatement(async () => [[1]]);
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('disk is full'));
  const executeSql = createSqlExecutor();
  await expect(executeSql('SELECT 1')).rejects.toThrow('disk is full');

  const actual = await executeSql('SELECT 1');

  expect(actual).toEqual([[1]]);
});

it('finalizes a statement that fails', async () => {
  const statement = mockStatement(() => Promise.reject(new Error('constraint failed')));

  await expect(createSqlExecutor()('SELECT 1')).rejects.toThrow('constraint failed');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
