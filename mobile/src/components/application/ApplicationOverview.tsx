import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Application } from '../../api/schema';
import { isPendingOnClosedJob } from '../../lib/applicationProgress';
import { JobWithCompany } from '../job/JobSummary';
import { Banner, Card, Chevron, Text } from '../ui';
import { TONE_BY_STATUS } from './ApplicationStatusBadge';
import { StageBar } from './StageBar';

interface ApplicationOverviewProps {
  application: Application;
  onJobPress: () => void;
}

/** The job, the current status and what that status means. */
export function ApplicationOverview({
  application,
  onJobPress,
}: ApplicationOverviewProps): React.JSX.Element {
  const { t } = useTranslation();
  const { job, status } = application;

  return (
    <>
      <Card onPress={onJobPress}>
        <JobWithCompany job={job} trailing={<Chevron />} />
      </Card>
      {isPendingOnClosedJob(application) && (
        <Banner
          tone="neutral"
          icon="lock-closed"
          title={t('application.jobClosedTitle')}
          message={t('application.jobClosedMessage')}
        />
      )}
      <Card>
        <View>
          <Text variant="title" color={TONE_BY_STATUS[status]}>
            {t(`terms.applicationStatus.${status}`)}
          </Text>
          <Text color="textMuted">{t(`application.statusMessage.${status}`)}</Text>
        </View>
        <StageBar application={application} />
      </Card>
    </>
  );
}
