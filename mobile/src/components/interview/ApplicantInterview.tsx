import { useTranslation } from 'react-i18next';

import type { Application } from '../../api/schema';
import { getApplicantName } from '../../lib/applicantFormat';
import { Button, Icon, Touchable } from '../ui';
import { InterviewCard } from './InterviewCard';
import { InterviewRow } from './InterviewRow';
import { InterviewStatusBadge } from './InterviewStatusBadge';

interface ApplicantInterviewProps {
  application: Application;
  /** Opens the sheet that sets or changes the time. */
  onSchedule: () => void;
}

function canSchedule(application: Application): boolean {
  return application.status === 'interview' && application.seeker_name !== undefined;
}

/** The time and the applicant's answer, on a card of the applicant board. */
export function ApplicantInterviewRow(props: ApplicantInterviewProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { application, onSchedule } = props;

  if (!application.interview || !canSchedule(application)) {
    return <ScheduleButton {...props} />;
  }
  return (
    <Touchable accessibilityHint={t('interview.reschedule')} onPress={() => onSchedule()}>
      <InterviewRow
        interview={application.interview}
        isStatusShown
        trailing={<Icon name="create-outline" color="accent" />}
      />
    </Touchable>
  );
}

/** The time and the applicant's answer, above their CV. */
export function ApplicantInterviewCard(props: ApplicantInterviewProps): React.JSX.Element {
  const { interview } = props.application;

  if (!interview) {
    return <ScheduleButton {...props} />;
  }
  return (
    <InterviewCard interview={interview}>
      <InterviewStatusBadge interview={interview} />
      <ScheduleButton {...props} />
    </InterviewCard>
  );
}

function ScheduleButton({
  application,
  onSchedule,
}: ApplicantInterviewProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const label = t(application.interview ? 'interview.reschedule' : 'interview.schedule');

  if (!canSchedule(application)) {
    return null;
  }
  return (
    <Button
      label={label}
      accessibilityLabel={`${label}: ${getApplicantName(application, t)}`}
      icon="calendar-outline"
      variant="tinted"
      size="small"
      onPress={onSchedule}
    />
  );
}
