import { useTranslation } from 'react-i18next';

import { ApplicantCard, ApplicantCardSkeleton } from '../../components/applicant/ApplicantCard';
import { StatusChips } from '../../components/applicant/StatusChips';
import { EmptyState, PaginatedList, Screen, StackHeader } from '../../components/ui';
import { useReceivedApplications } from '../../data/applicants';
import type { RootScreenProps } from '../../navigation/routes';
import { StageChangeSheets } from './StageChangeSheets';
import { useStageChange } from './useStageChange';

/** The applications at one status, across all of the employer's jobs. */
export function ReceivedApplicationsScreen({
  route,
  navigation,
}: RootScreenProps<'ReceivedApplications'>): React.JSX.Element {
  const { status } = route.params;
  const { t } = useTranslation();
  const applicationsQuery = useReceivedApplications(status);
  const stageChange = useStageChange();

  return (
    <Screen>
      <StackHeader title={t('applicants.title')} details={[t('applicants.acrossJobs')]} />
      <StatusChips
        value={status}
        onChange={(nextStatus) => navigation.setParams({ status: nextStatus })}
      />
      <PaginatedList
        key={status}
        query={applicationsQuery}
        skeleton={<ApplicantCardSkeleton />}
        errorTitle={t('applicants.loadFailed')}
        emptyState={
          <EmptyState
            illustration="noApplications"
            title={t(`applicants.empty.${status}`)}
            action={{ label: t('jobForm.published.goToJobs'), onPress: navigation.goBack }}
          />
        }
        renderItem={(application) => (
          <ApplicantCard
            application={application}
            stageControl={stageChange.getControlProps([application])}
            isJobShown
            onPress={() =>
              navigation.navigate('ApplicantDetail', { applicationId: application.id })
            }
          />
        )}
      />
      <StageChangeSheets {...stageChange.sheetsProps} />
    </Screen>
  );
}
