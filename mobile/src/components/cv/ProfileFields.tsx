import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../hooks/useLocale';
import { listJobTypeOptions } from '../../lib/jobOptions';
import type { ProfileDetails, ProfileFormValues } from '../../lib/profileForm';
import { listTradeOptions } from '../../lib/trades';
import { Chip, ChipField, CityField, FormTextField, MultiSelectChips } from '../ui';

const COLLAPSED_TRADE_COUNT = 5;

interface ProfileFieldProps {
  control: Control<ProfileFormValues, unknown, ProfileDetails>;
}

export function FullNameField({ control }: ProfileFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="full_name"
      label={t('profile.details.fullName')}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}

export function BirthYearField({ control }: ProfileFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="birth_year"
      label={t('profile.details.birthYear')}
      autoComplete="birthdate-year"
      inputMode="numeric"
      enterKeyHint="done"
    />
  );
}

export function HomeCityField({ control }: ProfileFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'city_id' });
  return (
    <CityField
      ref={ref}
      label={t('profile.details.city')}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
}

export function DesiredTradesField({ control }: ProfileFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'desired_trades' });
  const [isCollapsed, setIsCollapsed] = useState(true);
  const options = listTradeOptions(useLocale());
  const hiddenCount = options.length - COLLAPSED_TRADE_COUNT;

  return (
    <ChipField label={t('profile.preferences.trades')}>
      <MultiSelectChips
        options={isCollapsed ? options.slice(0, COLLAPSED_TRADE_COUNT) : options}
        values={field.value}
        onChange={field.onChange}
      />
      {isCollapsed && (
        <Chip
          label={t('profile.preferences.moreTrades', { hiddenCount })}
          onPress={() => setIsCollapsed(false)}
        />
      )}
    </ChipField>
  );
}

export function DesiredTypesField({ control }: ProfileFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'desired_types' });

  return (
    <ChipField label={t('profile.preferences.types')}>
      <MultiSelectChips
        options={listJobTypeOptions(t)}
        values={field.value}
        onChange={field.onChange}
      />
    </ChipField>
  );
}
