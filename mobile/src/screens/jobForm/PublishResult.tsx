import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { JobInputSummary } from '../../components/employer/JobInputSummary';
import { Button, Card, ResultScreen, type Action } from '../../components/ui';
import { useOutboxItems } from '../../data/outbox';
import { useUploadActivity } from '../../data/uploads';
import { useShareJob } from '../../hooks/usePublicPages';
import { describeRateLimit, formatWaitingLabel } from '../../lib/outboxFormat';
import { formatPayRange } from '../../lib/pay';
import { useNotificationPrompt } from '../../notifications/permission';
import type { QueuedJobInput } from '../../outbox/types';

interface PublishResultProps {
  jobId: string;
  input: QueuedJobInput;
}

/** Follows the job's outbox item until it is sent or refused. */
export function PublishResult({ jobId, input }: PublishResultProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareJob = useShareJob();
  const promptForNotifications = useNotificationPrompt();
  useEffect(() => promptForNotifications('post'), [promptForNotifications]);

  const queuedJob = useOutboxItems('job').find(({ payload }) => payload.jobId === jobId);
  const isUploading = useUploadActivity();
  const goToJobsAction: Action = {
    label: t('jobForm.published.goToJobs'),
    onPress: () =>
      navigation.dispatch(StackActions.popTo('EmployerTabs', { screen: 'EmployerJobs' })),
  };
  const summary = (
    <JobInputSummary jobId={jobId} input={input} details={formatPayRange(input, t)} />
  );

  if (queuedJob?.refusal) {
    const mustCloseJob = queuedJob.refusal.code === 'open_job_limit_reached';
    const editAction: Action = {
      label: t('employerJobs.queued.edit'),
      onPress: () => navigation.dispatch(StackActions.replace('JobForm', { mode: 'edit', jobId })),
    };
    return (
      <ResultScreen
        tone="danger"
        icon="alert"
        title={t('employerJobs.queued.notPublished')}
        message={t(`errors.${queuedJob.refusal.code}`)}
        primaryAction={mustCloseJob ? goToJobsAction : editAction}
        secondaryAction={mustCloseJob ? editAction : goToJobsAction}
      >
        <Card>{summary}</Card>
      </ResultScreen>
    );
  }
  if (queuedJob && isUploading(queuedJob.payload.input.media_keys)) {
    return (
      <ResultScreen
        tone="accent"
        icon="cloud-upload-outline"
        title={t('media.uploading.title')}
        message={t('media.uploading.publishMessage')}
        primaryAction={goToJobsAction}
      >
        <Card>{summary}</Card>
      </ResultScreen>
    );
  }
  if (queuedJob) {
    return (
      <ResultScreen
        tone="info"
        icon="time-outline"
        title={formatWaitingLabel(queuedJob, t)}
        message={describeRateLimit(queuedJob, t) ?? t('jobForm.published.waitingMessage')}
        primaryAction={goToJobsAction}
      >
        <Card>{summary}</Card>
      </ResultScreen>
    );
  }
  return (
    <ResultScreen
      title={t('jobForm.published.title')}
      message={t('jobForm.published.message')}
      primaryAction={goToJobsAction}
      secondaryAction={{
        label: t('jobForm.published.viewJob'),
        onPress: () => navigation.dispatch(StackActions.replace('JobDetail', { jobId })),
      }}
    >
      <Card>
        {summary}
        <Button
          label={t('job.share')}
          icon="share-outline"
          variant="tinted"
          size="small"
          onPress={() => shareJob(jobId)}
        />
      </Card>
    </ResultScreen>
  );
}
