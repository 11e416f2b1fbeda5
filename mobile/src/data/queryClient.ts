import { onlineManager, QueryClient, type QueryKey } from '@tanstack/react-query';
import { persistQueryClient, type Persister } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { ApiError } from '../api/ApiError';
import { DAY_MS } from '../lib/timeZone';

const STALE_TIME_MS = 30_000;
const MAX_STORED_AGE_MS = 30 * DAY_MS;

export function createQueryClient(): QueryClient {
  // With `networkMode: 'always'` a request made offline fails at once instead of pausing, so a
  // screen shows its error state rather than a spinner that never ends.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        // A garbage-collected query would also leave the stored cache, which has its own cap.
        gcTime: Infinity,
        retry: shouldRetryQuery,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Retries once, unless the user has already waited for a timeout or the server asked to wait. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  if (failureCount > 0 || !onlineManager.isOnline() || !(error instanceof ApiError)) {
    return false;
  }
  return error.isTransient && error.code !== 'timeout' && error.retryAfterSeconds === undefined;
}

/**
 * Refetches the queries whose data has changed on the server. `invalidateQueries` alone can keep a
 * request that is in flight, although the server may have answered it before the change.
 */
export async function restartQueries(
  queryClient: QueryClient,
  queryKeys: QueryKey[],
): Promise<void> {
  await Promise.all(
    queryKeys.map(async (queryKey) => {
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}

/** Restores the stored cache, then stores each change until the returned function is called. */
export async function startCachePersistence(
  queryClient: QueryClient,
  persister: Persister,
): Promise<() => void> {
  const [stopPersistence, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: MAX_STORED_AGE_MS,
    // Another version of the app may expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // The default omits a query whose last refetch failed, although it still has data.
      shouldDehydrateQuery: (query) => query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
  try {
    await restoration;
  } catch (error) {
    console.warn('Discarded an unreadable query cache', error);
  }
  return stopPersistence;
}
