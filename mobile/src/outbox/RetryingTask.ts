import { ApiError } from '../api/ApiError';
import { getBackoffDelayMs } from '../lib/backoff';
import { Mutex } from '../lib/mutex';

/** Runs a task on request, never concurrently, and again after a delay whenever it fails. */
export class RetryingTask {
  private readonly mutex = new Mutex();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isDelayedByServer = false;
  private isStopped = false;

  constructor(private readonly task: () => Promise<void>) {}

  /**
   * Resolves after one attempt, successful or not. It cuts a backoff delay short, but makes no
   * attempt during a delay that the server asked for.
   */
  runAttempt(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isStopped || this.isDelayedByServer) {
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

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private scheduleRetry(retryAfterSeconds = 0): void {
    if (this.isStopped) {
      return;
    }
    this.failureCount += 1;
    this.isDelayedByServer = retryAfterSeconds > 0;
    const delayMs = Math.max(retryAfterSeconds * 1000, getBackoffDelayMs(this.failureCount));
    this.retryTimer = setTimeout(() => {
      this.isDelayedByServer = false;
      void this.runAttempt();
    }, delayMs);
  }
}
