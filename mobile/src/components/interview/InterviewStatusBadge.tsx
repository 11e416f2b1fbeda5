import { useTranslation } from 'react-i18next';

import type { Interview } from '../../api/schema';
import { getDisplayedStatus, type DisplayedInterviewStatus } from '../../lib/interview';
import type { IconName, ToneName } from '../../theme';
import { Badge, BadgeGroup } from '../ui';

const APPEARANCE_BY_STATUS: Record<DisplayedInterviewStatus, { tone: ToneName; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'time' },
  unanswered: { tone: 'neutral', icon: 'time' },
  confirmed: { tone: 'success', icon: 'checkmark-circle' },
  declined: { tone: 'danger', icon: 'close-circle' },
  superseded: { tone: 'neutral', icon: 'swap-horizontal' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

export function InterviewStatusBadge({ interview }: { interview: Interview }): React.JSX.Element {
  const { t } = useTranslation();
  const status = getDisplayedStatus(interview);
  return (
    <BadgeGroup>
      <Badge {...APPEARANCE_BY_STATUS[status]} label={t(`interview.status.${status}`)} />
    </BadgeGroup>
  );
}
