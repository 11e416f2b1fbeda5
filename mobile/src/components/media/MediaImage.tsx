import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useMediaSource, type MediaSourceOptions } from '../../hooks/useMediaSource';

const FADE_DURATION_MS = 150;

interface MediaImageProps extends MediaSourceOptions {
  contentFit?: ImageContentFit;
  /** Shown without a key, and when the image fails to load. */
  fallback?: ReactNode;
}

/** An uploaded image that fills its parent, whose background shows while it loads. */
export function MediaImage({ contentFit, fallback, ...sourceOptions }: MediaImageProps): ReactNode {
  const source = useMediaSource(sourceOptions);
  // A recycled list row or a restored connection is a new attempt, which clears the failure.
  const attemptId = `${source?.uri} ${useIsOnline()}`;
  const [failedAttemptId, setFailedAttemptId] = useState<string>();

  if (!source || failedAttemptId === attemptId) {
    return fallback;
  }
  return (
    <Image
      source={source}
      accessibilityLabel=""
      recyclingKey={source.uri}
      contentFit={contentFit}
      transition={FADE_DURATION_MS}
      onError={() => setFailedAttemptId(attemptId)}
      style={StyleSheet.absoluteFill}
    />
  );
}
