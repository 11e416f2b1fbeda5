import type { Conversation, Message } from '../../api/schema';
import { useSession } from '../../context/SessionContext';
import { useIsSocketConnected, useQueuedMessages } from '../../data/messages';
import { buildChatEntries, type ChatEntry } from '../../lib/chatEntries';

/** `messages` followed by the chat's messages in the outbox. */
export function useChatEntries(
  chatKey: string,
  messages: Message[],
  conversation: Conversation | undefined,
): ChatEntry[] {
  const userId = useSession().user.id;
  const queuedItems = useQueuedMessages(chatKey);
  const isConnected = useIsSocketConnected();

  return buildChatEntries({
    messages,
    queuedItems,
    userId,
    counterpartReadSequenceNumber: conversation?.counterpart_read_sequence_number ?? 0,
    isConnected,
  });
}
