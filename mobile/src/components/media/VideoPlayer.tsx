import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMediaSource } from '../../hooks/useMediaSource';
import { Spinner } from '../ui';
import { ViewerError } from './ViewerError';

interface VideoPlayerProps {
  mediaKey: string;
  isPrivate: boolean;
}

/** Starts to download and play when it mounts, so mount it only after a tap. */
export function VideoPlayer(props: VideoPlayerProps): React.JSX.Element {
  const [attemptCount, setAttemptCount] = useState(1);
  return (
    <PlaybackAttempt
      key={attemptCount}
      {...props}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}

function PlaybackAttempt({
  mediaKey,
  isPrivate,
  onRetry,
}: VideoPlayerProps & { onRetry: () => void }): React.JSX.Element {
  const { t } = useTranslation();
  const source = useMediaSource({ mediaKey, variant: 'full', isPrivate });
  const player = useVideoPlayer(source ?? null);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    player.play();
  }, [player]);

  if (status === 'error') {
    return <ViewerError title={t('media.videoFailed')} onRetry={onRetry} />;
  }
  return (
    <>
      <VideoView player={player} fullscreenOptions={{ enable: false }} style={styles.video} />
      {status === 'loading' && <Spinner color="overlay" style={StyleSheet.absoluteFill} />}
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
