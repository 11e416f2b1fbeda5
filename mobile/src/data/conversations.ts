import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '../api/client';
import type { Conversation, ConversationPage, Role } from '../api/schema';
import { useUserServices } from '../context/SessionContext';
import type { ChatAddress } from '../lib/chat';
import type { MessageCache } from '../realtime/MessageCache';
import { findInboxConversation, getConversationKey } from './conversationCache';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';
import { queryKeys } from './queryKeys';

/** Lists a role's conversations, and stores their last messages for offline reading. */
export function useInbox(role: Role): PaginatedQuery<ConversationPage> {
  const { api, messageCache } = useUserServices();
  return usePaginatedQuery({
    queryKey: [...queryKeys.inbox, role],
    fetchPage: async (cursor) => {
      const page = await readData(
        api.GET('/conversations', { params: { query: { role, cursor } } }),
      );
      void prefetchMessages(messageCache, page.items);
      return page;
    },
  });
}

/** One chat at a time, to leave a weak connection to the requests that the user waits for. */
async function prefetchMessages(cache: MessageCache, conversations: Conversation[]): Promise<void> {
  try {
    for (const conversation of conversations) {
      await cache.syncHistory(conversation);
    }
  } catch {
    // The remaining chats catch up when they are opened or the inbox is loaded again.
  }
}

/** Loads a conversation and brings its messages up to date. */
export function useConversation(address: ChatAddress): UseQueryResult<Conversation> {
  const { api, messageCache } = useUserServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getConversationKey(address),
    queryFn: async () => {
      const conversation = await readData(
        api.GET('/jobs/{job_id}/conversations/{seeker_id}', {
          params: { path: { job_id: address.jobId, seeker_id: address.seekerId } },
        }),
      );
      await messageCache.syncHistory(conversation);
      return conversation;
    },
    initialData: () => findInboxConversation(queryClient, address),
    refetchOnMount: 'always',
  });
}

/** The number of conversations with unread messages in a role's inbox. */
export function useUnreadConversationCount(role: Role): number {
  const { api } = useUserServices();
  const { data } = useQuery({
    queryKey: queryKeys.unreadCounts,
    queryFn: () => readData(api.GET('/me/unread-counts')),
  });
  return data?.[role] ?? 0;
}
