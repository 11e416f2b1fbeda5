import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ApplicationCard,
  ApplicationCardSkeleton,
} from '../../components/application/ApplicationCard';
import { QueuedApplicationCard } from '../../components/application/QueuedApplicationCard';
import { EmptyState, PaginatedList } from '../../components/ui';
import { useOwnApplications } from '../../data/applications';
import { useDismissItem, useOutboxItems } from '../../data/outbox';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { showErrorToast } from '../../stores/toastStore';
import { SPACING } from '../../theme';
import { InterviewAnswer } from '../interview/InterviewAnswer';

export function ApplicationsSegment(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const applicationsQuery = useOwnApplications();
  const queuedItems = useOutboxItems('application');
  const dismissMutation = useDismissItem();
  useRefetchOnFocus(applicationsQuery);

  return (
    <PaginatedList
      query={applicationsQuery}
      skeleton={<ApplicationCardSkeleton />}
      errorTitle={t('myJobs.applications.loadFailed')}
      header={queuedItems.map((item) => (
        <View key={item.id} style={styles.queuedItem}>
          <QueuedApplicationCard
            item={item}
            onEdit={() => navigation.navigate('Apply', { jobId: item.payload.job.id })}
            onDismiss={() => dismissMutation.mutate(item.id, { onError: showErrorToast })}
          />
        </View>
      ))}
      emptyState={
        queuedItems.length === 0 && (
          <EmptyState
            illustration="noApplications"
            title={t('myJobs.applications.emptyTitle')}
            message={t('myJobs.applications.emptyMessage')}
            action={{
              label: t('myJobs.browseJobs'),
              onPress: () => navigation.navigate('SeekerTabs', { screen: 'Feed' }),
            }}
          />
        )
      }
      renderItem={(application) => (
        <ApplicationCard
          application={application}
          renderAnswer={(interview) => <InterviewAnswer key={interview.id} interview={interview} />}
          onPress={() =>
            navigation.navigate('ApplicationDetail', { applicationId: application.id })
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  queuedItem: { marginBottom: SPACING.md },
});
