import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { TradeId } from '../../api/schema';
import { getTradeCover } from '../../lib/tradeCovers';

interface TradeCoverProps {
  tradeId: TradeId;
  /** The id of the job or company, which selects one of the trade's covers. */
  ownerId: string;
}

/** Bundled artwork that fills its parent in place of a photo. */
export function TradeCover({ tradeId, ownerId }: TradeCoverProps): React.JSX.Element {
  return (
    <Image
      source={getTradeCover(tradeId, ownerId)}
      recyclingKey={ownerId}
      style={StyleSheet.absoluteFill}
    />
  );
}
