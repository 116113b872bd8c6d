import type { Conversation } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { CountBadge } from '@/components/CountBadge';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ChatClient } from '@/services/chat/chatClient';
import { createStyles } from '@/theme';
import { getPartnerName, getPreviewText } from './chatTexts';

interface ConversationRowProps {
  client: ChatClient;
  conversation: Conversation;
  draft: string;
}

export function ConversationRow({
  client,
  conversation,
  draft,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatRelativeTime } = useFormat();
  const { id, partner, unreadCount, lastMessageAt } = conversation;
  const entry = useStore(client.store, ({ outbox }) =>
    outbox.filter(({ conversationId }) => conversationId === id).at(-1),
  );
  const name = getPartnerName(t, conversation);
  const preview = getPreviewText(t, conversation, { entry, draft });
  const isUnread = unreadCount > 0;
  return (
    <ListRow
      title={name}
      subtitle={preview}
      aria-label={
        isUnread
          ? t('chat.unreadRowLabel', { name, preview, count: unreadCount })
          : t('chat.rowLabel', { name, preview })
      }
      leading={<Avatar photo={partner?.photo} isOnline={partner?.isOnline} />}
      trailing={
        <View style={styles.trailing}>
          {lastMessageAt !== null && (
            <AppText
              variant={isUnread ? 'captionStrong' : 'caption'}
              tone={isUnread ? 'primary' : 'secondary'}
            >
              {formatRelativeTime(lastMessageAt)}
            </AppText>
          )}
          <CountBadge count={unreadCount} />
        </View>
      }
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  trailing: {
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
}));
