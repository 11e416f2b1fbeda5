import type { MediaPicker, PickedAsset } from '@zanat/mobile/src/dependencies';
import { mediaPicker as phonePicker } from '@zanat/mobile/src/native/mediaPicker';

const CAMERA_PERMISSION_KEY = 'preview.cameraPermission';

/**
 * In a browser the library opens a file dialog, reports durations in seconds and always grants the
 * camera permission.
 */
export const mediaPicker: MediaPicker = {
  ...phonePicker,
  async pickAssets(request) {
    if (request.source === 'camera' && localStorage.getItem(CAMERA_PERMISSION_KEY) === 'blocked') {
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
