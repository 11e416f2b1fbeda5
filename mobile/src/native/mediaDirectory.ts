import { Directory, File, Paths } from 'expo-file-system';

import type { MediaDirectory } from '../dependencies';

/** The directory is under Documents, because the system may clear the picker's cache at any time. */
export async function openMediaDirectory(userId: string): Promise<MediaDirectory> {
  const directory = new Directory(Paths.document, 'media', userId);
  directory.create({ intermediates: true, idempotent: true });

  return {
    listFileNames: () => directory.list().map((entry) => entry.name),
    getFileUri: (fileName) => new File(directory, fileName).uri,
    importFile: (sourceUri, fileName) => new File(sourceUri).copy(new File(directory, fileName)),
    deleteFile: async (fileName) => new File(directory, fileName).delete(),
  };
}
