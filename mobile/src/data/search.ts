import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { readData } from '../api/client';
import type { SearchFilter, SearchResultPage } from '../api/schema';
import { useApiClient } from '../context/SessionContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { prependRecentQuery } from '../lib/searchFilter';
import { getPositionParams } from '../stores/locationStore';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';
import { queryKeys } from './queryKeys';

/** The previous filter's results stay as placeholder data while the next ones load. */
export function useJobSearch(filter: SearchFilter): PaginatedQuery<SearchResultPage> {
  const api = useApiClient();
  const isOnline = useIsOnline();
  return usePaginatedQuery({
    queryKey: [...queryKeys.search, filter],
    fetchPage: (cursor) =>
      readData(
        api.GET('/jobs', { params: { query: { ...getPositionParams(), ...filter, cursor } } }),
      ),
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

interface RecentSearches {
  queries: string[];
  addQuery: (query: string) => void;
  clearQueries: () => void;
}

/** Kept in the query cache, which is stored for each user and erased when their session ends. */
export function useRecentSearches(): RecentSearches {
  const queryClient = useQueryClient();
  const { data: queries = [] } = useQuery<string[]>({
    queryKey: queryKeys.recentSearches,
    queryFn: skipToken,
  });
  const addQuery = useCallback(
    (query: string) =>
      queryClient.setQueryData<string[]>(queryKeys.recentSearches, (recentQueries = []) =>
        prependRecentQuery(recentQueries, query),
      ),
    [queryClient],
  );
  return {
    queries,
    addQuery,
    clearQueries: () => queryClient.setQueryData(queryKeys.recentSearches, []),
  };
}
