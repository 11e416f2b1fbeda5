import type { MediaPicker, PickedAsset } from '@zanat/mobile/src/dependencies';
import { mediaPicker as phonePicker } from '@zanat/mobile/src/native/mediaPicker';

/**
 * In a browser the library opens a file dialog, reports durations in seconds and always grants the
 * camera and library permissions.
 */
export const mediaPicker: MediaPicker = {
  ...phonePicker,
  async pickAssets(request) {
    if (localStorage.getItem(`preview.${request.source}Permission`) === 'blocked') {
      return 'denied';
    }
    const result = await phonePicker.pickAssets(request);
    return result === 'denied' ? result : result.map(convertDuration);
  },
  deleteCachedFile: (uri) => URL.revokeObjectURL(uri),
};

function convertDuration(asset: PickedAsset): PickedAsset {
  return asset.kind === 'video' && asset.durationMs
    ? { ...asset, durationMs: asset.durationMs * 1000 }
    : asset;
}
