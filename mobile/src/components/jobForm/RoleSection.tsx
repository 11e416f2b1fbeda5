import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TradeId } from '../../api/schema';
import { useLocale } from '../../hooks/useLocale';
import { getCityName } from '../../lib/cities';
import type { JobFormValues } from '../../lib/jobFormValues';
import { listJobTypeOptions } from '../../lib/jobOptions';
import { suggestTradeId } from '../../lib/tradeSuggestion';
import { SPACING } from '../../theme';
import { ChipField, CityField, SingleSelectChips, TextField, TradeField } from '../ui';

// The two fields stack where these widths do not fit.
const MIN_TRADE_WIDTH = 226;
const SELECT_FIELD_PADDING = 52;
const CHARACTER_WIDTH = 9;

/** The title, trade, city and type. */
export function RoleSection({ companyTradeId }: { companyTradeId: TradeId }): React.JSX.Element {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<JobFormValues>();
  const { fontScale } = useWindowDimensions();
  const [tradeId, isTradeChosen, cityId] = useWatch({
    control,
    name: ['tradeId', 'isTradeChosen', 'cityId'],
  });
  const cityName = getCityName(cityId, useLocale());
  const minCityWidth = SELECT_FIELD_PADDING + cityName.length * CHARACTER_WIDTH;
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
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TRADE_WIDTH * fontScale }}
        />
        <Controller
          control={control}
          name="cityId"
          rules={{ deps: 'mapPoint' }}
          render={({ field }) => (
            <CityField
              {...field}
              label={t('jobForm.city')}
              style={{ flexGrow: 1, flexBasis: minCityWidth * fontScale }}
            />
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.lg },
});
