import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { convertFromOldLek } from '../../lib/oldLek';
import { formatPayInput, formatPayRange, parseOptionalPay, reformatPayInput } from '../../lib/pay';
import { SPACING } from '../../theme';
import { Banner, TextField, type FormTextFieldProps } from '../ui';

/** A seeker's lowest monthly pay. It offers to convert an amount that may be in old lek. */
export function MinimumPayField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): React.JSX.Element {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const amount = parseOptionalPay(value);
  const convertedRange = convertFromOldLek({ pay_min: amount, pay_max: amount });

  return (
    <View style={styles.field}>
      <TextField
        {...textFieldProps}
        ref={ref}
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
        onBlur={() => {
          onChange(reformatPayInput(value, t));
          onBlur();
        }}
        suffix={t('format.currency')}
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="done"
      />
      {convertedRange && (
        <Banner
          tone="warning"
          icon="swap-horizontal"
          message={t('validation.pay.possiblyOldLek')}
          action={{
            label: t('validation.pay.useAmount', { amount: formatPayRange(convertedRange, t) }),
            onPress: () => onChange(formatPayInput(convertedRange.pay_min, t)),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
