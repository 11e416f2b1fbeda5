import referenceData from '../api/referenceData.json';
import type { Locale, TradeId } from '../api/schema';
import type { Option } from '../components/ui';
import type { IconName } from '../theme';

export const TRADE_IDS: readonly TradeId[] = referenceData.trades.map((trade) => trade.id);

const ICON_BY_TRADE_ID: Record<TradeId, IconName> = {
  1: 'restaurant',
  2: 'cafe',
  3: 'bag-handle',
  4: 'bicycle',
  5: 'bed',
  6: 'cut',
  7: 'hammer',
  8: 'cube',
  9: 'headset',
  10: 'calculator',
};

/** Returns an empty string for an id that only a newer server knows. */
export function getTradeName(tradeId: TradeId, locale: Locale): string {
  return referenceData.trades.find((trade) => trade.id === tradeId)?.[`name_${locale}`] ?? '';
}

export function getTradeIcon(tradeId: TradeId): IconName {
  return ICON_BY_TRADE_ID[tradeId] ?? 'briefcase';
}

/** Returns every trade as a chip or sheet option, with those in `leadingTradeIds` first. */
export function listTradeOptions(
  locale: Locale,
  leadingTradeIds: readonly TradeId[] = [],
): Option<TradeId>[] {
  const knownLeadingIds = leadingTradeIds.filter((tradeId) => TRADE_IDS.includes(tradeId));
  return [...new Set([...knownLeadingIds, ...TRADE_IDS])].map((tradeId) => ({
    value: tradeId,
    label: getTradeName(tradeId, locale),
    icon: getTradeIcon(tradeId),
  }));
}
