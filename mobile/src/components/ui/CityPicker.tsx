import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CityId } from '../../api/schema';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { getCityName, searchCities } from '../../lib/cities';
import { Button, type Action } from './Button';
import type { FieldProps } from './Field';
import { OptionRow } from './OptionRow';
import { toggleValue } from './options';
import { SearchField } from './SearchField';
import { SelectField } from './SelectField';
import { SheetLayout } from './Sheet';
import { SheetModal, type SheetVisibilityProps } from './SheetModal';
import { Text } from './Text';

interface CitySelectionProps {
  value: CityId | null | undefined;
  onChange: (cityId: CityId) => void;
}

/** A SelectField that opens the CityPickerSheet. */
export function CityField({
  value,
  onChange,
  ...fieldProps
}: FieldProps & CitySelectionProps): React.JSX.Element {
  const locale = useLocale();
  const picker = useSheet();
  return (
    <>
      <SelectField
        {...fieldProps}
        value={value ? getCityName(value, locale) : undefined}
        onPress={picker.open}
      />
      <CityPickerSheet {...picker.sheetProps} value={value} onChange={onChange} />
    </>
  );
}

/** Selecting a city closes the sheet. */
function CityPickerSheet({
  value,
  onChange,
  ...visibilityProps
}: SheetVisibilityProps & CitySelectionProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <SheetModal {...visibilityProps} label={t('common.cityPicker.title')} isTall>
      <CityList
        role="radio"
        selectedIds={value ? [value] : []}
        onCityPress={(cityId) => {
          visibilityProps.onClose();
          onChange(cityId);
        }}
      />
    </SheetModal>
  );
}

interface MultiCityPickerSheetProps extends SheetVisibilityProps {
  values: readonly CityId[];
  onChange: (cityIds: CityId[]) => void;
}

export function MultiCityPickerSheet({
  values,
  onChange,
  ...visibilityProps
}: MultiCityPickerSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <SheetModal {...visibilityProps} label={t('common.cityPicker.title')} isTall>
      <CityList
        role="checkbox"
        selectedIds={values}
        onCityPress={(cityId) => onChange(toggleValue(values, cityId))}
        action={
          values.length > 0 ? { label: t('common.clear'), onPress: () => onChange([]) } : undefined
        }
        footer={<Button label={t('common.done')} onPress={visibilityProps.onClose} />}
      />
    </SheetModal>
  );
}

interface CityListProps {
  role: 'radio' | 'checkbox';
  selectedIds: readonly CityId[];
  onCityPress: (cityId: CityId) => void;
  action?: Action;
  footer?: ReactNode;
}

/** Holds the query inside the sheet's portal, so that it resets when the sheet closes. */
function CityList({
  role,
  selectedIds,
  onCityPress,
  action,
  footer,
}: CityListProps): React.JSX.Element {
  const { t } = useTranslation();
  const locale = useLocale();
  const [query, setQuery] = useState('');
  const cities = searchCities(query);

  return (
    <SheetLayout
      title={t('common.cityPicker.title')}
      action={action}
      header={
        <SearchField label={t('common.cityPicker.search')} value={query} onChangeText={setQuery} />
      }
      footer={footer}
    >
      <View role={role === 'radio' ? 'radiogroup' : 'group'}>
        {cities.map((city) => (
          <OptionRow
            key={city.id}
            role={role}
            label={city[`name_${locale}`]}
            isSelected={selectedIds.includes(city.id)}
            onPress={() => onCityPress(city.id)}
          />
        ))}
      </View>
      {cities.length === 0 && (
        <Text color="textMuted" isCentered>
          {t('common.cityPicker.noResults')}
        </Text>
      )}
    </SheetLayout>
  );
}
