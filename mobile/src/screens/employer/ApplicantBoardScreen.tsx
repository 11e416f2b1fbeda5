import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Application, ApplicationStatus } from '../../api/schema';
import {
  ApplicantCard,
  ApplicantCardSkeleton,
  SelectableApplicantCard,
} from '../../components/applicant/ApplicantCard';
import { BoardEmptyState } from '../../components/applicant/BoardEmptyState';
import { BoardHeader } from '../../components/applicant/BoardHeader';
import { StageFooter } from '../../components/applicant/StageFooter';
import { StatusChips } from '../../components/applicant/StatusChips';
import { JobActionSheets } from '../../components/employer/JobActionSheets';
import { PaginatedList, Screen, StackHeader, TextLink } from '../../components/ui';
import { useJobApplications, useStatusCounts } from '../../data/applicants';
import { useJob } from '../../data/jobs';
import { getPageItems } from '../../data/pagination';
import { isApplicationPending } from '../../lib/applicationProgress';
import type { RootScreenProps } from '../../navigation/routes';
import { StageChangeSheets } from './StageChangeSheets';
import { useApplicantSelection } from './useApplicantSelection';
import { useJobActions } from './useJobActions';
import { useStageChange } from './useStageChange';

export function ApplicantBoardScreen({
  route,
  navigation,
}: RootScreenProps<'ApplicantBoard'>): React.JSX.Element {
  const { jobId, jobTitle } = route.params;
  const { t } = useTranslation();
  const [status, setStatus] = useState<ApplicationStatus>('applied');
  const jobQuery = useJob(jobId);
  const applicationsQuery = useJobApplications(jobId, status);
  const applications = getPageItems(applicationsQuery.data);
  const counts = useStatusCounts(jobId);
  const selection = useApplicantSelection(applications);
  const stageChange = useStageChange(selection.stop);
  const jobActions = useJobActions();

  function changeStatus(nextStatus: ApplicationStatus): void {
    selection.stop();
    setStatus(nextStatus);
  }

  function renderApplication(application: Application): React.JSX.Element {
    if (selection.isActive) {
      return (
        <SelectableApplicantCard
          application={application}
          isSelected={selection.applications.includes(application)}
          onToggle={() => selection.toggleApplication(application)}
        />
      );
    }
    return (
      <ApplicantCard
        application={application}
        stageControl={stageChange.getControlProps([application])}
        onPress={() => navigation.navigate('ApplicantDetail', { applicationId: application.id })}
      />
    );
  }

  return (
    <Screen>
      {selection.isActive ? (
        <StackHeader
          title={t('applicants.selected', { count: selection.applications.length })}
          navigationIcon="close"
          onNavigationPress={selection.stop}
          action={
            selection.canSelectMore ? (
              <TextLink label={t('applicants.selectAll')} onPress={selection.selectAll} />
            ) : (
              <TextLink label={t('applicants.deselectAll')} onPress={selection.deselectAll} />
            )
          }
        />
      ) : (
        <BoardHeader
          job={jobQuery.data}
          initialTitle={jobTitle}
          counts={counts}
          onSelectPress={applications.some(isApplicationPending) ? selection.start : undefined}
          onMenuPress={(job) => jobActions.openMenu({ ...job, hired_count: counts?.hired ?? 0 })}
        />
      )}
      <StatusChips value={status} counts={counts} onChange={changeStatus} />
      <PaginatedList
        key={status}
        query={applicationsQuery}
        renderItem={renderApplication}
        skeleton={<ApplicantCardSkeleton />}
        errorTitle={t('applicants.loadFailed')}
        emptyState={
          <BoardEmptyState
            status={status}
            counts={counts}
            onStatusChange={changeStatus}
            onViewJob={() => navigation.navigate('JobDetail', { jobId })}
          />
        }
        onRefresh={() => void jobQuery.refetch()}
      />
      <StageFooter {...stageChange.getControlProps(selection.applications)} />
      <StageChangeSheets {...stageChange.sheetsProps} />
      {jobActions.sheetsProps && <JobActionSheets {...jobActions.sheetsProps} />}
    </Screen>
  );
}
