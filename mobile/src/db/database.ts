import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlExecutor, SqlValue } from '../dependencies';
import { Mutex } from '../lib/Mutex';
import { applyMigrations } from './applyMigrations';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './transaction';

/**
 * Use `batch` for an atomic write. `transaction` is omitted because the app has one connection,
 * so statements from unrelated code would join an open transaction.
 */
export type Database = Omit<SqliteRemoteDatabase, 'transaction'>;

interface Statement {
  sql: string;
  params: SqlValue[];
  method: string;
}

/** Migrates the database behind `executeSql` and returns its query builder. */
export async function openDatabase(executeSql: SqlExecutor): Promise<Database> {
  // Otherwise an erased row stays readable in the file until its page is reused.
  await executeSql('PRAGMA secure_delete = ON');
  await applyMigrations(executeSql, MIGRATIONS);
  const mutex = new Mutex();

  async function runStatement({ sql, params, method }: Statement): Promise<{ rows: unknown[] }> {
    const rows = await executeSql(sql, params);
    // For `get`, drizzle expects the first row itself, or undefined without one.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  }

  async function runStatements(statements: Statement[]): Promise<{ rows: unknown[] }[]> {
    const results = [];
    for (const statement of statements) {
      results.push(await runStatement(statement));
    }
    return results;
  }

  return drizzle(
    (sql, params: SqlValue[], method) =>
      mutex.runExclusive(() => runStatement({ sql, params, method })),
    (statements: Statement[]) =>
      mutex.runExclusive(() => runInTransaction(executeSql, () => runStatements(statements))),
  );
}
