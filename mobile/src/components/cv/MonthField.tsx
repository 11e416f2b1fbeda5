import { useTranslation } from 'react-i18next';

import { useSheet } from '../../hooks/useSheet';
import { formatMonth } from '../../lib/dateFormat';
import { capitalizeText } from '../../lib/text';
import { SelectField, Sheet, type FieldProps } from '../ui';
import { MonthPicker } from './MonthPicker';

interface MonthFieldProps extends FieldProps {
  /** The ISO date of a month's first day, or an empty string. */
  value: string;
  onChange: (month: string) => void;
}

export function MonthField({ value, onChange, ...fieldProps }: MonthFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const picker = useSheet();

  function selectMonth(month: string): void {
    picker.close();
    onChange(month);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        value={value && capitalizeText(formatMonth(value, t))}
        onPress={picker.open}
      />
      <Sheet {...picker.sheetProps} title={fieldProps.label}>
        <MonthPicker value={value} onChange={selectMonth} />
      </Sheet>
    </>
  );
}
