import type { SqlExecutor } from '../dependencies';
import type { Migration } from './migrations';
import { runInTransaction } from './transaction';

/** Applies the migrations above SQLite's `user_version`, which commits with each of them. */
export async function applyMigrations(
  executeSql: SqlExecutor,
  migrations: Migration[],
): Promise<void> {
  const [versionRow] = await executeSql('PRAGMA user_version');
  const currentVersion = Number(versionRow?.[0]);

  for (const migration of migrations.filter(({ version }) => version > currentVersion)) {
    await runInTransaction(executeSql, async () => {
      for (const statement of migration.statements) {
        await executeSql(statement);
      }
      await executeSql(`PRAGMA user_version = ${migration.version}`);
    });
  }
}
