import type { Interview, Message } from '../api/schema';
import type { OutboxItem } from '../outbox/types';

export type DeliveryStatus = 'waiting' | 'rateLimited' | 'sending' | 'refused' | 'sent' | 'read';

/** One bubble: a stored message, or one that is still in the outbox. */
export interface ChatEntry {
  id: string;
  body: string;
  /** Replaces `body` for an invitation. */
  interview?: Interview;
  isHidden: boolean;
  timeMs: number;
  /** Undefined for the counterpart's messages. */
  status: DeliveryStatus | undefined;
}

interface ChatEntrySources {
  messages: Message[];
  queuedItems: OutboxItem<'message'>[];
  userId: string;
  counterpartReadSequenceNumber: number;
  isConnected: boolean;
}

function getQueuedStatus(item: OutboxItem<'message'>, isConnected: boolean): DeliveryStatus {
  if (item.refusal) {
    return 'refused';
  }
  if (item.rateLimitEndMs !== undefined) {
    return 'rateLimited';
  }
  return isConnected ? 'sending' : 'waiting';
}

/** The stored messages in the server's order, then the queued ones. No clock affects the order. */
export function buildChatEntries(sources: ChatEntrySources): ChatEntry[] {
  const storedEntries = sources.messages.map((message) => ({
    id: message.id,
    body: message.body,
    interview: message.interview,
    isHidden: message.is_hidden,
    timeMs: Date.parse(message.sent_at),
    status: getStoredStatus(message, sources),
  }));

  const entries: ChatEntry[] = [...storedEntries];
  for (const item of sources.queuedItems) {
    // A message whose acknowledgement was lost is both stored and queued.
    if (!storedEntries.some(({ id }) => id === item.payload.messageId)) {
      entries.push({
        id: item.payload.messageId,
        body: item.payload.body,
        isHidden: false,
        // A slow device clock must not date a message before the one above it.
        timeMs: Math.max(Date.parse(item.createdAt), entries.at(-1)?.timeMs ?? 0),
        status: getQueuedStatus(item, sources.isConnected),
      });
    }
  }
  return entries;
}

function getStoredStatus(message: Message, sources: ChatEntrySources): DeliveryStatus | undefined {
  if (message.sender_id !== sources.userId) {
    return undefined;
  }
  return message.sequence_number <= sources.counterpartReadSequenceNumber ? 'read' : 'sent';
}
