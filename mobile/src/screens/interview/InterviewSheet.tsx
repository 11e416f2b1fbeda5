import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Application, InterviewInput } from '../../api/schema';
import { DateTimeFields } from '../../components/interview/DateTimeFields';
import {
  Button,
  FormTextField,
  SheetLayout,
  SheetModal,
  Text,
  type SheetVisibilityProps,
} from '../../components/ui';
import { useScheduleInterview } from '../../data/interviews';
import { playSuccessHaptic } from '../../haptics';
import { getApplicantName } from '../../lib/applicantFormat';
import { createInterviewFormSchema, createInterviewFormValues } from '../../lib/interviewForm';
import { showErrorToast, showToast } from '../../stores/toastStore';

interface InterviewFormProps {
  application: Application;
  onSent: () => void;
  /** Moves the application to the interview stage without an invitation. */
  onSkip: () => void;
}

export type InterviewSheetProps = SheetVisibilityProps & InterviewFormProps;

/** Invites an applicant or reschedules. The form is mounted anew each time that the sheet opens. */
export function InterviewSheet({
  isOpen,
  onClose,
  ...formProps
}: InterviewSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { id, interview } = formProps.application;
  const title = t(interview ? 'interview.form.rescheduleTitle' : 'interview.form.inviteTitle');

  return (
    <SheetModal isOpen={isOpen} onClose={onClose} label={title}>
      <InterviewForm key={id} {...formProps} title={title} />
    </SheetModal>
  );
}

function InterviewForm({
  application,
  title,
  onSent,
  onSkip,
}: InterviewFormProps & { title: string }): React.JSX.Element {
  const { t } = useTranslation();
  const { mutateAsync, isPending } = useScheduleInterview(application);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createInterviewFormSchema(t)),
    defaultValues: createInterviewFormValues(application),
  });

  async function sendInvitation(input: InterviewInput): Promise<void> {
    try {
      await mutateAsync(input);
      showToast(t('interview.form.sent'));
      playSuccessHaptic();
      onSent();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <SheetLayout
      title={title}
      footer={
        <>
          <Button
            label={t('interview.form.send')}
            isSubmitting={isPending}
            onPress={() => void handleSubmit(sendInvitation)()}
          />
          {application.status !== 'interview' && (
            <Button
              label={t('interview.form.skip')}
              variant="plain"
              size="small"
              isDisabled={isPending}
              onPress={onSkip}
            />
          )}
        </>
      }
    >
      <Text color="textMuted">
        {t('interview.form.explanation', { name: getApplicantName(application, t) })}
      </Text>
      <DateTimeFields control={control} />
      <FormTextField
        control={control}
        name="location"
        label={t('interview.form.location')}
        placeholder={t('interview.form.locationPlaceholder')}
        icon="location-outline"
        autoComplete="off"
        returnKeyType="done"
      />
    </SheetLayout>
  );
}
