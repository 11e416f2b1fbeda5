import { useTranslation } from 'react-i18next';

import type { ApplicationStatus } from '../../api/schema';
import type { ToneName } from '../../theme';
import { Badge } from '../ui';

export const TONE_BY_STATUS: Record<ApplicationStatus, ToneName> = {
  applied: 'info',
  shortlisted: 'accent',
  interview: 'warning',
  hired: 'success',
  rejected: 'neutral',
  withdrawn: 'neutral',
};

export function ApplicationStatusBadge({
  status,
}: {
  status: ApplicationStatus;
}): React.JSX.Element {
  const { t } = useTranslation();
  return <Badge label={t(`terms.applicationStatus.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
