import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareSheet } from '../dependencies';

/** A shared file outlives the sheet, because the receiving app may read it later. */
export function openSharedDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export const shareSheet: ShareSheet = {
  async shareLink(url) {
    // Android ignores `url`, and iOS shows a link preview only for it.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },

  async shareText(message) {
    await Share.share({ message });
  },

  async shareJsonFile(fileName, json) {
    const file = new File(openSharedDirectory(), fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async deleteSharedFiles() {
    openSharedDirectory().delete();
  },
};
