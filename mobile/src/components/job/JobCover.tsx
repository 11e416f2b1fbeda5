import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { JobCard } from '../../api/schema';
import { createStylesHook } from '../../hooks/useColors';
import { getTradeCover } from '../../lib/tradeCovers';
import { RADIUS } from '../../theme';

export type JobCoverFields = Pick<JobCard, 'id' | 'trade_id' | 'state'>;

interface JobCoverProps {
  job: JobCoverFields;
  /** Must give the cover a size. */
  style: StyleProp<ViewStyle>;
}

/** The job's image, greyed when the job is closed or hidden. */
export function JobCover({ job, style }: JobCoverProps): React.JSX.Element {
  const styles = useStyles();
  const isGreyed = job.state === 'closed' || job.state === 'hidden';
  return (
    <View aria-hidden style={[styles.cover, isGreyed && styles.greyed, style]}>
      <Image
        source={getTradeCover(job.trade_id, job.id)}
        recyclingKey={job.id}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

interface JobThumbnailProps {
  job: JobCoverFields;
  size: number;
}

export function JobThumbnail({ job, size }: JobThumbnailProps): React.JSX.Element {
  return <JobCover job={job} style={{ width: size, height: size, borderRadius: RADIUS.input }} />;
}

const useStyles = createStylesHook((colors) => ({
  cover: { overflow: 'hidden', backgroundColor: colors.tones.neutral.background },
  // iOS does not apply the grayscale filter, so the opacity must be sufficient alone.
  greyed: { filter: 'grayscale(1)', opacity: 0.45 },
}));
