import { and, eq, ne } from 'drizzle-orm';

import type { User } from '../api/schema';
import type { Database } from '../db/database';
import { CACHE_TABLES, inputOwners, UNSENT_INPUT_TABLES } from '../db/tables';
import { deleteUserRows, listUnsentRows } from '../db/userRows';
import type { Dependencies } from '../dependencies';
import { deleteCachedFiles, deleteUnusedFiles } from './mediaFiles';

/** Erases every copy of server data. Only a running session may have any. */
export async function eraseCaches(
  { notifier, shareSheet }: Dependencies,
  database: Database,
): Promise<void> {
  void notifier.dismissAllNotifications();
  await eraseCachedRows(database);
  await deleteCachedFiles(shareSheet);
}

export async function eraseCachedRows(database: Database): Promise<void> {
  for (const table of CACHE_TABLES) {
    await database.delete(table);
  }
}

/** Erases the user's outbox items and form snapshots, and the files that they refer to. */
export async function eraseUnsentInput(
  { openMediaDirectory }: Dependencies,
  database: Database,
  userId: string,
): Promise<void> {
  await deleteUserRows(database, UNSENT_INPUT_TABLES, userId);
  await deleteUnusedFiles(await openMediaDirectory(userId), database, userId);
}

/** Keeps only the unsent input of an expired session, and records its owner's phone number. */
export async function retainUnsentInput(
  { openMediaDirectory }: Dependencies,
  database: Database,
  { id: userId, phone }: User,
): Promise<void> {
  const unsentRows = await listUnsentRows(database, userId);
  if (unsentRows.length > 0) {
    await database.insert(inputOwners).values({ userId, phone }).onConflictDoNothing();
  }
  await deleteUnusedFiles(await openMediaDirectory(userId), database, userId);
}

/** A phone number gets a new user id only after its previous account was deleted. */
export async function eraseInputOfDeletedAccount(
  dependencies: Dependencies,
  database: Database,
  signedInUser: User,
): Promise<void> {
  const deletedOwner = await database
    .select()
    .from(inputOwners)
    .where(and(eq(inputOwners.phone, signedInUser.phone), ne(inputOwners.userId, signedInUser.id)))
    .get();
  if (deletedOwner) {
    await eraseUnsentInput(dependencies, database, deletedOwner.userId);
  }
}
