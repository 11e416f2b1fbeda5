import { deleteUserRows, type Database } from '../db/database';
import { CACHE_TABLES, UNSENT_INPUT_TABLES } from '../db/tables';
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
