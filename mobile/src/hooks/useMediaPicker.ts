import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useDependencies } from '../context/DependenciesContext';
import { useUserServices } from '../context/SessionContext';
import type { PickedAsset, PickRequest, PickSource } from '../dependencies';
import { findAssetRefusal, type AssetRefusal } from '../lib/jobMedia';
import { createLocalKey } from '../lib/media';

export type PickFailure = AssetRefusal | 'import_failed' | `${PickSource}_denied`;

interface MediaPickerOptions {
  /** Returns the keys that count toward the limits of photos and videos. */
  getKeys: () => string[];
  onAdd: (localKey: string) => void;
}

interface MediaPickerController {
  pickMedia: (request: PickRequest) => Promise<void>;
  /** True from opening the picker until the last chosen file is stored. */
  isPicking: boolean;
  failure: PickFailure | undefined;
  dismissFailure: () => void;
}

/** Opens the picker, and stores each acceptable file in the user's media directory. */
export function useMediaPicker({ getKeys, onAdd }: MediaPickerOptions): MediaPickerController {
  const { mediaPicker } = useDependencies();
  const { mediaDirectory } = useUserServices();
  const [isPicking, setIsPicking] = useState(false);
  const [failure, setFailure] = useState<PickFailure>();

  async function pickMedia(request: PickRequest): Promise<void> {
    setFailure(undefined);
    setIsPicking(true);
    await importSelection(request).catch(reportImportError);
    setIsPicking(false);
  }

  async function importSelection(request: PickRequest): Promise<void> {
    const result = await mediaPicker.pickAssets(request);
    if (result === 'denied') {
      setFailure(`${request.source}_denied`);
      return;
    }
    for (const asset of result) {
      await importAsset(asset).catch(reportImportError);
      // The picker's copy still has its GPS position, and would outlive a sign-out.
      mediaPicker.deleteCachedFile(asset.uri);
    }
  }

  async function importAsset(asset: PickedAsset): Promise<void> {
    const refusal = findAssetRefusal(asset, getKeys());
    if (refusal) {
      setFailure(refusal);
      return;
    }
    const uri = asset.kind === 'photo' ? await mediaPicker.compressPhoto(asset.uri) : asset.uri;
    const localKey = createLocalKey(randomUUID(), asset.kind);
    await mediaDirectory.importFile(uri, localKey);
    onAdd(localKey);
    if (asset.kind === 'photo') {
      mediaPicker.deleteCachedFile(uri);
    }
  }

  function reportImportError(error: unknown): void {
    console.warn('Failed to import a picked file', error);
    setFailure('import_failed');
  }

  return { pickMedia, isPicking, failure, dismissFailure: () => setFailure(undefined) };
}
