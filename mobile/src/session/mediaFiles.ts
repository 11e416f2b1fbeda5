import { Image } from 'expo-image';

import type { Database } from '../db/database';
import { listUnsentRows } from '../db/userRows';
import type { MediaDirectory, ShareSheet } from '../dependencies';

/**
 * Deletes the files whose local key is in none of the user's outbox items and form snapshots. Call
 * it only while no form is open, since a form without a snapshot holds its keys in memory.
 */
export async function deleteUnusedFiles(
  directory: MediaDirectory,
  database: Database,
  userId: string,
): Promise<void> {
  const unsentInput = JSON.stringify(await listUnsentRows(database, userId));
  const unusedNames = directory.listFileNames().filter((name) => !unsentInput.includes(name));
  await Promise.all(unusedNames.map(directory.deleteFile)).catch(logFailure);
}

/** Deletes the cached images, applicants' photos among them, and the shared CVs and exports. */
export async function deleteCachedFiles(shareSheet: ShareSheet): Promise<void> {
  await Promise.all([
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
    shareSheet.deleteSharedFiles(),
  ]).catch(logFailure);
}

/** A file that cannot be deleted must not stop a session from starting or ending. */
function logFailure(error: unknown): void {
  console.warn('Failed to delete media files', error);
}
