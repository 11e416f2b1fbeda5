import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Conversation } from '../api/schema';
import { getChatAddress, type ChatAddress } from '../lib/chat';
import { listCachedItems, updateCachedPages } from './listCache';
import { restartQueries } from './queryClient';
import { queryKeys } from './queryKeys';

export function getConversationKey({ jobId, seekerId }: ChatAddress): QueryKey {
  return [...queryKeys.conversation, jobId, seekerId];
}

export function findInboxConversation(
  queryClient: QueryClient,
  { jobId, seekerId }: ChatAddress,
): Conversation | undefined {
  return listCachedItems<Conversation>(queryClient, queryKeys.inbox).find(
    (conversation) => conversation.job_id === jobId && conversation.seeker_id === seekerId,
  );
}

/** Writes a conversation from a socket event to its query, its inbox and the tab badge. */
export function updateCachedConversation(
  queryClient: QueryClient,
  conversation: Conversation,
): void {
  const address = getChatAddress(conversation);
  const conversationKey = getConversationKey(address);
  const inboxKey = [...queryKeys.inbox, conversation.role];
  const previous = findInboxConversation(queryClient, address);

  queryClient.setQueryData(conversationKey, conversation);
  updateCachedPages<Conversation>(queryClient, inboxKey, (items, pageIndex) => {
    if (previous && previous.last_message?.id === conversation.last_message?.id) {
      return items.map((item) => (item.id === conversation.id ? conversation : item));
    }
    const otherItems = items.filter((item) => item.id !== conversation.id);
    return pageIndex === 0 ? sortByLatestMessage([conversation, ...otherItems]) : otherItems;
  });

  for (const queryKey of [conversationKey, inboxKey]) {
    if (queryClient.isFetching({ queryKey }) > 0) {
      void restartQueries(queryClient, [queryKey]);
    }
  }
  if (!previous || isUnread(previous) !== isUnread(conversation)) {
    void restartQueries(queryClient, [queryKeys.unreadCounts]);
  }
}

function isUnread(conversation: Conversation): boolean {
  return conversation.unread_count > 0;
}

function sortByLatestMessage(conversations: Conversation[]): Conversation[] {
  const getTimeMs = ({ last_message }: Conversation): number =>
    last_message ? Date.parse(last_message.sent_at) : 0;
  return conversations.sort((left, right) => getTimeMs(right) - getTimeMs(left));
}
