import { Controller, useController, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { JobFormValues } from '../../lib/jobFormValues';
import { reformatPayInput } from '../../lib/pay';
import { SPACING } from '../../theme';
import { Field, SwitchRow, Text, TextField } from '../ui';

/** The pay rules span several fields, so a change to one revalidates both amounts. */
const PAY_RULES = { deps: ['payMin', 'payMax'] satisfies (keyof JobFormValues)[] };

/** The pay range and whether it is negotiable. */
export function PaySection(): React.JSX.Element {
  const { t } = useTranslation();
  const { control } = useFormContext<JobFormValues>();
  const { errors } = useFormState({ control });

  return (
    <View style={styles.pay}>
      <Field label={t('jobForm.pay')} error={errors.payMin?.message ?? errors.payMax?.message}>
        <View style={styles.range}>
          <PayAmountField name="payMin" />
          <Text aria-hidden>–</Text>
          <PayAmountField name="payMax" />
        </View>
      </Field>
      <Controller
        control={control}
        name="isNegotiable"
        rules={PAY_RULES}
        render={({ field: { value, onChange } }) => (
          <SwitchRow label={t('jobForm.negotiable')} value={value} onChange={onChange} />
        )}
      />
    </View>
  );
}

function PayAmountField({ name }: { name: 'payMin' | 'payMax' }): React.JSX.Element {
  const { t } = useTranslation();
  const { control } = useFormContext<JobFormValues>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: PAY_RULES });
  const isNarrow = useIsNarrowWindow();

  return (
    <TextField
      ref={ref}
      label={t(`jobForm.${name}`)}
      isLabelHidden
      placeholder={t(`jobForm.${name}Placeholder`)}
      // The label names the currency too, and the digits need the room.
      suffix={isNarrow ? undefined : t('format.currency')}
      value={value}
      isInvalid={fieldState.invalid}
      inputMode="numeric"
      autoComplete="off"
      returnKeyType="done"
      onChangeText={onChange}
      onBlur={() => onChange(reformatPayInput(value, t))}
      style={styles.amount}
    />
  );
}

const styles = StyleSheet.create({
  pay: { gap: SPACING.xs, marginBottom: -SPACING.sm },
  range: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  amount: { flex: 1 },
});
