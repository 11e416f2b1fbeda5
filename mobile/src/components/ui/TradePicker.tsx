import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TradeId } from '../../api/schema';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { getTradeName, listTradeOptions } from '../../lib/trades';
import { Button } from './Button';
import type { FieldProps } from './Field';
import { OptionRow } from './OptionRow';
import { toggleValue } from './options';
import { OptionSheet } from './OptionSheet';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';
import type { SheetVisibilityProps } from './SheetModal';

interface TradeFieldProps extends FieldProps {
  value: TradeId | null | undefined;
  onChange: (tradeId: TradeId) => void;
}

/** A SelectField that opens a sheet of the trades. */
export function TradeField({ value, onChange, ...fieldProps }: TradeFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const locale = useLocale();
  const picker = useSheet();
  return (
    <>
      <SelectField
        {...fieldProps}
        value={value ? getTradeName(value, locale) : undefined}
        onPress={picker.open}
      />
      <OptionSheet
        {...picker.sheetProps}
        title={t('common.tradePicker.title')}
        options={listTradeOptions(locale)}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

interface MultiTradeSelectionProps {
  values: readonly TradeId[];
  onChange: (tradeIds: TradeId[]) => void;
}

/** A SelectField for any number of trades. None selected means all. */
export function MultiTradeField({
  values,
  onChange,
  ...fieldProps
}: FieldProps & MultiTradeSelectionProps): React.JSX.Element {
  const { t } = useTranslation();
  const locale = useLocale();
  const picker = useSheet();

  return (
    <>
      <SelectField
        {...fieldProps}
        value={values.map((tradeId) => getTradeName(tradeId, locale)).join(', ')}
        placeholder={t('common.all')}
        onPress={picker.open}
      />
      <MultiTradePickerSheet {...picker.sheetProps} values={values} onChange={onChange} />
    </>
  );
}

function MultiTradePickerSheet({
  values,
  onChange,
  ...visibilityProps
}: SheetVisibilityProps & MultiTradeSelectionProps): React.JSX.Element {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Sheet
      {...visibilityProps}
      title={t('common.tradePicker.title')}
      action={
        values.length > 0 ? { label: t('common.clear'), onPress: () => onChange([]) } : undefined
      }
      footer={<Button label={t('common.done')} onPress={visibilityProps.onClose} />}
    >
      <View role="group">
        {listTradeOptions(locale).map((option) => (
          <OptionRow
            key={option.value}
            role="checkbox"
            label={option.label}
            icon={option.icon}
            isSelected={values.includes(option.value)}
            onPress={() => onChange(toggleValue(values, option.value))}
          />
        ))}
      </View>
    </Sheet>
  );
}
