import { readData } from '../api/client';
import type { JobCardPage, TradeId } from '../api/schema';
import { useApiClient } from '../context/SessionContext';
import { MINUTE_MS } from '../lib/timeZone';
import { getPositionParams } from '../stores/locationStore';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';
import { queryKeys } from './queryKeys';

/** A refetch reorders the feed, so a brief switch to another app must not cause one. */
const FOREGROUND_REFETCH_AGE_MS = 15 * MINUTE_MS;

/** The ranked open jobs of one trade, or of all trades when `tradeId` is undefined. */
export function useFeed(tradeId: TradeId | undefined): PaginatedQuery<JobCardPage> {
  const api = useApiClient();
  return usePaginatedQuery({
    queryKey: [...queryKeys.feed, { tradeId }],
    fetchPage: (cursor) =>
      readData(
        api.GET('/feed', {
          params: { query: { ...getPositionParams(), trade_id: tradeId, cursor } },
        }),
      ),
    refetchOnWindowFocus: (query) => query.isStaleByTime(FOREGROUND_REFETCH_AGE_MS),
  });
}
