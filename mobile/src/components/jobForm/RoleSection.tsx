import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TradeId } from '../../api/schema';
import type { JobFormValues } from '../../lib/jobFormValues';
import { listJobTypeOptions } from '../../lib/jobOptions';
import { suggestTradeId } from '../../lib/tradeSuggestion';
import { SPACING } from '../../theme';
import { ChipField, CityField, SingleSelectChips, TextField, TradeField } from '../ui';

/** The title, trade, city and type. */
export function RoleSection({ companyTradeId }: { companyTradeId: TradeId }): React.JSX.Element {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<JobFormValues>();
  const [tradeId, isTradeChosen] = useWatch({ control, name: ['tradeId', 'isTradeChosen'] });
  const isTradeSuggested = !isTradeChosen && tradeId !== companyTradeId;

  function suggestTrade(title: string): void {
    if (!isTradeChosen) {
      setValue('tradeId', suggestTradeId(title) ?? companyTradeId);
    }
  }

  function chooseTrade(chosenTradeId: TradeId): void {
    setValue('isTradeChosen', true);
    setValue('tradeId', chosenTradeId, { shouldDirty: true });
  }

  return (
    <>
      <Controller
        control={control}
        name="title"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label={t('jobForm.title')}
            placeholder={t('jobForm.titlePlaceholder')}
            value={value}
            error={fieldState.error?.message}
            autoComplete="off"
            returnKeyType="done"
            onChangeText={(title) => {
              suggestTrade(title);
              onChange(title);
            }}
          />
        )}
      />
      <View style={styles.row}>
        <TradeField
          label={t('jobForm.trade')}
          hint={isTradeSuggested ? t('jobForm.tradeSuggested') : undefined}
          value={tradeId}
          onChange={chooseTrade}
          style={styles.trade}
        />
        <Controller
          control={control}
          name="cityId"
          rules={{ deps: 'mapPoint' }}
          render={({ field }) => (
            <CityField {...field} label={t('jobForm.city')} style={styles.city} />
          )}
        />
      </View>
      <Controller
        control={control}
        name="type"
        render={({ field: { value, onChange } }) => (
          <ChipField role="radiogroup" label={t('jobForm.type')}>
            <SingleSelectChips options={listJobTypeOptions(t)} value={value} onChange={onChange} />
          </ChipField>
        )}
      />
    </>
  );
}

// The two fields stack on a narrow screen, and for a long city name.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.lg },
  trade: { flexGrow: 1, flexBasis: 226 },
  city: { flexGrow: 1, minWidth: 118 },
});
