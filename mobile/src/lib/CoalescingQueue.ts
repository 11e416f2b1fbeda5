import { Mutex } from './Mutex';

/**
 * Runs snapshot writes one at a time. A waiting write is replaced by a later one with the same key,
 * so a burst of changes builds no backlog that would be lost if the app were killed.
 */
export class CoalescingQueue {
  private readonly mutex = new Mutex();
  private readonly waitingWritesByKey = new Map<string, () => Promise<void>>();

  enqueueWrite(key: string, write: () => Promise<void>): Promise<void> {
    this.waitingWritesByKey.set(key, write);
    return this.mutex.runExclusive(async () => {
      const latestWrite = this.waitingWritesByKey.get(key);
      this.waitingWritesByKey.delete(key);
      await latestWrite?.();
    });
  }

  cancelWaitingWrites(): void {
    this.waitingWritesByKey.clear();
  }
}
