import { and, eq } from 'drizzle-orm';

import { EMPTY_HISTORY, type MessageHistory } from '../lib/messageHistory';
import type { Database } from './database';
import { messageHistories } from './tables';

const MAX_STORED_MESSAGES = 50;

/** One user's last messages in each chat. A chat is one row, so its cursor and messages agree. */
export class MessageStorage {
  constructor(
    private readonly database: Database,
    private readonly userId: string,
  ) {}

  async readHistory(chatKey: string): Promise<MessageHistory> {
    const row = await this.database
      .select()
      .from(messageHistories)
      .where(and(eq(messageHistories.userId, this.userId), eq(messageHistories.chatKey, chatKey)))
      .get();
    return row ? (row.history as MessageHistory) : EMPTY_HISTORY;
  }

  async writeHistory(chatKey: string, fullHistory: MessageHistory): Promise<void> {
    const history = { ...fullHistory, messages: fullHistory.messages.slice(-MAX_STORED_MESSAGES) };
    await this.database
      .insert(messageHistories)
      .values({ userId: this.userId, chatKey, history })
      .onConflictDoUpdate({
        target: [messageHistories.userId, messageHistories.chatKey],
        set: { history },
      });
  }
}
