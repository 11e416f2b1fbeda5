import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SearchFilter } from '../../api/schema';
import {
  convertFilterToValues,
  convertValuesToFilter,
  createFilterFormSchema,
} from '../../lib/filterForm';
import { EMPTY_FILTER } from '../../lib/searchFilter';
import { useLocationStore } from '../../stores/locationStore';
import { FormTextField, Sheet, type SheetVisibilityProps } from '../ui';
import { FilterFields } from './FilterFields';

interface FilterSheetProps extends SheetVisibilityProps {
  title: string;
  /** What the form holds each time the sheet opens. */
  initialFilter: SearchFilter;
  hasQueryField?: boolean;
  renderSubmitButton: (submitForm: () => void, draftFilter: SearchFilter) => ReactNode;
  onSubmit: (filter: SearchFilter) => void;
}

export function FilterSheet({
  initialFilter,
  hasQueryField = false,
  renderSubmitButton,
  onSubmit,
  ...sheetProps
}: FilterSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const position = useLocationStore((state) => state.position);
  const initialValues = convertFilterToValues(initialFilter, t);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(createFilterFormSchema(t)),
    defaultValues: initialValues,
    mode: 'onTouched',
  });
  const draftValues = { ...initialValues, ...useWatch({ control }) };
  const submitForm = handleSubmit((values) => onSubmit(convertValuesToFilter(values, position)));

  const restoreInitialValues = useEffectEvent(() => reset(initialValues));
  useEffect(() => {
    if (sheetProps.isOpen) {
      restoreInitialValues();
    }
  }, [sheetProps.isOpen]);

  function clearFields(): void {
    const query = hasQueryField ? '' : initialFilter.query;
    reset(convertFilterToValues({ ...EMPTY_FILTER, query }, t));
  }

  return (
    <Sheet
      {...sheetProps}
      action={{ label: t('common.clear'), onPress: clearFields }}
      footer={renderSubmitButton(
        () => void submitForm(),
        convertValuesToFilter(draftValues, position),
      )}
    >
      {hasQueryField && (
        <FormTextField
          control={control}
          name="query"
          label={t('search.filters.query')}
          placeholder={t('search.filters.queryPlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
      <FilterFields control={control} />
    </Sheet>
  );
}
