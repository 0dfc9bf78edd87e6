import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak message whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Announces message only while its screen is focused, so that a preloaded tab is silent. */
export function useFocusedAnnouncement(message: string | undefined): void {
  useAnnouncement(useIsFocused() ? message : undefined);
}
