import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Does on iOS what `aria-live` does on Android: reads `message` aloud when it appears or changes. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
