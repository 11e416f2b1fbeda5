import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  VideoExportPreset,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type MediaType,
} from 'expo-image-picker';

import type { MediaKind } from '../api/schema';
import type { MediaPicker, PickedAsset, PickRequest, PickResult } from '../dependencies';
import { MAX_RECORDING_SECONDS } from '../lib/jobMedia';

const MAX_PHOTO_SIDE_PX = 1600;
const JPEG_QUALITY = 0.85;
const MEDIA_TYPE_BY_KIND: Record<MediaKind, MediaType> = { photo: 'images', video: 'videos' };

export const mediaPicker: MediaPicker = { pickAssets, compressPhoto, deleteCachedFile };

async function pickAssets(request: PickRequest): Promise<PickResult> {
  const isCamera = request.source === 'camera';
  // The system's library picker shares only the chosen files, so the app asks for no wider access.
  if (isCamera && !(await requestCameraPermissionsAsync()).granted) {
    return 'denied';
  }
  const launchPicker = isCamera ? launchCameraAsync : launchImageLibraryAsync;
  try {
    const { assets } = await launchPicker(buildOptions(request));
    return (assets ?? []).map(convertAsset);
  } catch (error) {
    if (isPermissionError(error)) {
      return 'denied';
    }
    throw error;
  }
}

function buildOptions({ kinds, maxCount, shouldCropSquare }: PickRequest): ImagePickerOptions {
  return {
    mediaTypes: kinds.map((kind) => MEDIA_TYPE_BY_KIND[kind]),
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    allowsEditing: shouldCropSquare,
    aspect: [1, 1],
    videoMaxDuration: MAX_RECORDING_SECONDS,
    // iPhones record HEVC at a bit rate that exceeds the size limit within a minute.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  };
}

function convertAsset({ type, uri, duration, fileSize }: ImagePickerAsset): PickedAsset {
  if (type !== 'video') {
    return { kind: 'photo', uri };
  }
  const byteCount = fileSize ?? new File(uri).size;
  return { kind: 'video', uri, durationMs: duration ?? undefined, byteCount };
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');
}

async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Unlike the picker's dimensions, those of the decoded image always follow its Exif rotation.
  const original = await context.renderAsync();
  const longerSide = original.width >= original.height ? 'width' : 'height';
  if (original[longerSide] > MAX_PHOTO_SIDE_PX) {
    context.resize({ [longerSide]: MAX_PHOTO_SIDE_PX });
  }
  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Eight decoded camera photos can exhaust the memory before the garbage collector frees them.
  [original, resized, context].forEach((nativeObject) => nativeObject.release());
  return result.uri;
}

function deleteCachedFile(uri: string): void {
  const file = new File(uri);
  // A file outside the cache is the user's original.
  if (uri.startsWith(Paths.cache.uri) && file.exists) {
    file.delete();
  }
}
