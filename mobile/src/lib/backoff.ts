const INITIAL_DELAY_MS = 1000;
export const MAX_BACKOFF_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter keeps clients from retrying together after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_BACKOFF_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
