import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCode } from '../../api/ApiError';
import {
  Button,
  ConfirmationSheet,
  ErrorBanner,
  Field,
  FormScreen,
  FormTextField,
  ListGroup,
  ListRow,
  OptionRow,
  StackHeader,
} from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { getErrorMessage } from '../../lib/errorMessage';
import {
  createReportFormSchema,
  MAX_REPORT_NOTE_LENGTH,
  REASONS_BY_TARGET_KIND,
  type ReportFormValues,
} from '../../lib/reportForm';
import type { ReportTarget } from '../../lib/safetyTargets';

interface ReportFormProps {
  target: ReportTarget;
  isSubmitting: boolean;
  error: Error | null;
  onSubmit: (values: ReportFormValues) => void;
}

export function ReportForm({
  target,
  isSubmitting,
  error,
  onSubmit,
}: ReportFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createReportFormSchema(target.kind, t)),
    defaultValues: { note: '' },
  });
  const {
    field: { ref: reasonRef, value: selectedReason, onChange: selectReason },
    fieldState: { error: reasonError },
  } = useController({ control, name: 'reason' });
  const discardConfirmation = useDiscardConfirmation(Boolean(formState.dirtyFields.note));

  return (
    <FormScreen
      header={
        <StackHeader title={t(`safety.report.title.${target.kind}`)} navigationIcon="close" />
      }
      footer={
        <>
          {error && <FailureBanner error={error} />}
          <Button
            label={t('safety.report.send')}
            isSubmitting={isSubmitting}
            onPress={handleSubmit((values) => onSubmit(values))}
          />
        </>
      }
    >
      <ListGroup>
        <ListRow
          icon={target.kind === 'job' ? 'briefcase' : 'chatbubble'}
          tone="neutral"
          title={target.text}
          subtitle={target.author.name}
        />
      </ListGroup>
      <Field ref={reasonRef} label={t('safety.report.reason')} error={reasonError?.message}>
        <View role="radiogroup" aria-label={t('safety.report.reason')}>
          {REASONS_BY_TARGET_KIND[target.kind].map((reason) => (
            <OptionRow
              key={reason}
              role="radio"
              label={t(`safety.report.reasons.${reason}`)}
              isSelected={reason === selectedReason}
              onPress={() => selectReason(reason)}
            />
          ))}
        </View>
      </Field>
      <FormTextField
        control={control}
        name="note"
        label={t('safety.report.note')}
        placeholder={t('safety.report.notePlaceholder')}
        characterLimit={MAX_REPORT_NOTE_LENGTH}
        multiline
      />
      <ConfirmationSheet {...discardConfirmation.sheetProps} />
    </FormScreen>
  );
}

function FailureBanner({ error }: { error: Error }): React.JSX.Element {
  const { t } = useTranslation();
  const isRateLimited = getErrorCode(error) === 'rate_limited';
  const message = isRateLimited ? t('safety.report.dailyLimit') : getErrorMessage(error, t);
  return <ErrorBanner message={message} />;
}
