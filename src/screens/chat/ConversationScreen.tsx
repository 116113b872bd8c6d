import type { ReportTarget } from '@carnation/contract';
import Ban from 'lucide-react-native/icons/ban';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { LazyMount } from '@/components/LazyMount';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useScreenshotBlocking } from '@/hooks/useScreenshotBlocking';
import type { ScreenProps } from '@/navigation/types';
import type { ChatClient } from '@/services/chat/chatClient';
import { useChatSession } from '@/stores/chat';
import { createStyles } from '@/theme';
import { ChatFallback } from './ChatFallback';
import { ConversationHeader } from './ConversationHeader';
import { ConversationMenu } from './ConversationMenu';
import { getReportTarget } from './getReportTarget';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { ThreadFallback } from './ThreadFallback';
import { useConversation } from './useConversation';
import { useMessageAnnouncement } from './useMessageAnnouncement';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId } = route.params;
  const client = useChatSession(session => session.client);
  useScreenshotBlocking();
  return client ? (
    <ConversationView key={conversationId} client={client} id={conversationId} />
  ) : (
    <Screen header={<ScreenHeader />}>
      <ChatFallback />
    </Screen>
  );
}

function ConversationView({ client, id }: { client: ChatClient; id: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { conversation, thread, error, isRateLimited } = useConversation(client, id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  useMessageAnnouncement(conversation);

  if (!conversation) {
    return (
      <Screen header={<ScreenHeader />}>
        <ThreadFallback client={client} conversationId={id} />
      </Screen>
    );
  }

  const { state, lifetimeHours } = conversation;
  const reportPartner = (): void => setReportTarget(getReportTarget(conversation));
  return (
    <Screen
      isFullBleed
      offlineMessage={t('chat.offline')}
      header={
        <ConversationHeader conversation={conversation} onOpenMenu={() => setIsMenuOpen(true)} />
      }
    >
      {state === 'active' && lifetimeHours !== null && (
        <Banner
          icon={Timer}
          message={t(`chat.lifetime.banners.hours${lifetimeHours}`)}
          style={styles.strip}
        />
      )}
      {state === 'unavailable' ? (
        <EmptyState
          icon={Ban}
          title={t('chat.closed.unavailable')}
          {...(getReportTarget(conversation) && {
            message: t('chat.closed.unavailableHint'),
            action: { label: t('chat.menu.report'), onPress: reportPartner },
          })}
        />
      ) : (
        <MessageList
          key={thread?.loadedAtMs}
          client={client}
          conversation={conversation}
          thread={thread}
          error={error}
          onReport={setReportTarget}
        />
      )}
      {isRateLimited && (
        <Banner variant="warning" message={t('chat.rateLimited')} style={styles.strip} />
      )}
      {state === 'deleted' && <Banner message={t('chat.closed.deleted')} style={styles.strip} />}
      {state === 'active' && <MessageComposer client={client} conversationId={id} />}
      <LazyMount isOpen={isMenuOpen}>
        <ConversationMenu
          client={client}
          conversation={conversation}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          onReport={reportPartner}
        />
      </LazyMount>
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  strip: { borderRadius: 0, paddingVertical: spacing.sm },
}));
