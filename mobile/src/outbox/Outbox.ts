import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { ApiError } from '../api/ApiError';
import type { OutboxStorage } from '../db/OutboxStorage';
import { RetryingTask } from './RetryingTask';
import type {
  OutboxItem,
  OutboxKind,
  OutboxOutcome,
  OutboxPayloads,
  OutboxSenders,
  Refusal,
} from './types';

/** One user's durable queue of writes. It knows each item kind only through its sender. */
export class Outbox {
  /** Mirrors the stored items, oldest first, for screens to subscribe to. */
  readonly store = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));

  private readonly tasksByOrderingKey = new Map<string, RetryingTask>();
  private subscriptions: (() => void)[] = [];
  private isRunning = false;

  constructor(
    private readonly storage: OutboxStorage,
    private readonly senders: OutboxSenders,
  ) {}

  /** Loads the stored items, and sends them now and on each reconnection and foreground. */
  async start(): Promise<void> {
    this.store.setState({ items: await this.storage.listItems() });
    this.isRunning = true;
    this.subscriptions = [onlineManager, focusManager].map((manager) =>
      manager.subscribe(() => void this.processItems()),
    );
    void this.processItems();
  }

  /** Stops sending. The stored items wait for the user's next session. */
  stop(): void {
    this.isRunning = false;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.tasksByOrderingKey.forEach((task) => task.stop());
  }

  listItems(): OutboxItem[] {
    return this.store.getState().items;
  }

  /** Stores the item, and resolves after the first attempt to send it, or at once when offline. */
  async enqueueItem<Kind extends OutboxKind>(
    kind: Kind,
    payload: OutboxPayloads[Kind],
  ): Promise<OutboxOutcome> {
    const sender = this.senders[kind];
    const id = `${kind}:${sender.getDeduplicationKey(payload)}`;
    const orderingKey = `${kind}:${sender.getOrderingKey(payload)}`;
    if (this.findNextItem(orderingKey)?.id === id) {
      // A limit on the replaced payload, such as on its uploads, may not apply to the new one.
      this.getTask(orderingKey).cancelServerDelay();
      this.setRateLimitEnd(orderingKey, undefined);
    }
    const item: OutboxItem = {
      id,
      orderingKey,
      kind,
      payload,
      createdAt: new Date().toISOString(),
      refusal: null,
      rateLimitEndMs: this.findNextItem(orderingKey)?.rateLimitEndMs,
    };
    await this.saveItem(item);

    const firstAttempt = this.getTask(orderingKey).runAttempt();
    if (!sender.isLongRunning?.(payload)) {
      await firstAttempt;
    }
    return this.getOutcome(id);
  }

  /** Attempts to send every waiting item without waiting for its backoff. */
  async processItems(): Promise<void> {
    const orderingKeys = new Set(this.listItems().map((item) => item.orderingKey));
    await Promise.all([...orderingKeys].map((key) => this.getTask(key).runAttempt()));
  }

  async removeItem(itemId: string): Promise<void> {
    this.removeFromStore(itemId);
    await this.storage.deleteItem(itemId);
  }

  private async saveItem(item: OutboxItem): Promise<void> {
    const replacedItem = this.findItem(item.id);
    this.putInStore(item);
    try {
      await this.storage.saveItem(item);
    } catch (error) {
      if (replacedItem) {
        this.putInStore(replacedItem);
      } else {
        this.removeFromStore(item.id);
      }
      throw error;
    }
  }

  private getTask(orderingKey: string): RetryingTask {
    const task =
      this.tasksByOrderingKey.get(orderingKey) ??
      new RetryingTask(() => this.sendWaitingItems(orderingKey));
    this.tasksByOrderingKey.set(orderingKey, task);
    return task;
  }

  private findItem(itemId: string): OutboxItem | undefined {
    return this.listItems().find(({ id }) => id === itemId);
  }

  private findNextItem(orderingKey: string): OutboxItem | undefined {
    return this.listItems().find((item) => item.orderingKey === orderingKey && !item.refusal);
  }

  /** Sends one ordering key's items, oldest first. Rejects at the first transient failure. */
  private async sendWaitingItems(orderingKey: string): Promise<void> {
    this.setRateLimitEnd(orderingKey, undefined);
    while (this.isRunning && onlineManager.isOnline()) {
      const item = this.findNextItem(orderingKey);
      if (!item) {
        return;
      }
      const refusal = await this.sendItem(item);
      // The result does not apply to an item that was replaced or removed during the request.
      if (this.listItems().includes(item)) {
        await (refusal ? this.refuseItem(item, refusal) : this.removeItem(item.id));
      }
    }
  }

  /** Returns null once the item is sent, or its refusal. Rejects if it must be sent again. */
  private async sendItem<Kind extends OutboxKind>(item: OutboxItem<Kind>): Promise<Refusal | null> {
    try {
      await this.senders[item.kind].sendPayload(item.payload);
      return null;
    } catch (error) {
      if (!(error instanceof ApiError)) {
        console.error(`The sender of outbox item ${item.id} failed`, error);
        return { code: 'internal_error', fieldErrors: [] };
      }
      if (error.status === 401) {
        this.stop();
        throw error;
      }
      if (error.isTransient) {
        this.setRateLimitEnd(item.orderingKey, error.rateLimitEndMs);
        throw error;
      }
      return { code: error.code, fieldErrors: error.fieldErrors };
    }
  }

  private async refuseItem(item: OutboxItem, refusal: Refusal): Promise<void> {
    this.putInStore({ ...item, refusal });
    await this.storage.saveRefusal(item.id, refusal);
  }

  private setRateLimitEnd(orderingKey: string, rateLimitEndMs: number | undefined): void {
    if (this.findNextItem(orderingKey)?.rateLimitEndMs === rateLimitEndMs) {
      return;
    }
    const items = this.listItems().map((item) =>
      item.orderingKey === orderingKey && !item.refusal ? { ...item, rateLimitEndMs } : item,
    );
    this.store.setState({ items });
  }

  private getOutcome(itemId: string): OutboxOutcome {
    const item = this.findItem(itemId);
    if (!item) {
      return { status: 'sent' };
    }
    return item.refusal
      ? { status: 'refused', itemId, refusal: item.refusal }
      : { status: 'waiting' };
  }

  /** Replaces the item with the same id, or appends `item`. */
  private putInStore(item: OutboxItem): void {
    const itemsById = new Map(this.listItems().map((other) => [other.id, other]));
    itemsById.set(item.id, item);
    this.store.setState({ items: [...itemsById.values()] });
  }

  private removeFromStore(itemId: string): void {
    this.store.setState({ items: this.listItems().filter(({ id }) => id !== itemId) });
  }
}
