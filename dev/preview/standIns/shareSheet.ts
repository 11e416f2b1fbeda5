import type { ShareSheet } from '@zanat/mobile/src/dependencies';

/** Opens a shared link in a new tab, copies shared text and downloads a shared file. */
export const shareSheet: ShareSheet = {
  async shareLink(url) {
    window.open(url, '_blank', 'noopener');
  },

  shareText: (text) => navigator.clipboard.writeText(text),

  async shareJsonFile(fileName, json) {
    const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },

  deleteSharedFiles: async () => undefined,
};
