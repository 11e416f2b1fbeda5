import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { JobCard } from '../../api/schema';
import { createStylesHook } from '../../hooks/useColors';
import { hasPrivateMedia } from '../../lib/jobMedia';
import { RADIUS } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { TradeCover } from '../media/TradeCover';

export type JobCoverFields = Pick<
  JobCard,
  'id' | 'trade_id' | 'state' | 'cover_key' | 'application'
>;

interface JobCoverProps {
  job: JobCoverFields;
  variant?: 'card' | 'square';
  /** Must give the cover a size. */
  style: StyleProp<ViewStyle>;
}

/** The job's first photo or its trade's cover, greyed when the job is closed or hidden. */
export function JobCover({ job, variant = 'card', style }: JobCoverProps): React.JSX.Element {
  const styles = useStyles();
  // A hire usually closes the job, which keeps its colors for the person hired.
  const isClosed = job.state === 'closed' && job.application?.status !== 'hired';
  const isGreyed = isClosed || job.state === 'hidden';
  const imageProps = { mediaKey: job.cover_key, isPrivate: hasPrivateMedia(job) };
  const cardImage = (
    <MediaImage
      {...imageProps}
      variant="card"
      fallback={<TradeCover tradeId={job.trade_id} ownerId={job.id} />}
    />
  );
  return (
    <View aria-hidden style={[styles.cover, isGreyed && styles.greyed, style]}>
      {/* Offline, the feed's card image is cached even when the square one is not. */}
      {variant === 'card' ? (
        cardImage
      ) : (
        <MediaImage {...imageProps} variant="square" fallback={cardImage} />
      )}
    </View>
  );
}

interface JobThumbnailProps {
  job: JobCoverFields;
  size: number;
}

export function JobThumbnail({ job, size }: JobThumbnailProps): React.JSX.Element {
  return (
    <JobCover
      job={job}
      variant="square"
      style={{ width: size, height: size, borderRadius: RADIUS.input }}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: { overflow: 'hidden', backgroundColor: colors.tones.neutral.background },
  // iOS does not apply the grayscale filter, so the opacity must be sufficient alone.
  greyed: { filter: 'grayscale(1)', opacity: 0.45 },
}));
