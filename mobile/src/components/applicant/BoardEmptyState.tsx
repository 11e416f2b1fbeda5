import { useTranslation } from 'react-i18next';

import {
  applicationStatusValues,
  type ApplicationStatus,
  type StatusCounts,
} from '../../api/schema';
import { EmptyState } from '../ui';

interface BoardEmptyStateProps {
  status: ApplicationStatus;
  counts: StatusCounts | undefined;
  onStatusChange: (status: ApplicationStatus) => void;
  onViewJob: () => void;
}

/** Points to the first status that has applicants, or to the job when no one has applied. */
export function BoardEmptyState({
  status,
  counts,
  onStatusChange,
  onViewJob,
}: BoardEmptyStateProps): React.JSX.Element {
  const { t } = useTranslation();
  const occupiedStatuses = applicationStatusValues.filter((other) => counts?.[other]);
  const suggestedStatus = occupiedStatuses.find((other) => other !== status);

  if (occupiedStatuses.length === 0) {
    return (
      <EmptyState
        illustration="noApplications"
        title={t('applicants.empty.noApplicants')}
        message={t('applicants.empty.noApplicantsMessage')}
        action={{ label: t('employerJobs.actions.view'), onPress: onViewJob }}
      />
    );
  }
  return (
    <EmptyState
      illustration="noApplications"
      title={t(`applicants.empty.${status}`)}
      action={
        suggestedStatus && {
          label: t('applicants.empty.showStatus', {
            status: t(`terms.applicationStatus.${suggestedStatus}`),
          }),
          onPress: () => onStatusChange(suggestedStatus),
        }
      }
    />
  );
}
