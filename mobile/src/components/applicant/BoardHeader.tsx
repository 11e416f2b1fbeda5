import { useTranslation } from 'react-i18next';

import type { Job, StatusCounts } from '../../api/schema';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { countApplicants } from '../../lib/stageChanges';
import { HeaderIconButton, StackHeader, TextLink } from '../ui';

interface BoardHeaderProps {
  job: Job | undefined;
  /** Shown while `job` is undefined. */
  initialTitle: string | undefined;
  counts: StatusCounts | undefined;
  /** Undefined hides the link. */
  onSelectPress: (() => void) | undefined;
  onMenuPress: (job: Job) => void;
}

export function BoardHeader({
  job,
  initialTitle,
  counts,
  onSelectPress,
  onMenuPress,
}: BoardHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();

  if (!job) {
    return <StackHeader title={initialTitle ?? t('applicants.title')} />;
  }
  return (
    <StackHeader
      title={job.title}
      details={[
        job.state !== 'open' && t(`employerJobs.state.${job.state}`),
        counts && !isNarrow && t('employerJobs.applicants', { count: countApplicants(counts) }),
        counts && t('employerJobs.hired', { hiredCount: counts.hired, openings: job.openings }),
      ]}
      action={
        <>
          {onSelectPress && <TextLink label={t('applicants.select')} onPress={onSelectPress} />}
          <HeaderIconButton
            icon="ellipsis-horizontal"
            label={t('common.moreOptions')}
            onPress={() => onMenuPress(job)}
          />
        </>
      }
    />
  );
}
