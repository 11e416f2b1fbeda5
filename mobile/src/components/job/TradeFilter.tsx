import { useTranslation } from 'react-i18next';

import type { TradeId } from '../../api/schema';
import { useLocale } from '../../hooks/useLocale';
import { listTradeOptions } from '../../lib/trades';
import { FilterChipRow } from '../ui';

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
    <FilterChipRow<TradeId | 'all'>
      label={t('common.tradePicker.title')}
      options={[{ value: 'all', label: t('feed.allTrades') }, ...options]}
      value={value ?? 'all'}
      onChange={(selection) => onChange(selection === 'all' ? undefined : selection)}
    />
  );
}
