import { useMemo } from 'react';

import type { MediaVariant } from '../api/schema';
import { useDependencies } from '../context/DependenciesContext';
import { useSessionStore } from '../context/SessionContext';
import { buildMediaUrl, isLocalKey } from '../lib/media';

export interface MediaSourceOptions {
  /** A server key or a local key. */
  mediaKey: string | undefined;
  /** A local file has only its full size. */
  variant: MediaVariant;
  /** Sends the token. Public media is requested without it, so that shared caches can serve it. */
  isPrivate?: boolean;
}

interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** The source for expo-image or expo-video. */
export function useMediaSource({
  mediaKey,
  variant,
  isPrivate = false,
}: MediaSourceOptions): MediaSource | undefined {
  const { apiUrl } = useDependencies();
  const token = useSessionStore((state) => state.session?.token);
  const directory = useSessionStore((state) => state.services?.mediaDirectory);

  return useMemo(() => {
    if (!mediaKey) {
      return undefined;
    }
    if (isLocalKey(mediaKey)) {
      return directory && { uri: directory.getFileUri(mediaKey) };
    }
    const uri = buildMediaUrl(apiUrl, mediaKey, variant);
    return isPrivate ? { uri, headers: { Authorization: `Bearer ${token}` } } : { uri };
  }, [apiUrl, token, directory, mediaKey, variant, isPrivate]);
}
