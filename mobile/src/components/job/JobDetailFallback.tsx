import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../lib/errorMessage';
import { Banner, CoverScreenSkeleton, RowSkeleton, Skeleton, SkeletonGroup } from '../ui';

/** Takes the place of the description while only the job's card is known. */
export function JobTextFallback({ query }: { query: UseQueryResult }): React.JSX.Element {
  const { t } = useTranslation();

  if (query.isError) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title={t('job.detailsFailed')}
        message={getErrorMessage(query.error, t)}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <SkeletonGroup>
      <JobTextSkeleton />
    </SkeletonGroup>
  );
}

export function JobDetailSkeleton({ coverHeight }: { coverHeight: number }): React.JSX.Element {
  return (
    <CoverScreenSkeleton coverHeight={coverHeight}>
      <Skeleton width="75%" height={22} />
      <Skeleton width="50%" />
      <Skeleton width="60%" height={22} />
      <RowSkeleton />
      <JobTextSkeleton />
    </CoverScreenSkeleton>
  );
}

function JobTextSkeleton(): React.JSX.Element {
  return (
    <>
      <Skeleton width="35%" height={18} />
      <Skeleton />
      <Skeleton />
      <Skeleton width="70%" />
    </>
  );
}
