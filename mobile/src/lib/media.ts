import type { MediaKind, MediaVariant } from '../api/schema';

const LOCAL_KEY_PREFIX = 'local-';

/** The server ends its keys in the same extensions. */
const EXTENSION_BY_KIND: Record<MediaKind, string> = { photo: '.jpg', video: '.mp4' };

/**
 * A local key is the name of a file in the user's media directory. Forms and outbox items hold it
 * in place of the server's key, and `MediaUploader` exchanges it just before they are sent.
 */
export function createLocalKey(uploadId: string, kind: MediaKind): string {
  return `${LOCAL_KEY_PREFIX}${uploadId}${EXTENSION_BY_KIND[kind]}`;
}

export function isLocalKey(key: string): boolean {
  return key.startsWith(LOCAL_KEY_PREFIX);
}

export function getUploadId(localKey: string): string {
  return localKey.slice(LOCAL_KEY_PREFIX.length, localKey.lastIndexOf('.'));
}

export function getMediaKind(key: string): MediaKind {
  return key.endsWith(EXTENSION_BY_KIND.video) ? 'video' : 'photo';
}

export function filterKeysByKind(keys: string[], kind: MediaKind): string[] {
  return keys.filter((key) => getMediaKind(key) === kind);
}

export function getCoverKey(keys: string[]): string | undefined {
  return filterKeysByKind(keys, 'photo')[0];
}

export function buildMediaUrl(apiUrl: string, key: string, variant: MediaVariant): string {
  // iOS plays a video only from a URL that ends in its extension.
  return `${apiUrl}/media/${key}${variant === 'full' ? '' : `?variant=${variant}`}`;
}

/** For example "0:42". */
export function formatVideoDuration(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
