import type { TFunction } from 'i18next';

import type { OutboxItem } from '../outbox/types';
import { formatDayAndTime } from './dateFormat';
import { MINUTE_MS } from './timeZone';

export type WaitingItem = Pick<OutboxItem, 'kind' | 'rateLimitEndMs'>;

/** "Waiting for connection", or "Waiting until tomorrow, 00:00" under a rate limit. */
export function formatWaitingLabel({ rateLimitEndMs }: WaitingItem, t: TFunction): string {
  if (rateLimitEndMs === undefined) {
    return t('common.waitingForConnection');
  }
  // Rounded, so that a clock that is seconds off still shows a daily limit as ending at 00:00.
  const endMs = Math.round(rateLimitEndMs / MINUTE_MS) * MINUTE_MS;
  return t('outbox.waitingUntil', { time: formatDayAndTime(endMs, t) });
}

/** Names the rate limit that holds the item back. Returns undefined if there is none. */
export function describeRateLimit(
  { kind, rateLimitEndMs }: WaitingItem,
  t: TFunction,
): string | undefined {
  return rateLimitEndMs === undefined ? undefined : t(`outbox.rateLimit.${kind}`);
}
