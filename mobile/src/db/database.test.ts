import { createFakeDependencies } from '../../dev/testing/fakeDependencies';
import { applyMigrations } from './applyMigrations';
import { openDatabase } from './database';
import { formSnapshots } from './tables';

describe('applyMigrations', () => {
  const creation = { version: 1, statements: ['CREATE TABLE numbers (value INTEGER)'] };
  const insertion = 'INSERT INTO numbers VALUES (1)';

  it('applies each migration once', async () => {
    const { executeSql } = createFakeDependencies();
    const migrations = [creation, { version: 2, statements: [insertion] }];
    await applyMigrations(executeSql, migrations);

    await applyMigrations(executeSql, migrations);

    expect(await executeSql('SELECT value FROM numbers')).toEqual([[1]]);
  });

  it('rolls back a failed migration and keeps the earlier ones', async () => {
    const { executeSql } = createFakeDependencies();
    const migrations = [creation, { version: 2, statements: [insertion, 'INVALID'] }];

    await expect(applyMigrations(executeSql, migrations)).rejects.toThrow();

    expect(await executeSql('SELECT value FROM numbers')).toEqual([]);
    expect(await executeSql('PRAGMA user_version')).toEqual([[1]]);
  });
});

describe('openDatabase', () => {
  it('rolls back a failed batch without losing a concurrent write', async () => {
    const database = await openDatabase(createFakeDependencies().executeSql);
    const insertRow = (formKey: string) =>
      database.insert(formSnapshots).values({ userId: 'user', formKey, formValues: {} });

    await Promise.allSettled([
      database.batch([insertRow('duplicate'), insertRow('duplicate')]),
      insertRow('concurrent'),
    ]);

    expect(await database.select().from(formSnapshots)).toMatchObject([{ formKey: 'concurrent' }]);
  });

  it('makes SQLite overwrite deleted rows', async () => {
    const { executeSql } = createFakeDependencies();

    await openDatabase(executeSql);

    expect(await executeSql('PRAGMA secure_delete')).toEqual([[1]]);
  });

  it('returns undefined from get when no row matches', async () => {
    const database = await openDatabase(createFakeDependencies().executeSql);

    const actual = await database.select().from(formSnapshots).get();

    expect(actual).toBeUndefined();
  });
});
