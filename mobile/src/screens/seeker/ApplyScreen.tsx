import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CvSnapshot, JobCard } from '../../api/schema';
import { ApplicationForm } from '../../components/application/ApplicationForm';
import {
  ApplicationResult,
  type ApplicationOutcome,
} from '../../components/application/ApplicationResult';
import { CvCardSkeleton } from '../../components/cv/CvCard';
import {
  isUnavailableError,
  QueryFallback,
  RowSkeleton,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useQueuedApplication } from '../../data/applications';
import { useCachedJobCard, useJob } from '../../data/jobs';
import { useEnqueueItem } from '../../data/outbox';
import { useProfile } from '../../data/profile';
import { playSuccessHaptic } from '../../haptics';
import type { RootScreenProps } from '../../navigation/routes';
import { useNotificationPrompt } from '../../notifications/permission';
import { showErrorToast } from '../../stores/toastStore';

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
    return (
      <ApplyContent navigation={navigation} job={job} jobQuery={jobQuery} cv={profileQuery.data} />
    );
  }
  return (
    <Screen>
      <StackHeader navigationIcon="close" title={t('apply.title')} />
      <QueryFallback
        query={job ? profileQuery : jobQuery}
        skeleton={
          <>
            <RowSkeleton />
            <CvCardSkeleton />
          </>
        }
      />
    </Screen>
  );
}

interface ApplyContentProps extends Pick<RootScreenProps<'Apply'>, 'navigation'> {
  job: JobCard;
  jobQuery: UseQueryResult;
  cv: CvSnapshot;
}

function ApplyContent({ navigation, job, jobQuery, cv }: ApplyContentProps): React.JSX.Element {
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
          if (status === 'refused') {
            // The usual cause is that the job has closed since it was loaded.
            void jobQuery.refetch();
          } else {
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
      isJobOpen={job.state === 'open' && !isUnavailableError(jobQuery.error)}
      isSubmitting={enqueueMutation.isPending}
      onBrowseJobs={() => navigation.popTo('SeekerTabs', { screen: 'Feed' })}
      onEditCv={() => navigation.navigate('CvEditor')}
      onSubmit={submitApplication}
    />
  );
}
