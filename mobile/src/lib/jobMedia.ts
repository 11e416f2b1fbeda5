import { mediaKindValues, type JobState, type MediaKind } from '../api/schema';
import type { PickedAsset } from '../dependencies';
import { filterKeysByKind } from './media';

export const MAX_COUNT_BY_KIND: Record<MediaKind, number> = { photo: 8, video: 1 };
export const MAX_RECORDING_SECONDS = 60;
/** A recording that the camera stopped at its limit can measure slightly more. */
const MAX_VIDEO_DURATION_MS = 60_500;
const MAX_VIDEO_BYTES = 50 * 1024 * 1024;

export type AssetRefusal =
  'too_many_photos' | 'too_many_videos' | 'video_too_long' | 'video_too_large';

export function countFreeSlots(keys: string[], kind: MediaKind): number {
  return MAX_COUNT_BY_KIND[kind] - filterKeysByKind(keys, kind).length;
}

export function listAddableKinds(keys: string[]): MediaKind[] {
  return mediaKindValues.filter((kind) => countFreeSlots(keys, kind) > 0);
}

/** Returns why `asset` cannot join `keys`. The server checks a video of unknown duration. */
export function findAssetRefusal(asset: PickedAsset, keys: string[]): AssetRefusal | undefined {
  if (countFreeSlots(keys, asset.kind) <= 0) {
    return `too_many_${asset.kind}s`;
  }
  if (asset.kind === 'photo') {
    return undefined;
  }
  if ((asset.durationMs ?? 0) > MAX_VIDEO_DURATION_MS) {
    return 'video_too_long';
  }
  return asset.byteCount > MAX_VIDEO_BYTES ? 'video_too_large' : undefined;
}

export function sortPhotosFirst(keys: string[]): string[] {
  return [...filterKeysByKind(keys, 'photo'), ...filterKeysByKind(keys, 'video')];
}

export function moveToFront(keys: string[], coverKey: string): string[] {
  return [coverKey, ...keys.filter((key) => key !== coverKey)];
}

/** Whether only the job's owner may download its media. */
export function hasPrivateMedia({ state }: { state: JobState }): boolean {
  return state === 'draft' || state === 'hidden';
}
