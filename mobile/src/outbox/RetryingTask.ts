import { ApiError } from '../api/ApiError';
import { getBackoffDelayMs } from '../lib/backoff';
import { Mutex } from '../lib/Mutex';

/** Runs a task on request, never concurrently, and again after a delay whenever it fails. */
export class RetryingTask {
  private readonly mutex = new Mutex();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  /** On the device clock, because `retryTimer` does not advance while the phone sleeps. */
  private serverDelayEndMs = 0;
  private isStopped = false;

  constructor(private readonly task: () => Promise<void>) {}

  /**
   * Resolves after one attempt, successful or not. It cuts a backoff delay short, but makes no
   * attempt during a delay that the server asked for.
   */
  runAttempt(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isStopped || Date.now() < this.serverDelayEndMs) {
        return;
      }
      clearTimeout(this.retryTimer);
      try {
        await this.task();
        this.failureCount = 0;
      } catch (error) {
        this.scheduleRetry(error instanceof ApiError ? error.retryAfterSeconds : undefined);
      }
    });
  }

  cancelServerDelay(): void {
    this.serverDelayEndMs = 0;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private scheduleRetry(retryAfterSeconds = 0): void {
    if (this.isStopped) {
      return;
    }
    this.failureCount += 1;
    const serverDelayMs = retryAfterSeconds * 1000;
    this.serverDelayEndMs = Date.now() + serverDelayMs;
    const delayMs = Math.max(serverDelayMs, getBackoffDelayMs(this.failureCount));
    this.retryTimer = setTimeout(() => {
      this.cancelServerDelay();
      void this.runAttempt();
    }, delayMs);
  }
}
