import { RADIUS } from '../../theme';
import { JobRowSkeleton } from '../job/JobRow';
import { CoverScreenSkeleton, Skeleton, type CoverHeaderControls } from '../ui';
import { useCompanyCoverHeight } from './CompanyCover';

export function CompanySkeleton(headerControls: CoverHeaderControls): React.JSX.Element {
  return (
    <CoverScreenSkeleton {...headerControls} coverHeight={useCompanyCoverHeight()}>
      <Skeleton width="50%" height={24} />
      <Skeleton width="75%" height={12} />
      <Skeleton height={72} radius={RADIUS.card} />
      <Skeleton />
      <Skeleton width="60%" />
      <JobRowSkeleton />
      <JobRowSkeleton />
    </CoverScreenSkeleton>
  );
}
