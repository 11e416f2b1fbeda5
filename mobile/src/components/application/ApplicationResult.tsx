import { useTranslation } from 'react-i18next';

import type { JobCard } from '../../api/schema';
import { describeRateLimit, formatWaitingLabel, type WaitingItem } from '../../lib/outboxFormat';
import { JobWithCompany } from '../job/JobSummary';
import { Card, ResultScreen } from '../ui';
import { ApplicationStatusBadge } from './ApplicationStatusBadge';

const CONTENT_BY_OUTCOME = {
  sent: {
    tone: 'success',
    icon: 'checkmark',
    titleKey: 'apply.sentTitle',
    messageKey: 'apply.sentMessage',
  },
  waiting: {
    tone: 'info',
    icon: 'time-outline',
    titleKey: 'common.waitingForConnection',
    messageKey: 'apply.waitingMessage',
  },
  existing: {
    tone: 'info',
    icon: 'checkmark-done',
    titleKey: 'apply.existingTitle',
    messageKey: 'apply.existingMessage',
  },
} as const;

/** `existing` means that the user had applied to the job before. */
export type ApplicationOutcome = keyof typeof CONTENT_BY_OUTCOME;

interface ApplicationResultProps {
  outcome: ApplicationOutcome;
  job: JobCard;
  /** The outbox item, for the `waiting` outcome. */
  waitingItem: WaitingItem | undefined;
  onViewApplications: () => void;
  onFindMoreJobs: () => void;
}

export function ApplicationResult({
  outcome,
  job,
  waitingItem,
  onViewApplications,
  onFindMoreJobs,
}: ApplicationResultProps): React.JSX.Element {
  const { t } = useTranslation();
  const { tone, icon, titleKey, messageKey } = CONTENT_BY_OUTCOME[outcome];
  const rateLimitMessage = waitingItem && describeRateLimit(waitingItem, t);

  return (
    <ResultScreen
      tone={tone}
      icon={icon}
      title={waitingItem ? formatWaitingLabel(waitingItem, t) : t(titleKey)}
      message={rateLimitMessage ?? t(messageKey, { company: job.company.name })}
      primaryAction={{ label: t('apply.findMoreJobs'), onPress: onFindMoreJobs }}
      secondaryAction={{ label: t('apply.viewApplications'), onPress: onViewApplications }}
    >
      <Card>
        <JobWithCompany
          job={job}
          trailing={job.application && <ApplicationStatusBadge status={job.application.status} />}
        />
      </Card>
    </ResultScreen>
  );
}
