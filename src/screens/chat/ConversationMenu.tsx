import type { Conversation, MessageLifetimeHours } from '@carnation/contract';
import Ban from 'lucide-react-native/icons/ban';
import Eraser from 'lucide-react-native/icons/eraser';
import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClearConversation, useSetMessageLifetime } from '@/api/chat';
import { ActionMenu } from '@/components/ActionMenu';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { confirmAction } from '@/components/confirmAction';
import { useBlockMember } from '@/hooks/useBlockMember';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useScreenExit } from '@/navigation/useScreenExit';
import type { ChatClient } from '@/services/chat/chatClient';
import { getLifetimeOptions } from '@/utils/getLifetimeOptions';
import { getReportTarget } from './getReportTarget';

interface ConversationMenuProps {
  client: ChatClient;
  conversation: Conversation;
  isOpen: boolean;
  onClose: () => void;
  onReport: () => void;
}

export function ConversationMenu({
  client,
  conversation,
  onReport,
  ...menuProps
}: ConversationMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { closeScreen } = useScreenExit();
  const blockMember = useBlockMember();
  const clearConversation = useClearConversation();
  const setLifetime = useSetMessageLifetime();
  const [isLifetimeSheetOpen, setIsLifetimeSheetOpen] = useState(false);
  const { id, partner, partnerId, lifetimeHours } = conversation;
  const isReportable = getReportTarget(conversation) !== null;

  function leaveClearedConversation(): void {
    client.setDraft(id, '');
    client.store
      .getState()
      .outbox.filter(entry => entry.conversationId === id)
      .reverse()
      .forEach(entry => client.discardMessage(entry.clientId));
    void client.synchronizeThread(id);
    closeScreen();
  }

  async function confirmClear(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('chat.clear.title'),
      message: t('chat.clear.message'),
      confirmLabel: t('chat.clear.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      clearConversation.mutate({ id }, { onSuccess: leaveClearedConversation });
    }
  }

  function chooseLifetime(hours: MessageLifetimeHours): void {
    setLifetime.mutate(
      { id, lifetimeHours: hours },
      { onSuccess: () => client.synchronizeThread(id) },
    );
  }

  return (
    <>
      <ActionMenu
        {...menuProps}
        actions={[
          partner && {
            label: t('chat.menu.viewProfile'),
            icon: UserRound,
            onPress: () => navigation.navigate('MemberProfile', { memberId: partner.id }),
          },
          partner && {
            label: t('chat.lifetime.title'),
            description: t(`chat.lifetime.options.hours${lifetimeHours ?? 0}`),
            icon: Timer,
            onPress: () => setIsLifetimeSheetOpen(true),
          },
          { label: t('chat.clear.action'), icon: Eraser, onPress: confirmClear },
          isReportable && { label: t('chat.menu.report'), icon: Flag, onPress: onReport },
          isReportable &&
            partnerId !== null && {
              label: t('chat.menu.block'),
              icon: Ban,
              isDestructive: true,
              onPress: () =>
                blockMember({
                  id: partnerId,
                  displayName: partner?.displayName ?? t('chat.names.withheld'),
                }),
            },
        ]}
      />
      <ChoiceSheet
        isOpen={isLifetimeSheetOpen}
        onClose={() => setIsLifetimeSheetOpen(false)}
        title={t('chat.lifetime.title')}
        footnote={t('chat.lifetime.footnote')}
        options={getLifetimeOptions(t)}
        value={lifetimeHours}
        onChange={chooseLifetime}
      />
    </>
  );
}
