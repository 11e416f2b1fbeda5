import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMediaSource } from '../../hooks/useMediaSource';
import { Spinner } from '../ui';
import { CenteredOverlay } from './Overlays';
import { ViewerError } from './ViewerError';

interface ZoomablePhotoProps {
  mediaKey: string;
  isPrivate: boolean;
}

/** Zooms by pinch or double tap. A drag pans a zoomed photo, and otherwise reaches the pager. */
export function ZoomablePhoto({ mediaKey, isPrivate }: ZoomablePhotoProps): React.JSX.Element {
  const { t } = useTranslation();
  const source = useMediaSource({ mediaKey, variant: 'full', isPrivate });
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return <ViewerError title={t('media.photoFailed')} onRetry={() => setStatus('loading')} />;
  }
  return (
    <View style={styles.page}>
      {status === 'loading' && (
        <CenteredOverlay>
          <Spinner color="overlay" />
        </CenteredOverlay>
      )}
      <Zoomable isDoubleTapEnabled>
        <Image
          source={source}
          accessible
          accessibilityLabel={t('media.workplacePhoto')}
          contentFit="contain"
          allowDownscaling={false}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
      </Zoomable>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
});
