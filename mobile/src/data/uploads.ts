import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useUserServices } from '../context/SessionContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { getUploadState, type UploadState } from '../outbox/MediaUploader';

interface Uploads {
  getState: (key: string) => UploadState;
  isWaitingForConnection: boolean;
  retryUpload: (key: string) => void;
  cancelUpload: (key: string) => void;
}

/** Uploads the files behind the local keys among `keys` whenever the device is online. */
export function useUploads(keys: string[]): Uploads {
  const { mediaUploader } = useUserServices();
  const isOnline = useIsOnline();
  const states = useStore(mediaUploader.store);
  const getState = (key: string): UploadState => getUploadState(states, key);
  // Starting this upload changes its status, which makes the next waiting key take its turn.
  const waitingKey = keys.find((key) => getState(key).status === 'waiting');

  useEffect(() => {
    if (isOnline && waitingKey) {
      mediaUploader.startUpload(waitingKey);
    }
  }, [mediaUploader, waitingKey, isOnline]);

  return {
    getState,
    isWaitingForConnection: !isOnline && waitingKey !== undefined,
    retryUpload: (key) => mediaUploader.startUpload(key),
    cancelUpload: useCancelUpload(),
  };
}

export function useCancelUpload(): (key: string) => void {
  const { mediaUploader } = useUserServices();
  return (key) => mediaUploader.cancelUpload(key);
}

/** Returns a function that tells whether any of the given keys is being uploaded. */
export function useUploadActivity(): (keys: string[]) => boolean {
  const activeKeys = useStore(
    useUserServices().mediaUploader.store,
    useShallow((states) =>
      Object.keys(states).filter((key) => states[key]?.status === 'uploading'),
    ),
  );
  return (keys) => keys.some((key) => activeKeys.includes(key));
}
