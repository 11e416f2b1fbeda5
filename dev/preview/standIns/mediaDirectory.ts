import type { MediaDirectory } from '@zanat/mobile/src/dependencies';

/** Keeps the files in Cache Storage, so that they survive a reload. */
export async function openMediaDirectory(userId: string): Promise<MediaDirectory> {
  const cache = await caches.open(`media-${userId}`);
  const objectUrlsByName = new Map<string, string>();

  async function createObjectUrl(fileName: string): Promise<void> {
    const response = await cache.match(`/${fileName}`);
    if (response) {
      objectUrlsByName.set(fileName, URL.createObjectURL(await response.blob()));
    }
  }

  for (const request of await cache.keys()) {
    await createObjectUrl(new URL(request.url).pathname.slice(1));
  }

  return {
    listFileNames: () => [...objectUrlsByName.keys()],
    getFileUri: (fileName) => objectUrlsByName.get(fileName) ?? '',
    async importFile(sourceUri, fileName) {
      const source = await fetch(sourceUri);
      await cache.put(`/${fileName}`, new Response(await source.blob()));
      await createObjectUrl(fileName);
    },
    async deleteFile(fileName) {
      objectUrlsByName.delete(fileName);
      await cache.delete(`/${fileName}`);
    },
  };
}
