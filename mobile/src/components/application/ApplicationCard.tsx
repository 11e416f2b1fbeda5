import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Application } from '../../api/schema';
import { isPendingOnClosedJob } from '../../lib/applicationProgress';
import { formatDay, formatRelativeTime } from '../../lib/dateFormat';
import { capitalizeText, joinDetails } from '../../lib/text';
import { countCalendarDays } from '../../lib/timeZone';
import { JobSummary } from '../job/JobSummary';
import { Card, IconText } from '../ui';
import { ApplicationStatusBadge } from './ApplicationStatusBadge';
import { StageBar } from './StageBar';

interface ApplicationCardProps {
  application: Application;
  onPress: () => void;
}

/** One of the seeker's own applications in a list. */
export function ApplicationCard({ application, onPress }: ApplicationCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { job, status } = application;
  const age = capitalizeText(formatRelativeTime(application.created_at, t));

  return (
    <Card onPress={onPress}>
      <JobSummary
        job={job}
        subtitle={joinDetails([job.company.name, age])}
        trailing={<ApplicationStatusBadge status={status} />}
      />
      <StageBar application={application} />
      {status === 'applied' && application.viewed_at !== undefined && (
        <IconText icon="eye-outline" text={formatCvOpened(application.viewed_at, t)} />
      )}
      {isPendingOnClosedJob(application) && (
        <IconText icon="lock-closed-outline" text={t('application.jobClosedTitle')} />
      )}
    </Card>
  );
}

/** A date takes a preposition in both languages, and "today" or "yesterday" takes none. */
function formatCvOpened(viewedAt: string, t: TFunction): string {
  const isDate = countCalendarDays(viewedAt, Date.now()) > 1;
  return t(isDate ? 'application.cvOpenedOn' : 'application.cvOpened', {
    time: formatDay(viewedAt, t),
  });
}
