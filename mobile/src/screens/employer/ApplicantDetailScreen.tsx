import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Application } from '../../api/schema';
import { StageFooter } from '../../components/applicant/StageFooter';
import { ApplicationStatusBadge } from '../../components/application/ApplicationStatusBadge';
import { MessageApplicantButton } from '../../components/chat/MessageButtons';
import { CvCard, CvCardSkeleton } from '../../components/cv/CvCard';
import { ApplicantInterviewCard } from '../../components/interview/ApplicantInterview';
import { JobSummary } from '../../components/job/JobSummary';
import {
  Banner,
  Card,
  QueryState,
  RowSkeleton,
  Screen,
  ScreenScrollView,
  StackHeader,
  Text,
} from '../../components/ui';
import { useRecordApplicationView } from '../../data/applicants';
import { useApplication } from '../../data/applications';
import { useOpenJob } from '../../hooks/useOpenJob';
import { getApplicantName } from '../../lib/applicantFormat';
import { formatRelativeTimeAfterVerb } from '../../lib/dateFormat';
import type { RootScreenProps } from '../../navigation/routes';
import { StageChangeSheets } from './StageChangeSheets';
import { useStageChange } from './useStageChange';

export function ApplicantDetailScreen({
  route,
}: RootScreenProps<'ApplicantDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const applicationQuery = useApplication(route.params.applicationId);

  return (
    <Screen>
      <StackHeader
        title={
          applicationQuery.data
            ? getApplicantName(applicationQuery.data, t)
            : t('applicants.detailTitle')
        }
        action={
          applicationQuery.data && (
            <MessageApplicantButton application={applicationQuery.data} variant="header" />
          )
        }
      />
      <QueryState
        query={applicationQuery}
        skeleton={
          <>
            <RowSkeleton />
            <CvCardSkeleton />
          </>
        }
      >
        {(application) => <ApplicantDetail application={application} />}
      </QueryState>
    </Screen>
  );
}

function ApplicantDetail({ application }: { application: Application }): React.JSX.Element {
  const { t } = useTranslation();
  const openJob = useOpenJob();
  const stageChange = useStageChange();
  const stageControl = stageChange.getControlProps([application]);
  const { mutate: recordView } = useRecordApplicationView();
  const isUnviewed = application.viewed_at === undefined && application.status !== 'withdrawn';

  useEffect(() => {
    if (isUnviewed) {
      recordView(application.id);
    }
  }, [isUnviewed, recordView, application.id]);

  return (
    <>
      <ScreenScrollView>
        <Card onPress={() => openJob(application.job)}>
          <JobSummary
            job={application.job}
            details={t('applicants.applied', {
              time: formatRelativeTimeAfterVerb(application.created_at, t),
            })}
            trailing={<ApplicationStatusBadge status={application.status} />}
          />
        </Card>
        <ApplicantInterviewCard
          application={application}
          onSchedule={() => stageControl.onStageSelect('interview')}
        />
        {application.cv_snapshot ? (
          <CvCard cv={application.cv_snapshot} />
        ) : (
          <MissingCvBanner application={application} />
        )}
        {application.note !== '' && (
          <Card>
            <Text role="heading" variant="heading">
              {t('applicants.note')}
            </Text>
            <Text selectable>{application.note}</Text>
          </Card>
        )}
      </ScreenScrollView>
      <StageFooter {...stageControl} />
      <StageChangeSheets {...stageChange.sheetsProps} />
    </>
  );
}

function MissingCvBanner({ application }: { application: Application }): React.JSX.Element {
  const { t } = useTranslation();
  const isUserDeleted = application.seeker_name === undefined;

  return (
    <Banner
      tone="neutral"
      icon="information-circle"
      message={t(isUserDeleted ? 'applicants.deleted' : 'applicants.withdrawn')}
    />
  );
}
