import { and, asc, eq, type SQL } from 'drizzle-orm';

import type { OutboxItem, Refusal } from '../outbox/types';
import type { Database } from './database';
import { outboxItems } from './tables';

/** One user's rows in the outbox table. */
export class OutboxStorage {
  constructor(
    private readonly database: Database,
    private readonly userId: string,
  ) {}

  /** Returns the items in the order in which they were first saved. */
  async listItems(): Promise<OutboxItem[]> {
    const { id, kind, orderingKey, payload, createdAt, refusal } = outboxItems;
    const rows = await this.database
      .select({ id, kind, orderingKey, payload, createdAt, refusal })
      .from(outboxItems)
      .where(eq(outboxItems.userId, this.userId))
      .orderBy(asc(outboxItems.sequenceNumber));
    return rows as OutboxItem[];
  }

  async saveItem({ rateLimitEndMs, ...item }: OutboxItem): Promise<void> {
    await this.database
      .insert(outboxItems)
      .values({ ...item, userId: this.userId })
      .onConflictDoUpdate({ target: [outboxItems.userId, outboxItems.id], set: item });
  }

  async saveRefusal(itemId: string, refusal: Refusal): Promise<void> {
    await this.database.update(outboxItems).set({ refusal }).where(this.matchItem(itemId));
  }

  async deleteItem(itemId: string): Promise<void> {
    await this.database.delete(outboxItems).where(this.matchItem(itemId));
  }

  private matchItem(itemId: string): SQL | undefined {
    return and(eq(outboxItems.userId, this.userId), eq(outboxItems.id, itemId));
  }
}
