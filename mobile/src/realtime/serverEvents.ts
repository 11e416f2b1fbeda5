import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Conversation, Message, NotificationKind, ServerEvent } from '../api/schema';
import { getConversationKey, updateCachedConversation } from '../data/conversationCache';
import { restartQueries } from '../data/queryClient';
import { APPLICANT_LIST_KEYS, queryKeys } from '../data/queryKeys';
import { getChatAddress, getChatKey } from '../lib/chat';
import type { Outbox } from '../outbox/Outbox';
import type { RetryingTask } from '../outbox/RetryingTask';
import type { MessageCache } from './MessageCache';

const APPLICATION_KEYS = [queryKeys.ownApplications, queryKeys.application, queryKeys.job];

/** The feed is absent on purpose: reloading it would rank it again while the user reads it. */
const QUERY_KEYS_BY_KIND: Record<NotificationKind, QueryKey[]> = {
  alert_match: [queryKeys.alerts],
  interview: [...APPLICATION_KEYS, ...APPLICANT_LIST_KEYS, queryKeys.savedJobs],
  job_closed: [...APPLICATION_KEYS, queryKeys.savedJobs],
  job_expiring: [queryKeys.employerJobs],
  message: [queryKeys.inbox, queryKeys.conversation, queryKeys.unreadCounts],
  new_applicant: [...APPLICANT_LIST_KEYS, queryKeys.employerJobs, queryKeys.hiringSummary],
  stage_change: [...APPLICATION_KEYS, queryKeys.savedJobs],
};

const EVENT_QUERY_KEYS = [...new Set(Object.values(QUERY_KEYS_BY_KIND).flat())];

interface EventTargets {
  queryClient: QueryClient;
  messageCache: MessageCache;
  outbox: Outbox;
  pushTask: RetryingTask;
}

export function handleServerEvent(event: ServerEvent, targets: EventTargets): void {
  switch (event.type) {
    case 'session:ready':
      // Any event may have been missed while disconnected.
      void restartQueries(targets.queryClient, EVENT_QUERY_KEYS);
      void targets.outbox.processItems();
      void targets.pushTask.runAttempt();
      break;
    case 'message:new':
      void applyConversation(targets, event.conversation, event.message);
      break;
    case 'message:read':
    case 'conversation:updated':
      void applyConversation(targets, event.conversation);
      break;
    case 'refresh':
      void restartQueries(targets.queryClient, QUERY_KEYS_BY_KIND[event.kind]);
      break;
    case 'push:queued':
      void targets.pushTask.runAttempt();
      break;
  }
}

async function applyConversation(
  { queryClient, messageCache }: EventTargets,
  conversation: Conversation,
  newMessage?: Message,
): Promise<void> {
  const address = getChatAddress(conversation);
  updateCachedConversation(queryClient, conversation);
  try {
    if (newMessage) {
      await messageCache.addMessage(getChatKey(address), newMessage);
    }
    await messageCache.syncHistory(conversation);
  } catch {
    // The conversation's query repeats the catch-up, and shows a second failure in the open chat.
    await restartQueries(queryClient, [getConversationKey(address)]);
  }
}
