import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { JobFormValues } from '../../lib/jobFormValues';
import { FormTextField } from '../ui';

/** Where in its city the job is. */
export function LocationSection(): React.JSX.Element {
  const { t } = useTranslation();
  const { control } = useFormContext<JobFormValues>();

  return (
    <FormTextField
      control={control}
      name="area"
      label={t('jobForm.area')}
      placeholder={t('jobForm.areaPlaceholder')}
      autoCapitalize="words"
      autoComplete="street-address"
      returnKeyType="done"
    />
  );
}
