import type { ImageRequireSource } from 'react-native';

import type { TradeId } from '../api/schema';
import { selectByHash } from './text';

const COVERS_BY_TRADE_ID: Record<TradeId, [ImageRequireSource, ...ImageRequireSource[]]> = {
  1: [
    require('../../assets/trades/restaurant-1.webp'),
    require('../../assets/trades/restaurant-2.webp'),
    require('../../assets/trades/restaurant-3.webp'),
  ],
  2: [
    require('../../assets/trades/cafe-1.webp'),
    require('../../assets/trades/cafe-2.webp'),
    require('../../assets/trades/cafe-3.webp'),
  ],
  3: [
    require('../../assets/trades/retail-1.webp'),
    require('../../assets/trades/retail-2.webp'),
    require('../../assets/trades/retail-3.webp'),
  ],
  4: [
    require('../../assets/trades/delivery-1.webp'),
    require('../../assets/trades/delivery-2.webp'),
    require('../../assets/trades/delivery-3.webp'),
  ],
  5: [
    require('../../assets/trades/hotel-1.webp'),
    require('../../assets/trades/hotel-2.webp'),
    require('../../assets/trades/hotel-3.webp'),
  ],
  6: [
    require('../../assets/trades/beauty-1.webp'),
    require('../../assets/trades/beauty-2.webp'),
    require('../../assets/trades/beauty-3.webp'),
  ],
  7: [
    require('../../assets/trades/construction-1.webp'),
    require('../../assets/trades/construction-2.webp'),
    require('../../assets/trades/construction-3.webp'),
  ],
  8: [
    require('../../assets/trades/warehouse-1.webp'),
    require('../../assets/trades/warehouse-2.webp'),
    require('../../assets/trades/warehouse-3.webp'),
  ],
  9: [
    require('../../assets/trades/call-centre-1.webp'),
    require('../../assets/trades/call-centre-2.webp'),
    require('../../assets/trades/call-centre-3.webp'),
  ],
  10: [
    require('../../assets/trades/office-1.webp'),
    require('../../assets/trades/office-2.webp'),
    require('../../assets/trades/office-3.webp'),
  ],
};

/**
 * Returns one of the trade's three covers. The same `key`, a job or company id, always gets the
 * same cover. A trade that only a newer server knows has none.
 */
export function getTradeCover(tradeId: TradeId, key: string): ImageRequireSource | undefined {
  const covers = COVERS_BY_TRADE_ID[tradeId];
  return covers && selectByHash(covers, key);
}
