import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Application } from '../../api/schema';
import { canMessageEmployer, isPendingOnClosedJob } from '../../lib/applicationProgress';
import { MessageEmployerButton } from '../chat/MessageButtons';
import { JobWithCompany } from '../job/JobSummary';
import { Banner, Card, Chevron, RowSkeleton, Skeleton, Text } from '../ui';
import { TONE_BY_STATUS } from './ApplicationStatusBadge';
import { StageBar, StageBarSkeleton } from './StageBar';

interface ApplicationOverviewProps {
  application: Application;
  onJobPress: () => void;
}

/** The job, the current status and what that status means. */
export function ApplicationOverview({
  application,
  onJobPress,
}: ApplicationOverviewProps): React.JSX.Element {
  const { t } = useTranslation();
  const { job, status } = application;
  const isJobHidden = job.state === 'hidden';

  return (
    <>
      <Card onPress={isJobHidden ? undefined : onJobPress}>
        <JobWithCompany job={job} trailing={!isJobHidden && <Chevron />} />
      </Card>
      {isPendingOnClosedJob(application) && (
        <Banner
          tone="neutral"
          icon="lock-closed"
          title={t(isJobHidden ? 'errors.job_unavailable' : 'application.jobClosedTitle')}
          message={t(isJobHidden ? 'safety.neverPay' : 'application.jobClosedMessage')}
        />
      )}
      <Card>
        <View>
          <Text variant="title" color={TONE_BY_STATUS[status]}>
            {t(`terms.applicationStatus.${status}`)}
          </Text>
          {!isJobHidden && (
            <Text color="textMuted">{t(`application.statusMessage.${status}`)}</Text>
          )}
        </View>
        <StageBar application={application} />
        {status === 'hired' && canMessageEmployer(job, status) && (
          <MessageEmployerButton job={job} variant="labeled" />
        )}
      </Card>
    </>
  );
}

export function ApplicationOverviewSkeleton(): React.JSX.Element {
  return (
    <>
      <RowSkeleton />
      <Card>
        <Skeleton width="40%" height={22} />
        <Skeleton width="80%" />
        <StageBarSkeleton />
      </Card>
    </>
  );
}
