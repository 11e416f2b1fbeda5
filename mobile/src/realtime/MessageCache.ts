import { createStore } from 'zustand/vanilla';

import { readData, type ApiClient } from '../api/client';
import type { Conversation, Message } from '../api/schema';
import type { MessageStorage } from '../db/MessageStorage';
import { getChatAddress, getChatKey } from '../lib/chat';
import { CoalescingQueue } from '../lib/CoalescingQueue';
import { mergeMessages, restartHistory, type MessageHistory } from '../lib/messageHistory';
import { Mutex } from '../lib/Mutex';

/** The number of messages that one request returns. */
const PAGE_SIZE = 50;

/** One user's messages, merged from the local database, socket events and requests. */
export class MessageCache {
  /** The loaded histories by chat key, for screens to subscribe to. */
  readonly store = createStore<Record<string, MessageHistory | undefined>>(() => ({}));

  private readonly requestMutexesByChatKey = new Map<string, Mutex>();
  private readonly writeQueue = new CoalescingQueue();
  private isStopped = false;

  constructor(
    private readonly api: ApiClient,
    private readonly storage: MessageStorage,
  ) {}

  /** Stops writing, so that nothing is stored after the user's rows are erased. */
  stop(): void {
    this.isStopped = true;
    this.writeQueue.cancelWaitingWrites();
  }

  /** Reads a chat from the local database, unless it is loaded already. */
  async loadHistory(chatKey: string): Promise<MessageHistory> {
    const loadedHistory = this.store.getState()[chatKey];
    if (loadedHistory) {
      return loadedHistory;
    }
    const storedHistory = await this.storage.readHistory(chatKey);
    const history = this.store.getState()[chatKey] ?? storedHistory;
    this.store.setState({ [chatKey]: history });
    return history;
  }

  addMessage(chatKey: string, message: Message): Promise<void> {
    return this.updateHistory(chatKey, (history) => mergeMessages(history, [message]));
  }

  /** Fetches what the history lacks compared with `conversation`. A current one costs no request. */
  syncHistory(conversation: Conversation): Promise<void> {
    const chatKey = getChatKey(getChatAddress(conversation));
    return this.getRequestMutex(chatKey).runExclusive(async () => {
      const { syncedSequenceNumber, revision } = await this.loadHistory(chatKey);
      const missingCount = (conversation.last_message?.sequence_number ?? 0) - syncedSequenceNumber;

      if (conversation.revision > revision || missingCount > PAGE_SIZE) {
        const page = await this.fetchPage(conversation.id, {});
        await this.updateHistory(chatKey, (history) =>
          restartHistory(history, page, conversation.revision),
        );
      } else if (missingCount > 0) {
        const page = await this.fetchPage(conversation.id, { after: syncedSequenceNumber });
        await this.updateHistory(chatKey, (history) => mergeMessages(history, page));
      }
    });
  }

  /** Does nothing unless `before` is still the oldest number, so repeated calls cost one request. */
  fetchOlderMessages(chatKey: string, before: number): Promise<void> {
    return this.getRequestMutex(chatKey).runExclusive(async () => {
      const [oldest] = (await this.loadHistory(chatKey)).messages;
      if (oldest?.sequence_number === before) {
        const page = await this.fetchPage(oldest.conversation_id, { before });
        await this.updateHistory(chatKey, (history) => mergeMessages(history, page));
      }
    });
  }

  private async fetchPage(
    conversationId: string,
    query: { before?: number; after?: number },
  ): Promise<Message[]> {
    const { items } = await readData(
      this.api.GET('/conversations/{conversation_id}/messages', {
        params: { path: { conversation_id: conversationId }, query },
      }),
    );
    return items;
  }

  private async updateHistory(
    chatKey: string,
    update: (history: MessageHistory) => MessageHistory,
  ): Promise<void> {
    const loadedHistory = await this.loadHistory(chatKey);
    // Another update may have run during the await.
    const history = update(this.store.getState()[chatKey] ?? loadedHistory);
    if (!this.isStopped) {
      this.store.setState({ [chatKey]: history });
      await this.writeQueue.enqueueWrite(chatKey, () =>
        this.storage.writeHistory(chatKey, history).catch(logWriteFailure),
      );
    }
  }

  private getRequestMutex(chatKey: string): Mutex {
    const mutex = this.requestMutexesByChatKey.get(chatKey) ?? new Mutex();
    this.requestMutexesByChatKey.set(chatKey, mutex);
    return mutex;
  }
}

/** The server has the messages, so a full disk costs only their offline copy. */
function logWriteFailure(error: unknown): void {
  console.warn('Failed to store a message history', error);
}
