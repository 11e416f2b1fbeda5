import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Media } from '../../api/schema';
import { createStylesHook } from '../../hooks/useColors';
import { hasPrivateMedia } from '../../lib/jobMedia';
import { formatVideoDuration } from '../../lib/media';
import { HEIGHT, SPACING } from '../../theme';
import { JobCover, type JobCoverFields } from '../job/JobCover';
import { Icon, Touchable } from '../ui';
import { MediaImage } from './MediaImage';
import { MediaPager } from './MediaPager';
import { CenteredOverlay, OverlayBadge, PlaySymbol } from './Overlays';

interface JobGalleryProps {
  /** `media` is undefined while only the job's card is known. */
  job: JobCoverFields & { media?: Media[] };
  height: number;
  onOpen: (index: number) => void;
}

/** The job's photos and video as swipeable pages, or its cover when it has none. */
export function JobGallery({ job, height, onOpen }: JobGalleryProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const [currentIndex, setCurrentIndex] = useState(0);
  const { media = [] } = job;
  const video = media.find((item) => item.kind === 'video');

  if (media.length === 0) {
    return <JobCover job={job} style={{ height }} />;
  }
  return (
    <View style={[styles.gallery, { height }]}>
      <MediaPager
        items={media}
        height={height}
        onIndexChange={setCurrentIndex}
        renderPage={(item, index) => (
          <Touchable
            aria-label={t(`media.open.${item.kind}`, { number: index + 1 })}
            onPress={() => onOpen(index)}
            style={styles.page}
          >
            <GalleryImage job={job} item={item} />
          </Touchable>
        )}
      />
      <View style={styles.badges}>
        {video && (
          <Touchable
            aria-label={t('media.playVideo')}
            onPress={() => onOpen(media.indexOf(video))}
            style={styles.videoButton}
          >
            <OverlayBadge icon="play" label={formatVideoDuration(video.duration_s ?? 0)} />
          </Touchable>
        )}
        {media.length > 1 && <OverlayBadge label={`${currentIndex + 1} / ${media.length}`} />}
      </View>
    </View>
  );
}

/** The card's thumbnail, which is already cached, stays under the first photo while it loads. */
function GalleryImage({ job, item }: { job: JobCoverFields; item: Media }): React.JSX.Element {
  const isVideo = item.kind === 'video';
  return (
    <>
      {item.key === job.cover_key && <JobCover job={job} style={StyleSheet.absoluteFill} />}
      {item.key !== job.cover_key && !isVideo && (
        <CenteredOverlay>
          <Icon name="image-outline" size={36} color="textMuted" />
        </CenteredOverlay>
      )}
      <MediaImage
        mediaKey={item.key}
        variant={isVideo ? 'poster' : 'full'}
        isPrivate={hasPrivateMedia(job)}
      />
      {isVideo && <PlaySymbol />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  gallery: { backgroundColor: colors.tones.neutral.background },
  page: { flex: 1 },
  badges: {
    position: 'absolute',
    right: SPACING.screen,
    bottom: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: HEIGHT.touchTarget,
    pointerEvents: 'box-none',
  },
  videoButton: { justifyContent: 'center', minHeight: HEIGHT.touchTarget },
}));
