const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 20_000;

/** Resolves once `condition` holds. Unlike `waitFor`, it does not load the renderer. */
export async function waitUntil(condition: () => boolean): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!condition()) {
    if (Date.now() > deadline) {
      throw new Error(`${condition.toString()} did not hold within ${TIMEOUT_MS} ms`);
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
