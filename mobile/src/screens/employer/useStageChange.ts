import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Application } from '../../api/schema';
import type { StageControlProps } from '../../components/applicant/StageButtons';
import {
  useChangeStage,
  usePendingStageChanges,
  type StageChangeRequest,
} from '../../data/applicants';
import { playSuccessHaptic } from '../../haptics';
import { useSheet } from '../../hooks/useSheet';
import { describeApplicants } from '../../lib/applicantFormat';
import type { TargetStage } from '../../lib/stageChanges';
import { showErrorToast, showToast } from '../../stores/toastStore';
import type { StageChangeSheetsProps } from './StageChangeSheets';

type FinalStageRequest = StageChangeRequest & { stage: 'hired' | 'rejected' };

interface StageChange {
  /** The props of the buttons that move `applications` together. */
  getControlProps: (applications: Application[]) => StageControlProps;
  /** Spread onto StageChangeSheets. */
  sheetsProps: StageChangeSheetsProps;
}

/**
 * Moves applications to a stage, after a confirmation for hiring and rejecting. Selecting the
 * interview stage for one application asks for a time, also when it is at that stage already.
 */
export function useStageChange(onChanged?: () => void): StageChange {
  const { t } = useTranslation();
  const changeStage = useChangeStage();
  const pendingChanges = usePendingStageChanges();
  const confirmationSheet = useSheet();
  const [unconfirmedRequest, setUnconfirmedRequest] = useState<FinalStageRequest>();
  const interviewSheet = useSheet();
  const [applicationToInvite, setApplicationToInvite] = useState<Application>();

  async function sendRequest(request: StageChangeRequest): Promise<void> {
    try {
      await changeStage.mutateAsync(request);
      const subject = describeApplicants(request.applications, t);
      showToast(
        t(`applicants.moved.${request.stage}`, { subject, count: request.applications.length }),
      );
      playSuccessHaptic();
      onChanged?.();
    } catch (error) {
      showErrorToast(error);
    }
  }

  function selectStage([first, ...others]: Application[], stage: TargetStage): void {
    if (!first) {
      return;
    }
    if (stage === 'hired' || stage === 'rejected') {
      setUnconfirmedRequest({ applications: [first, ...others], stage });
      confirmationSheet.open();
    } else if (stage === 'interview' && others.length === 0) {
      setApplicationToInvite(first);
      interviewSheet.open();
    } else {
      void sendRequest({ applications: [first, ...others], stage });
    }
  }

  function getControlProps(applications: Application[]): StageControlProps {
    const pendingChange = pendingChanges.find((change) =>
      change.applications.some(({ id }) => id === applications[0]?.id),
    );
    return {
      applications,
      pendingStage: pendingChange?.stage,
      onStageSelect: (stage) => selectStage(applications, stage),
    };
  }

  const sheetsProps: StageChangeSheetsProps = {
    interviewSheetProps: applicationToInvite && {
      ...interviewSheet.sheetProps,
      application: applicationToInvite,
      onSent: () => {
        interviewSheet.close();
        onChanged?.();
      },
      onSkip: () => {
        interviewSheet.close();
        void sendRequest({ applications: [applicationToInvite], stage: 'interview' });
      },
    },
    confirmationProps: unconfirmedRequest && {
      ...confirmationSheet.sheetProps,
      title: t(`applicants.confirmation.${unconfirmedRequest.stage}.title`, {
        subject: describeApplicants(unconfirmedRequest.applications, t),
        count: unconfirmedRequest.applications.length,
      }),
      message: t(`applicants.confirmation.${unconfirmedRequest.stage}.message`),
      confirmLabel: t(`applicants.moveTo.${unconfirmedRequest.stage}`),
      isDestructive: unconfirmedRequest.stage === 'rejected',
      onConfirm: () => {
        confirmationSheet.close();
        void sendRequest(unconfirmedRequest);
      },
    },
  };

  return { getControlProps, sheetsProps };
}
