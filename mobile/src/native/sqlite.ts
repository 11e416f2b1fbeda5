import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlExecutor } from '../dependencies';

const DATABASE_NAME = 'zanat.db';

/** Opens the database on the first statement, so that a failure reaches the start-up screen. */
export function createSqlExecutor(): SqlExecutor {
  let connection: SQLiteDatabase | undefined;

  return async (sql, parameters = []) => {
    connection ??= await openDatabaseAsync(DATABASE_NAME);
    const statement = await connection.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  };
}
