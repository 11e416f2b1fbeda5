import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` after its current speech. On iOS, `role="alert"` and
 * `aria-live` announce nothing.
 */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Announces `message` on mount and whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
