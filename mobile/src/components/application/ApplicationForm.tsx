import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CvSnapshot, JobCard } from '../../api/schema';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { createApplicationFormSchema, MAX_NOTE_LENGTH } from '../../lib/applicationForm';
import type { OutboxItem } from '../../outbox/types';
import { CvCard } from '../cv/CvCard';
import { JobWithCompany } from '../job/JobSummary';
import {
  Button,
  ConfirmationSheet,
  ErrorBanner,
  Field,
  FormScreen,
  FormTextField,
  StackHeader,
  TextLink,
} from '../ui';

interface ApplicationFormProps {
  job: JobCard;
  cv: CvSnapshot;
  /** An earlier attempt, whose note and refusal the form shows. */
  queuedItem: OutboxItem<'application'> | undefined;
  isJobOpen: boolean;
  isSubmitting: boolean;
  onBrowseJobs: () => void;
  onEditCv: () => void;
  onSubmit: (note: string) => void;
}

export function ApplicationForm({
  job,
  cv,
  queuedItem,
  isJobOpen,
  isSubmitting,
  onBrowseJobs,
  onEditCv,
  onSubmit,
}: ApplicationFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const storedNote = queuedItem?.payload.note ?? '';
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createApplicationFormSchema(t)),
    defaultValues: { note: storedNote },
    mode: 'onChange',
  });
  const note = useWatch({ control, name: 'note' });
  const discardConfirmation = useDiscardConfirmation(note.trim() !== storedNote);
  const errorCode = queuedItem?.refusal?.code ?? (isJobOpen ? undefined : 'job_closed');
  const submitForm = handleSubmit((values) => onSubmit(values.note));

  return (
    <FormScreen
      header={<StackHeader navigationIcon="close" title={t('apply.title')} />}
      footer={
        <>
          {errorCode && (
            <ErrorBanner title={t('application.notSent')} message={t(`errors.${errorCode}`)} />
          )}
          {isJobOpen ? (
            <Button
              label={t('apply.submit')}
              icon="paper-plane"
              isSubmitting={isSubmitting}
              onPress={() => void submitForm()}
            />
          ) : (
            <Button label={t('job.browseOpenJobs')} variant="tinted" onPress={onBrowseJobs} />
          )}
        </>
      }
    >
      <JobWithCompany job={job} />
      <Field
        label={t('apply.cvLabel')}
        labelAction={
          <TextLink
            size="small"
            label={t('common.edit')}
            accessibilityLabel={t('apply.editCv')}
            onPress={onEditCv}
          />
        }
      >
        <CvCard cv={cv} />
      </Field>
      <FormTextField
        control={control}
        name="note"
        label={t('apply.noteLabel')}
        placeholder={t('apply.notePlaceholder')}
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
      <ConfirmationSheet {...discardConfirmation.sheetProps} />
    </FormScreen>
  );
}
