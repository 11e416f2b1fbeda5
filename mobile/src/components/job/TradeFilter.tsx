import { useTranslation } from 'react-i18next';

import type { TradeId } from '../../api/schema';
import { useLocale } from '../../hooks/useLocale';
import { listTradeOptions } from '../../lib/trades';
import { Chip, ChipRow, SingleSelectChips } from '../ui';

interface TradeFilterProps {
  /** Undefined selects all trades. */
  value: TradeId | undefined;
  /** Listed before the other trades. */
  desiredTradeIds: readonly TradeId[] | undefined;
  onChange: (tradeId: TradeId | undefined) => void;
}

export function TradeFilter({
  value,
  desiredTradeIds,
  onChange,
}: TradeFilterProps): React.JSX.Element {
  const { t } = useTranslation();
  const options = listTradeOptions(useLocale(), desiredTradeIds);

  return (
    <ChipRow role="radiogroup" label={t('common.tradePicker.title')}>
      <Chip
        role="radio"
        label={t('feed.allTrades')}
        isSelected={value === undefined}
        onPress={() => onChange(undefined)}
      />
      <SingleSelectChips options={options} value={value} onChange={onChange} />
    </ChipRow>
  );
}
