import type { SqlExecutor } from '../dependencies';

/** The caller must be the only user of `executeSql` until the returned promise settles. */
export async function runInTransaction<Result>(
  executeSql: SqlExecutor,
  task: () => Promise<Result>,
): Promise<Result> {
  await executeSql('BEGIN');
  try {
    const result = await task();
    await executeSql('COMMIT');
    return result;
  } catch (error) {
    await executeSql('ROLLBACK');
    throw error;
  }
}
