import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Browsers read out an alert or status role by themselves; phones have to be told. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
