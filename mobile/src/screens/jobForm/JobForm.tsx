import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Company, JobInput } from '../../api/schema';
import { DescriptionSection } from '../../components/jobForm/DescriptionSection';
import { JobFormFooter } from '../../components/jobForm/JobFormFooter';
import { JobPreviewSheet } from '../../components/jobForm/JobPreviewSheet';
import { LocationSection } from '../../components/jobForm/LocationSection';
import { OldLekSheet } from '../../components/jobForm/OldLekSheet';
import { PaySection } from '../../components/jobForm/PaySection';
import { RestoredFormBanner } from '../../components/jobForm/RestoredFormBanner';
import { RoleSection } from '../../components/jobForm/RoleSection';
import {
  ConfirmationSheet,
  ErrorBanner,
  FormScreen,
  StackHeader,
  TextLink,
} from '../../components/ui';
import type { FormSnapshot } from '../../data/formSnapshot';
import { useCancelUpload, useUploadActivity } from '../../data/uploads';
import { playSuccessHaptic } from '../../haptics';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useSheet } from '../../hooks/useSheet';
import { convertInputToValues, type JobFormValues } from '../../lib/jobFormValues';
import { showToast } from '../../stores/toastStore';
import { JobMediaField } from '../media/JobMediaField';
import { PublishResult } from './PublishResult';
import { useJobForm } from './useJobForm';
import { useJobSubmission, type AcceptedSubmission } from './useJobSubmission';

export interface JobFormProps {
  title: string;
  company: Company;
  snapshot: FormSnapshot<JobFormValues>;
  /** Read once, when the form mounts. */
  input: JobInput;
  /** Undefined creates a job. */
  jobId?: string;
  wasPublished?: boolean;
}

export function JobForm({
  title,
  company,
  snapshot,
  input,
  jobId,
  wasPublished = false,
}: JobFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [defaultValues] = useState(() =>
    convertInputToValues({ jobId: jobId ?? randomUUID(), input, company }, t),
  );
  const form = useJobForm(defaultValues, snapshot);
  const discardConfirmation = useDiscardConfirmation(form.formState.isDirty);
  const isUploading = useUploadActivity();
  const cancelUpload = useCancelUpload();
  const previewSheet = useSheet();
  const [publication, setPublication] = useState<AcceptedSubmission>();

  const submission = useJobSubmission(form, (accepted) => {
    snapshot.deleteValues();
    discardConfirmation.allowLeaving();
    playSuccessHaptic();
    if (accepted.action === 'publish') {
      setPublication(accepted);
      return;
    }
    if (accepted.isWaiting) {
      showToast(
        t(
          isUploading(form.getValues('mediaKeys'))
            ? 'media.uploading.saveMessage'
            : 'jobForm.savedOffline',
        ),
        'info',
      );
    } else {
      showToast(t(wasPublished ? 'jobForm.changesSaved' : 'jobForm.draftSaved'));
    }
    navigation.goBack();
  });

  function discardChanges(): void {
    form.getValues('mediaKeys').forEach(cancelUpload);
    snapshot.deleteValues();
    discardConfirmation.sheetProps.onConfirm();
  }

  if (publication) {
    return <PublishResult jobId={publication.jobId} input={publication.input} />;
  }
  return (
    <FormProvider {...form}>
      <FormScreen
        header={
          <StackHeader
            title={title}
            navigationIcon="close"
            action={<TextLink label={t('jobForm.preview')} onPress={previewSheet.open} />}
          />
        }
        footer={
          <>
            {submission.refusal && (
              <ErrorBanner
                message={t(`errors.${submission.refusal.code}`)}
                onDismiss={submission.dismissRefusal}
              />
            )}
            <JobFormFooter
              wasPublished={wasPublished}
              pendingAction={submission.pendingAction}
              onSubmit={submission.submitForm}
            />
          </>
        }
      >
        {snapshot.restoredValues && <RestoredFormBanner onStartOver={() => form.reset()} />}
        <JobMediaField />
        <RoleSection companyTradeId={company.trade_id} />
        <PaySection />
        <DescriptionSection />
        <LocationSection />
      </FormScreen>
      <JobPreviewSheet {...previewSheet.sheetProps} company={company} />
      <OldLekSheet {...submission.oldLekSheetProps} />
      <ConfirmationSheet {...discardConfirmation.sheetProps} onConfirm={discardChanges} />
    </FormProvider>
  );
}
