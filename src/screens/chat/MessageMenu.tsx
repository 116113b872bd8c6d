import type { Message, ReportTarget } from '@carnation/contract';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsendMessage } from '@/api/chat';
import { useMe } from '@/api/me';
import { ActionMenu } from '@/components/ActionMenu';
import { confirmAction } from '@/components/confirmAction';
import { showErrorNotice, showNotice } from '@/components/notices';
import type { ChatClient } from '@/services/chat/chatClient';
import { isMessage, type ThreadItem } from './threadItem';

interface MessageMenuProps {
  client: ChatClient;
  /** Undefined closes the menu. */
  item: ThreadItem | undefined;
  onClose: () => void;
  onReport: (target: ReportTarget) => void;
}

export function MessageMenu({ client, item, onClose, onReport }: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const unsendMessage = useUnsendMessage();

  async function confirmUnsend({ id, conversationId }: Message): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('chat.unsend.title'),
      message: t('chat.unsend.message'),
      confirmLabel: t('chat.unsend.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      unsendMessage.mutate({ id }, { onSuccess: () => client.synchronizeThread(conversationId) });
    }
  }

  function listActions(target: ThreadItem): ComponentProps<typeof ActionMenu>['actions'] {
    const copyAction = target.text !== '' && {
      label: t('chat.message.copy'),
      icon: Copy,
      onPress: () =>
        setStringAsync(target.text).then(
          () => showNotice(t('chat.message.copied')),
          showErrorNotice,
        ),
    };
    if (!isMessage(target)) {
      return [
        target.failureCode && {
          label: t('chat.message.retry'),
          icon: RotateCw,
          onPress: () => client.retryMessage(target.clientId),
        },
        copyAction,
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => client.discardMessage(target.clientId),
        },
      ];
    }
    return [
      copyAction,
      target.senderId === me.id
        ? {
            label: t('chat.unsend.action'),
            icon: Undo,
            isDestructive: true,
            onPress: () => confirmUnsend(target),
          }
        : {
            label: t('chat.message.report'),
            icon: Flag,
            onPress: () => onReport({ targetType: 'message', targetId: target.id }),
          },
    ];
  }

  return (
    <ActionMenu
      isOpen={item !== undefined}
      onClose={onClose}
      actions={item ? listActions(item) : []}
    />
  );
}
