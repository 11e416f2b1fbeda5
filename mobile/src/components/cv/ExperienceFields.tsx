import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Experience } from '../../api/schema';
import type { ExperienceFormValues } from '../../lib/experienceForm';
import { FormTextField, SwitchRow } from '../ui';
import { MonthField } from './MonthField';

interface ExperienceFieldsProps {
  control: Control<ExperienceFormValues, unknown, Experience>;
}

export function ExperienceFields({ control }: ExperienceFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { field: isCurrent } = useController({ control, name: 'isCurrent' });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('profile.experience.jobTitle')}
        placeholder={t('profile.experience.jobTitlePlaceholder')}
        autoComplete="organization-title"
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="employer"
        label={t('profile.experience.employer')}
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="done"
      />
      <SwitchRow
        label={t('profile.experience.isCurrent')}
        value={isCurrent.value}
        onChange={isCurrent.onChange}
      />
      <FormMonthField control={control} name="start_month" label={t('profile.experience.start')} />
      {!isCurrent.value && (
        <FormMonthField control={control} name="end_month" label={t('profile.experience.end')} />
      )}
    </>
  );
}

interface FormMonthFieldProps extends ExperienceFieldsProps {
  name: 'start_month' | 'end_month';
  label: string;
}

function FormMonthField({ control, name, label }: FormMonthFieldProps): React.JSX.Element {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <MonthField
      ref={ref}
      label={label}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
}
