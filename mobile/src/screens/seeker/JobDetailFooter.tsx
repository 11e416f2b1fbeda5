import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { JobCard } from '../../api/schema';
import { TONE_BY_STATUS } from '../../components/application/ApplicationStatusBadge';
import { ApplicationStatusButton } from '../../components/application/ApplicationStatusButton';
import { MessageEmployerButton } from '../../components/chat/MessageButtons';
import type { PartialJob } from '../../components/job/JobDetailBody';
import { SaveJobButton } from '../../components/job/SaveJobButton';
import { Banner, Button, ScreenFooter } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useQueuedApplication } from '../../data/applications';
import { useProfile } from '../../data/profile';
import { useToggleSavedJob } from '../../data/savedJobs';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { canMessageEmployer } from '../../lib/applicationProgress';
import { formatWaitingLabel } from '../../lib/outboxFormat';

export function JobDetailFooter({ job }: { job: PartialJob }): React.JSX.Element {
  const { t } = useTranslation();
  const { user, activeRole } = useSession();
  const toggleSavedJob = useToggleSavedJob();
  const isNarrow = useIsNarrowWindow();
  const queuedItem = useQueuedApplication(job.id);
  // An application's status is wider than the Apply button.
  const hasRoomForLabel = !job.application && !queuedItem && !isNarrow;
  const isOwnJob = job.employer_id === user.id;
  const ownJobMessage = t(job.state === 'hidden' ? 'job.ownHiddenJob' : 'job.ownJob');

  if (isOwnJob || activeRole !== 'seeker') {
    return (
      <ScreenFooter>
        <Banner
          tone="info"
          icon="information-circle"
          message={isOwnJob ? ownJobMessage : t('job.seekerRoleRequired')}
        />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter direction="row">
      {(job.state === 'open' || job.is_saved) && (
        <SaveJobButton job={job} onToggle={toggleSavedJob} variant="secondary" />
      )}
      {canMessageEmployer(job, job.application?.status) && (
        <MessageEmployerButton
          job={job}
          variant={hasRoomForLabel ? 'labeled' : 'icon'}
          size="regular"
        />
      )}
      <ApplyAction job={job} />
    </ScreenFooter>
  );
}

/** The status of the sent or waiting application, and otherwise the Apply button. */
function ApplyAction({ job }: { job: JobCard }): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCvMissing = useProfile().data === null;
  const queuedItem = useQueuedApplication(job.id);

  function startApplication(): void {
    if (isCvMissing) {
      navigation.navigate('CvEditor', { applyJobId: job.id });
    } else {
      navigation.navigate('Apply', { jobId: job.id });
    }
  }

  if (job.application) {
    const { id, status } = job.application;
    return (
      <ApplicationStatusButton
        label={t(`terms.applicationStatus.${status}`)}
        tone={TONE_BY_STATUS[status]}
        onPress={() => navigation.navigate('ApplicationDetail', { applicationId: id })}
      />
    );
  }
  if (queuedItem && !queuedItem.refusal) {
    return (
      <ApplicationStatusButton
        label={formatWaitingLabel(queuedItem, t)}
        tone="warning"
        onPress={() => navigation.navigate('Apply', { jobId: job.id })}
      />
    );
  }
  if (job.state !== 'open') {
    return (
      <Button
        label={t('job.browseOpenJobs')}
        variant="tinted"
        onPress={() => navigation.navigate('SeekerTabs', { screen: 'Feed' }, { pop: true })}
        style={styles.mainButton}
      />
    );
  }
  return <Button label={t('apply.title')} onPress={startApplication} style={styles.mainButton} />;
}

const styles = StyleSheet.create({
  mainButton: { flex: 1 },
});
