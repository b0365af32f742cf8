import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads each new `message` to screen reader users. `aria-live` has no effect on iOS. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null)
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
