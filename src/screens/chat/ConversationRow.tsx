import type { Conversation } from '@carnation/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { CountBadge } from '@/components/CountBadge';
import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ChatClient } from '@/services/chat/chatClient';
import { createStyles } from '@/theme';
import { getPartnerName, getPreviewText } from './chatTexts';

interface ConversationRowProps {
  client: ChatClient;
  conversation: Conversation;
  draft: string;
  /** Passed in, because it changes with the clock and the row is memoised. */
  timeLabel: string | null;
}

function ConversationRowContent({
  client,
  conversation,
  draft,
  timeLabel,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { id, partner, unreadCount } = conversation;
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
          {timeLabel !== null && (
            <AppText
              variant={isUnread ? 'captionStrong' : 'caption'}
              tone={isUnread ? 'primary' : 'secondary'}
            >
              {timeLabel}
            </AppText>
          )}
          <CountBadge count={unreadCount} />
        </View>
      }
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    />
  );
}

export const ConversationRow = memo(ConversationRowContent);

const useStyles = createStyles(({ spacing }) => ({
  trailing: {
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
}));
