import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new `message` to screen readers. Live regions would cover Android only. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
