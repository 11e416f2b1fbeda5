import { Controller, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { CITIES, getCityName } from '../../lib/cities';
import type { FilterFormValues } from '../../lib/filterForm';
import { listBenefitOptions, listJobTypeOptions } from '../../lib/jobOptions';
import { MinimumPayField } from '../job/MinimumPayField';
import {
  Chip,
  ChipField,
  ChipGroup,
  Field,
  MultiCityPickerSheet,
  MultiSelectChips,
  MultiTradeField,
} from '../ui';
import { RadiusField } from './RadiusField';

const SUGGESTED_CITY_IDS = CITIES.slice(0, 3).map((city) => city.id);

interface FilterFieldsProps {
  control: Control<FilterFormValues>;
}

export function FilterFields({ control }: FilterFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  // Without their icons, the benefits fit on one row.
  const benefitOptions = listBenefitOptions(t).map(({ value, label }) => ({ value, label }));

  return (
    <>
      <Controller
        control={control}
        name="trade_ids"
        render={({ field: { value, onChange } }) => (
          <MultiTradeField label={t('search.filters.trades')} values={value} onChange={onChange} />
        )}
      />
      <CitiesField control={control} />
      <MinimumPayField
        control={control}
        name="minPay"
        label={t('search.filters.minPay')}
        placeholder={t('search.filters.minPayPlaceholder')}
      />
      <Controller
        control={control}
        name="types"
        render={({ field: { value, onChange } }) => (
          <ChipField label={t('search.filters.types')}>
            <MultiSelectChips options={listJobTypeOptions(t)} values={value} onChange={onChange} />
          </ChipField>
        )}
      />
      <Controller
        control={control}
        name="benefits"
        render={({ field: { value, onChange } }) => (
          <ChipField label={t('search.filters.benefits')}>
            <MultiSelectChips options={benefitOptions} values={value} onChange={onChange} />
          </ChipField>
        )}
      />
      <Controller
        control={control}
        name="radiusKm"
        render={({ field: { value, onChange } }) => (
          <RadiusField value={value} onChange={onChange} />
        )}
      />
    </>
  );
}

function CitiesField({ control }: FilterFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const locale = useLocale();
  const picker = useSheet();
  const { value: cityIds, onChange } = useController({ control, name: 'city_ids' }).field;
  const options = [...new Set([...SUGGESTED_CITY_IDS, ...cityIds])].map((cityId) => ({
    value: cityId,
    label: getCityName(cityId, locale),
  }));

  return (
    <Field label={t('search.filters.cities')}>
      <ChipGroup label={t('search.filters.cities')}>
        <MultiSelectChips options={options} values={cityIds} onChange={onChange} />
        <Chip icon="add" label={t('common.add')} onPress={picker.open} />
      </ChipGroup>
      <MultiCityPickerSheet {...picker.sheetProps} values={cityIds} onChange={onChange} />
    </Field>
  );
}
