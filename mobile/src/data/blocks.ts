import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { readData } from '../api/client';
import type { Block } from '../api/schema';
import { useApiClient } from '../context/SessionContext';
import { removeCachedItems } from './listCache';
import { usePaginatedQuery, type Page, type PaginatedQuery } from './pagination';
import { restartQueries } from './queryClient';
import { queryKeys } from './queryKeys';

const AFFECTED_QUERY_KEYS = [
  queryKeys.blocks,
  queryKeys.conversation,
  queryKeys.feed,
  queryKeys.inbox,
  queryKeys.search,
  queryKeys.unreadCounts,
];

/** `id` is the blocked user's. */
export type BlockItem = Block & { id: string };

export function useBlocks(): PaginatedQuery<Page<BlockItem>> {
  const api = useApiClient();
  return usePaginatedQuery({
    queryKey: queryKeys.blocks,
    fetchPage: async (cursor) => {
      const page = await readData(api.GET('/me/blocks', { params: { query: { cursor } } }));
      return { ...page, items: page.items.map((block) => ({ ...block, id: block.user_id })) };
    },
  });
}

export function useBlockUser(userId: string): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      await api.PUT('/me/blocks/{user_id}', { params: { path: { user_id: userId } } });
      void restartQueries(queryClient, AFFECTED_QUERY_KEYS);
    },
  });
}

export function useUnblockUser(userId: string): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      await api.DELETE('/me/blocks/{user_id}', { params: { path: { user_id: userId } } });
      removeCachedItems(queryClient, queryKeys.blocks, [userId]);
      void restartQueries(queryClient, AFFECTED_QUERY_KEYS);
    },
  });
}
