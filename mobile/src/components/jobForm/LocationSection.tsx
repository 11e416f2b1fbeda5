import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { JobFormValues } from '../../lib/jobFormValues';
import { MapPointField } from '../location/MapPointField';
import { FormTextField } from '../ui';

/** Where in its city the job is. */
export function LocationSection(): React.JSX.Element {
  const { t } = useTranslation();
  const { control } = useFormContext<JobFormValues>();
  const cityId = useWatch({ control, name: 'cityId' });

  return (
    <>
      <FormTextField
        control={control}
        name="area"
        label={t('jobForm.area')}
        placeholder={t('jobForm.areaPlaceholder')}
        autoCapitalize="words"
        autoComplete="street-address"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="mapPoint"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <MapPointField
            ref={ref}
            cityId={cityId}
            value={value}
            error={fieldState.error?.message}
            onChange={onChange}
          />
        )}
      />
    </>
  );
}
