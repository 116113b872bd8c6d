import type { Conversation } from '@carnation/contract';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, AppState } from 'react-native';
import { useIsBehindLock } from '@/hooks/useIsBehindLock';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Has VoiceOver or TalkBack read each message that arrives while `conversation` is on screen. */
export function useMessageAnnouncement(conversation: Conversation | undefined): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isBehindLock = useIsBehindLock();

  useSocketEvent('message.new', ({ senderId, text }) => {
    const isOnScreen =
      navigation.isFocused() && !isBehindLock && AppState.currentState === 'active';
    if (isOnScreen && conversation?.partner?.id === senderId) {
      AccessibilityInfo.announceForAccessibility(
        t('chat.rowLabel', {
          name: conversation.partner.displayName,
          preview: text || t('common.photo'),
        }),
      );
    }
  });
}
