import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultScreen, type Action } from '../../components/ui';
import { useNotificationPrompt } from '../../notifications/permission';

interface PublishResultProps {
  jobId: string;
  isWaiting: boolean;
}

export function PublishResult({ jobId, isWaiting }: PublishResultProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const promptForNotifications = useNotificationPrompt();
  useEffect(() => promptForNotifications('post'), [promptForNotifications]);

  const goToJobsAction: Action = {
    label: t('jobForm.published.goToJobs'),
    onPress: () =>
      navigation.dispatch(StackActions.popTo('EmployerTabs', { screen: 'EmployerJobs' })),
  };

  if (isWaiting) {
    return (
      <ResultScreen
        tone="warning"
        icon="time-outline"
        title={t('common.waitingForConnection')}
        message={t('jobForm.published.waitingMessage')}
        primaryAction={goToJobsAction}
      />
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
    />
  );
}
