import type { Message } from '../api/schema';

/** The messages of one conversation that this device holds. */
export interface MessageHistory {
  /** In ascending order. */
  messages: Message[];
  /** The catch-up cursor: `messages` has no gap from its first element up to this number. */
  syncedSequenceNumber: number;
  /** The conversation's revision when the messages were fetched. */
  revision: number;
}

export const EMPTY_HISTORY: MessageHistory = { messages: [], syncedSequenceNumber: 0, revision: 0 };

/** Adds the messages that are new, and advances the cursor up to the first gap. */
export function mergeMessages(history: MessageHistory, added: Message[]): MessageHistory {
  const messagesByNumber = new Map(
    [...added, ...history.messages].map((message) => [message.sequence_number, message]),
  );
  let { syncedSequenceNumber } = history;
  while (messagesByNumber.has(syncedSequenceNumber + 1)) {
    syncedSequenceNumber += 1;
  }
  const messages = [...messagesByNumber.values()].sort(
    (left, right) => left.sequence_number - right.sequence_number,
  );
  return { ...history, messages, syncedSequenceNumber };
}

/** Starts again from the newest page, keeping only the messages that arrived after it was read. */
export function restartHistory(
  history: MessageHistory,
  newestPage: Message[],
  revision: number,
): MessageHistory {
  const syncedSequenceNumber = newestPage.at(-1)?.sequence_number ?? 0;
  return mergeMessages(
    { messages: newestPage, syncedSequenceNumber, revision },
    history.messages.filter((message) => message.sequence_number > syncedSequenceNumber),
  );
}
