import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { JobActionSheetsProps, JobSheetName } from '../../components/employer/JobActionSheets';
import { useCloseJob, useDeleteDraft, useReopenJob } from '../../data/employerJobs';
import { useShareJob } from '../../hooks/usePublicPages';
import { hasFreeOpening, type JobAction, type JobActionTarget } from '../../lib/jobActions';
import { showErrorToast, showToast } from '../../stores/toastStore';

interface JobActions {
  openMenu: (job: JobActionTarget) => void;
  runAction: (job: JobActionTarget, action: JobAction) => void;
  reopeningJobId: string | undefined;
  /** Spread onto JobActionSheets. Undefined until a sheet is first opened. */
  sheetsProps: JobActionSheetsProps | undefined;
}

export function useJobActions(): JobActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeJob = useCloseJob();
  const reopenJob = useReopenJob();
  const deleteDraft = useDeleteDraft();
  const shareJob = useShareJob();
  // The job outlives `openSheet`, so that a sheet keeps its content while it slides away.
  const [sheetJob, setSheetJob] = useState<JobActionTarget>();
  const [openSheet, setOpenSheet] = useState<JobSheetName>();

  function showSheet(job: JobActionTarget, sheetName: JobSheetName): void {
    setSheetJob(job);
    setOpenSheet(sheetName);
  }

  async function reportResult(request: Promise<void>, successMessage: string): Promise<void> {
    try {
      await request;
      setOpenSheet(undefined);
      showToast(successMessage);
    } catch (error) {
      showErrorToast(error);
    }
  }

  function requestReopen(jobId: string, openings?: number): void {
    void reportResult(reopenJob.mutateAsync({ jobId, openings }), t('employerJobs.reopen.done'));
  }

  function runAction(job: JobActionTarget, action: JobAction): void {
    switch (action) {
      case 'view':
        return navigation.navigate('JobDetail', { jobId: job.id });
      case 'share':
        return shareJob(job.id);
      case 'edit':
      case 'duplicate':
        return navigation.navigate('JobForm', { mode: action, jobId: job.id });
      case 'close':
      case 'delete':
        return showSheet(job, action);
      case 'reopen':
        return hasFreeOpening(job) ? requestReopen(job.id) : showSheet(job, 'addOpenings');
    }
  }

  return {
    openMenu: (job) => showSheet(job, 'menu'),
    runAction,
    reopeningJobId: reopenJob.isPending ? reopenJob.variables.jobId : undefined,
    sheetsProps: sheetJob && {
      job: sheetJob,
      openSheet,
      isSubmitting: closeJob.isPending || deleteDraft.isPending || reopenJob.isPending,
      onDismiss: () => setOpenSheet(undefined),
      onAction: (action) => runAction(sheetJob, action),
      onConfirmClose: () =>
        void reportResult(closeJob.mutateAsync(sheetJob.id), t('employerJobs.close.done')),
      onConfirmDelete: () =>
        void reportResult(deleteDraft.mutateAsync(sheetJob.id), t('employerJobs.delete.done')),
      onConfirmReopen: (openings) => requestReopen(sheetJob.id, openings),
    },
  };
}
