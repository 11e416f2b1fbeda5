import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Application, Interview } from '../../api/schema';
import { isPendingOnClosedJob } from '../../lib/applicationProgress';
import { formatDayAfterVerb, formatRelativeTime } from '../../lib/dateFormat';
import { getDisplayedStatus } from '../../lib/interview';
import { capitalizeText } from '../../lib/text';
import { HEIGHT, SPACING } from '../../theme';
import { InterviewRow } from '../interview/InterviewRow';
import { JobSummary } from '../job/JobSummary';
import { Card, Chevron, IconText, Skeleton, SummarySkeleton, Touchable } from '../ui';
import { ApplicationStatusBadge } from './ApplicationStatusBadge';
import { StageBar, StageBarSkeleton } from './StageBar';

interface ApplicationCardProps {
  application: Application;
  /** Renders the buttons under an unanswered invitation. */
  renderAnswer: (interview: Interview) => ReactNode;
  onPress: () => void;
}

/** One of the seeker's own applications in a list. */
export function ApplicationCard({
  application,
  renderAnswer,
  onPress,
}: ApplicationCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { job, status } = application;
  const age = capitalizeText(formatRelativeTime(application.created_at, t));
  const interview = status === 'interview' ? application.interview : undefined;
  const isAwaitingAnswer = interview !== undefined && getDisplayedStatus(interview) === 'pending';

  return (
    <Card isPadded={false}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <JobSummary
          job={job}
          companyName={job.company.name}
          details={age}
          trailing={<ApplicationStatusBadge status={status} />}
        />
        <StageBar application={application} />
        {interview && (
          <InterviewRow
            interview={interview}
            isStatusShown={!isAwaitingAnswer}
            trailing={<Chevron />}
          />
        )}
        {status === 'applied' && application.viewed_at !== undefined && (
          <IconText
            icon="eye-outline"
            text={t('application.cvOpened', { time: formatDayAfterVerb(application.viewed_at, t) })}
          />
        )}
        {isPendingOnClosedJob(application) && (
          <IconText
            icon="lock-closed-outline"
            text={t(
              job.state === 'hidden' ? 'errors.job_unavailable' : 'application.jobClosedTitle',
            )}
          />
        )}
      </Touchable>
      {isAwaitingAnswer && <View style={styles.answer}>{renderAnswer(interview)}</View>}
    </Card>
  );
}

export function ApplicationCardSkeleton(): React.JSX.Element {
  return (
    <Card>
      <SummarySkeleton trailing={<Skeleton width={72} height={HEIGHT.badge} />} />
      <StageBarSkeleton />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, padding: SPACING.card },
  answer: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
});
