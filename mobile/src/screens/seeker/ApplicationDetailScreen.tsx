import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/ApiError';
import type { Application } from '../../api/schema';
import {
  ApplicationOverview,
  ApplicationOverviewSkeleton,
} from '../../components/application/ApplicationOverview';
import { ApplicationTimeline } from '../../components/application/ApplicationTimeline';
import { MessageEmployerButton } from '../../components/chat/MessageButtons';
import { CvCard, CvCardSkeleton } from '../../components/cv/CvCard';
import { InterviewCard } from '../../components/interview/InterviewCard';
import {
  Card,
  ConfirmationSheet,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  ScreenScrollView,
  Section,
  StackHeader,
  Text,
} from '../../components/ui';
import { useApplication, useWithdrawApplication } from '../../data/applications';
import { useOpenJob } from '../../hooks/useOpenJob';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useSheet } from '../../hooks/useSheet';
import { isApplicationPending } from '../../lib/applicationProgress';
import type { RootScreenProps } from '../../navigation/routes';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { InterviewAnswer } from '../interview/InterviewAnswer';

export function ApplicationDetailScreen({
  route,
}: RootScreenProps<'ApplicationDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const applicationQuery = useApplication(route.params.applicationId);
  const { job, status } = applicationQuery.data ?? {};
  useRefetchOnFocus(applicationQuery);

  return (
    <Screen>
      <StackHeader
        title={t('application.title')}
        // A hired seeker has a larger button in the overview.
        action={
          job?.state === 'open' &&
          status !== 'hired' && <MessageEmployerButton job={job} variant="header" />
        }
      />
      <QueryState
        query={applicationQuery}
        skeleton={
          <>
            <ApplicationOverviewSkeleton />
            <CvCardSkeleton />
          </>
        }
      >
        {(application) => <ApplicationDetailContent application={application} />}
      </QueryState>
    </Screen>
  );
}

function ApplicationDetailContent({
  application,
}: {
  application: Application;
}): React.JSX.Element {
  const { t } = useTranslation();
  const openJob = useOpenJob();

  return (
    <ScreenScrollView>
      <ApplicationOverview application={application} onJobPress={() => openJob(application.job)} />
      {application.interview && (
        <InterviewCard interview={application.interview}>
          <InterviewAnswer interview={application.interview} />
        </InterviewCard>
      )}
      <Section title={t('application.history')}>
        <ApplicationTimeline events={application.events} />
      </Section>
      {application.note !== '' && (
        <Section title={t('application.note')}>
          <Card>
            <Text selectable>{application.note}</Text>
          </Card>
        </Section>
      )}
      {application.cv_snapshot && (
        <Section title={t('application.sentCv')}>
          <CvCard cv={application.cv_snapshot} />
        </Section>
      )}
      <WithdrawAction application={application} />
    </ScreenScrollView>
  );
}

function WithdrawAction({ application }: { application: Application }): React.JSX.Element {
  const { t } = useTranslation();
  const confirmation = useSheet();
  const withdrawMutation = useWithdrawApplication(application.id);

  function withdrawApplication(): void {
    withdrawMutation.mutate(undefined, {
      onSuccess: () => showToast(t('application.withdraw.done')),
      onError: (error) =>
        getErrorCode(error) === 'invalid_stage_change'
          ? showToast(t('application.withdraw.alreadyDecided'), 'info')
          : showErrorToast(error),
      onSettled: confirmation.close,
    });
  }

  return (
    <>
      {isApplicationPending(application) && (
        <ListGroup>
          <ListRow
            title={t('application.withdraw.action')}
            icon="arrow-undo"
            tone="danger"
            trailing={null}
            onPress={confirmation.open}
          />
        </ListGroup>
      )}
      <ConfirmationSheet
        {...confirmation.sheetProps}
        title={t('application.withdraw.title')}
        message={t('application.withdraw.message', { company: application.job.company.name })}
        confirmLabel={t('application.withdraw.confirm')}
        cancelLabel={t('application.withdraw.cancel')}
        isDestructive
        isSubmitting={withdrawMutation.isPending}
        onConfirm={withdrawApplication}
      />
    </>
  );
}
