import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/**
 * Returns the whole seconds until `deadlineMs`, or 0 after it. It reads the clock instead of
 * counting ticks, since timers pause while the app is in the background.
 */
export function useCountdown(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)),
  );
}
