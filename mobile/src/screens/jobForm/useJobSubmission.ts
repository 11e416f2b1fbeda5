import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { JobFormAction } from '../../components/jobForm/JobFormFooter';
import type { OldLekSheetProps } from '../../components/jobForm/OldLekSheet';
import { useEnqueueItem } from '../../data/outbox';
import { useSheet } from '../../hooks/useSheet';
import {
  convertValuesToInput,
  formatPayValues,
  readPayRange,
  type JobFormValues,
} from '../../lib/jobFormValues';
import { convertFromOldLek } from '../../lib/oldLek';
import type { PayRange } from '../../lib/pay';
import type { QueuedJobInput, Refusal } from '../../outbox/types';
import { showErrorToast } from '../../stores/toastStore';

export interface AcceptedSubmission {
  action: JobFormAction;
  jobId: string;
  input: QueuedJobInput;
  isWaiting: boolean;
}

interface JobSubmission {
  submitForm: (action: JobFormAction) => void;
  pendingAction: JobFormAction | undefined;
  /** Why the server refused the last submission. */
  refusal: Refusal | undefined;
  dismissRefusal: () => void;
  oldLekSheetProps: OldLekSheetProps;
}

/** Validates the form, asks about pay that may be in old lek, and puts the job in the outbox. */
export function useJobSubmission(
  form: UseFormReturn<JobFormValues>,
  onAccepted: (submission: AcceptedSubmission) => void,
): JobSubmission {
  const { t } = useTranslation();
  const enqueueJob = useEnqueueItem('job');
  const oldLekSheet = useSheet();
  const [lastAction, setLastAction] = useState<JobFormAction>('publish');
  const [typedPay, setTypedPay] = useState<PayRange>({});
  // The pay of a stored job was confirmed when it was saved.
  const [confirmedPay, setConfirmedPay] = useState(() => readPayRange(form.getValues()));

  function submitForm(action: JobFormAction): void {
    setLastAction(action);
    form.setValue('isDraft', action === 'saveDraft');
    void form.handleSubmit((values) => {
      const pay = readPayRange(values);
      const isConfirmed =
        pay.pay_min === confirmedPay.pay_min && pay.pay_max === confirmedPay.pay_max;
      if (convertFromOldLek(pay) && !isConfirmed) {
        setTypedPay(pay);
        oldLekSheet.open();
      } else {
        enqueueValues(values, action);
      }
    })();
  }

  function confirmPay(pay: PayRange): void {
    const { payMin, payMax } = formatPayValues(pay, t);
    form.setValue('payMin', payMin);
    form.setValue('payMax', payMax);
    setConfirmedPay(pay);
    oldLekSheet.close();
    enqueueValues(form.getValues(), lastAction);
  }

  function enqueueValues(values: JobFormValues, action: JobFormAction): void {
    const { jobId } = values;
    const input = convertValuesToInput(values);
    enqueueJob.mutate(
      { jobId, input, shouldPublish: action === 'publish' },
      {
        onSuccess: ({ status }) => {
          if (status !== 'refused') {
            onAccepted({ action, jobId, input, isWaiting: status === 'waiting' });
          }
        },
        onError: showErrorToast,
      },
    );
  }

  return {
    submitForm,
    pendingAction: enqueueJob.isPending ? lastAction : undefined,
    refusal: enqueueJob.data?.status === 'refused' ? enqueueJob.data.refusal : undefined,
    dismissRefusal: enqueueJob.reset,
    oldLekSheetProps: { ...oldLekSheet.sheetProps, typedRange: typedPay, onChoose: confirmPay },
  };
}
