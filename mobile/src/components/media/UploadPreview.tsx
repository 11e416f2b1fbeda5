import type { ReactNode } from 'react';

import { getMediaKind } from '../../lib/media';
import type { UploadState } from '../../outbox/MediaUploader';
import { Icon, Text } from '../ui';
import { MediaImage } from './MediaImage';
import { CenteredOverlay } from './Overlays';

const ICON_SIZE = 24;

interface UploadPreviewProps {
  mediaKey: string;
  state: UploadState;
  variant?: 'square' | 'card';
}

/** Fills its parent with a photo or video of a form, under the state of its upload. */
export function UploadPreview({
  mediaKey,
  state,
  variant = 'square',
}: UploadPreviewProps): React.JSX.Element {
  const isVideo = getMediaKind(mediaKey) === 'video';
  const serverKey = state.status === 'uploaded' ? state.key : undefined;
  return (
    <>
      {/* A video has no image until the server has made its thumbnail. */}
      <MediaImage mediaKey={isVideo ? serverKey : mediaKey} variant={variant} isPrivate />
      {(isVideo || !serverKey) && (
        <CenteredOverlay backdrop="translucent">{renderStateSymbol(state)}</CenteredOverlay>
      )}
    </>
  );
}

function renderStateSymbol(state: UploadState): ReactNode {
  switch (state.status) {
    case 'waiting':
      return <Icon name="time-outline" size={ICON_SIZE} color="overlay" />;
    case 'uploading':
      return <Text variant="label" color="overlay">{`${state.percent}%`}</Text>;
    case 'failed':
      return <Icon name="refresh" size={ICON_SIZE} color="overlay" />;
    case 'uploaded':
      return <Icon name="videocam" size={ICON_SIZE} color="overlay" />;
  }
}
