import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsBehindLock } from './useIsBehindLock';

/** Has VoiceOver or TalkBack read `message` whenever it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  const isBehindLock = useIsBehindLock();
  useEffect(() => {
    if (message && !isBehindLock) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isBehindLock]);
}
