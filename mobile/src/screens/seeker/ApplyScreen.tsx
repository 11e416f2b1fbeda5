import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CvSnapshot, JobCard } from '../../api/schema';
import { ApplicationForm } from '../../components/application/ApplicationForm';
import {
  ApplicationResult,
  type ApplicationOutcome,
} from '../../components/application/ApplicationResult';
import { QueryFallback, RowSkeleton, Screen, Skeleton, StackHeader } from '../../components/ui';
import { useQueuedApplication } from '../../data/applications';
import { useCachedJobCard, useJob } from '../../data/jobs';
import { useEnqueueItem } from '../../data/outbox';
import { useProfile } from '../../data/profile';
import { playSuccessHaptic } from '../../haptics';
import type { RootScreenProps } from '../../navigation/routes';
import { useNotificationPrompt } from '../../notifications/permission';
import { showErrorToast } from '../../stores/toastStore';
import { RADIUS } from '../../theme';

export function ApplyScreen({ navigation, route }: RootScreenProps<'Apply'>): React.JSX.Element {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const profileQuery = useProfile();
  const jobQuery = useJob(jobId);
  const cachedCard = useCachedJobCard(jobId);
  const queuedItem = useQueuedApplication(jobId);
  const job = jobQuery.data ?? cachedCard ?? queuedItem?.payload.job;
  const isCvMissing = profileQuery.data === null;

  useEffect(() => {
    if (isCvMissing) {
      navigation.replace('CvEditor', { applyJobId: jobId });
    }
  }, [isCvMissing, navigation, jobId]);

  if (job && profileQuery.data) {
    return <ApplyContent navigation={navigation} job={job} cv={profileQuery.data} />;
  }
  return (
    <Screen>
      <StackHeader navigationIcon="close" title={t('apply.title')} />
      <QueryFallback
        query={job ? profileQuery : jobQuery}
        skeleton={
          <>
            <RowSkeleton />
            <Skeleton height={220} radius={RADIUS.card} />
          </>
        }
      />
    </Screen>
  );
}

interface ApplyContentProps extends Pick<RootScreenProps<'Apply'>, 'navigation'> {
  job: JobCard;
  cv: CvSnapshot;
}

function ApplyContent({ navigation, job, cv }: ApplyContentProps): React.JSX.Element {
  const queuedItem = useQueuedApplication(job.id);
  const waitingItem = queuedItem?.refusal ? undefined : queuedItem;
  const enqueueMutation = useEnqueueItem('application');
  const promptForNotifications = useNotificationPrompt();
  // One id for all attempts, so that repeated taps and replays name the same application.
  const [applicationId] = useState(() => waitingItem?.payload.applicationId ?? randomUUID());

  function submitApplication(note: string): void {
    enqueueMutation.mutate(
      { applicationId, job, note },
      {
        onSuccess: ({ status }) => {
          if (status !== 'refused') {
            playSuccessHaptic();
            promptForNotifications('application');
          }
        },
        onError: showErrorToast,
      },
    );
  }

  // Derived from the cache and the outbox, so a waiting application turns to sent in place.
  function getOutcome(): ApplicationOutcome | undefined {
    if (job.application) {
      return job.application.id === applicationId ? 'sent' : 'existing';
    }
    return waitingItem && !enqueueMutation.isPending ? 'waiting' : undefined;
  }

  const outcome = getOutcome();
  if (outcome) {
    return (
      <ApplicationResult
        outcome={outcome}
        job={job}
        waitingItem={outcome === 'waiting' ? waitingItem : undefined}
        onFindMoreJobs={() => navigation.popToTop()}
        onViewApplications={() =>
          navigation.popTo('SeekerTabs', { screen: 'MyJobs', params: { segment: 'applications' } })
        }
      />
    );
  }
  return (
    <ApplicationForm
      job={job}
      cv={cv}
      queuedItem={queuedItem}
      isSubmitting={enqueueMutation.isPending}
      onEditCv={() => navigation.navigate('CvEditor')}
      onSubmit={submitApplication}
    />
  );
}
