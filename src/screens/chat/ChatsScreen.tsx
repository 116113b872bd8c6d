import type { Conversation } from '@carnation/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConversationList } from '@/api/chat';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useDeferredIsFocused } from '@/hooks/useDeferredIsFocused';
import { useFindMembersAction } from '@/hooks/useFindMembersAction';
import { useFormat } from '@/hooks/useFormat';
import { useScreenshotBlocking } from '@/hooks/useScreenshotBlocking';
import type { ChatClient } from '@/services/chat/chatClient';
import { useChatSession } from '@/stores/chat';
import { ChatFallback } from './ChatFallback';
import { ConversationRow } from './ConversationRow';

const getConversationId = (conversation: Conversation): string => conversation.id;

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const client = useChatSession(session => session.client);
  useScreenshotBlocking();
  return (
    <Screen header={<ScreenHeader variant="large" title={t('chat.title')} />}>
      {client ? <ConversationList client={client} /> : <ChatFallback />}
    </Screen>
  );
}

function ConversationList({ client }: { client: ChatClient }): ReactElement {
  const { t } = useTranslation();
  const findMembersAction = useFindMembersAction();
  const { formatRelativeTime } = useFormat();
  const isFocused = useDeferredIsFocused();
  const conversations = useConversationList({ isPolled: isFocused });
  const renderConversation = useCallback(
    (conversation: Conversation) => (
      <ConversationRow
        client={client}
        conversation={conversation}
        draft={client.getDraft(conversation.id)}
        timeLabel={conversation.lastMessageAt && formatRelativeTime(conversation.lastMessageAt)}
      />
    ),
    [client, formatRelativeTime],
  );
  return (
    <PagedList
      query={conversations}
      getKey={getConversationId}
      renderItem={renderConversation}
      // Regaining focus picks up changed drafts, and each response updates the time labels.
      extraData={isFocused && conversations.dataUpdatedAt}
      empty={
        <EmptyState
          icon={MessageCircle}
          title={t('chat.empty.title')}
          message={t('chat.empty.message')}
          action={findMembersAction}
        />
      }
    />
  );
}
