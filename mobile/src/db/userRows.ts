import { eq } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { formSnapshots, outboxItems } from './tables';

export async function listUnsentRows(database: Database, userId: string): Promise<unknown[]> {
  return [
    ...(await database.select().from(outboxItems).where(eq(outboxItems.userId, userId))),
    ...(await database.select().from(formSnapshots).where(eq(formSnapshots.userId, userId))),
  ];
}

export async function deleteUserRows(
  database: Database,
  tables: (SQLiteTable & { userId: SQLiteColumn })[],
  userId: string,
): Promise<void> {
  for (const table of tables) {
    await database.delete(table).where(eq(table.userId, userId));
  }
}
