import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_JOB_TEXT_LENGTH, MAX_OPENINGS, MIN_DESCRIPTION_LENGTH } from '../../lib/jobFormSchema';
import type { JobFormValues } from '../../lib/jobFormValues';
import { listBenefitOptions } from '../../lib/jobOptions';
import { ChipField, FormTextField, MultiSelectChips } from '../ui';
import { OpeningsStepper } from './OpeningsStepper';

/** The description, the requirements, the benefits and the number of openings. */
export function DescriptionSection(): React.JSX.Element {
  const { t } = useTranslation();
  const { control } = useFormContext<JobFormValues>();

  return (
    <>
      <FormTextField
        control={control}
        name="description"
        label={t('jobForm.description')}
        placeholder={t('jobForm.descriptionPlaceholder')}
        hint={t('jobForm.descriptionHint', { minLength: MIN_DESCRIPTION_LENGTH })}
        characterLimit={MAX_JOB_TEXT_LENGTH}
        multiline
      />
      <FormTextField
        control={control}
        name="requirements"
        label={t('jobForm.requirements')}
        placeholder={t('jobForm.requirementsPlaceholder')}
        multiline
      />
      <Controller
        control={control}
        name="benefits"
        render={({ field: { value, onChange } }) => (
          <ChipField label={t('jobForm.benefits')}>
            <MultiSelectChips options={listBenefitOptions(t)} values={value} onChange={onChange} />
          </ChipField>
        )}
      />
      <Controller
        control={control}
        name="openings"
        render={({ field: { value, onChange } }) => (
          <OpeningsStepper
            label={t('jobForm.openings')}
            value={value}
            maximum={MAX_OPENINGS}
            onChange={onChange}
          />
        )}
      />
    </>
  );
}
