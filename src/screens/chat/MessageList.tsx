import type { Conversation, Photo, ReportTarget } from '@carnation/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Hand from 'lucide-react-native/icons/hand';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useMe } from '@/api/me';
import { AnimatedList } from '@/components/AnimatedList';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PhotoViewer } from '@/components/PhotoViewer';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ChatClient } from '@/services/chat/chatClient';
import type { Thread } from '@/services/chat/types';
import { createStyles } from '@/theme';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { ThreadFallback } from './ThreadFallback';
import { getItemKey, isFirstOfDay, isMessage, listThreadItems } from './threadItem';
import { useThreadScroll } from './useThreadScroll';

interface MessageListProps {
  client: ChatClient;
  conversation: Conversation;
  /** Undefined until the history has loaded. The outbox is shown regardless. */
  thread: Thread | undefined;
  error: unknown;
  onReport: (target: ReportTarget) => void;
}

/** Runs from oldest to newest and is not inverted, so that screen readers follow the conversation. */
export function MessageList({
  client,
  conversation,
  thread,
  error,
  onReport,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useMe();
  const isOnline = useIsOnline();
  const { id, arePhotosCovered } = conversation;
  const outbox = useStore(client.store, state => state.outbox);
  const items = useMemo(
    () =>
      listThreadItems(
        thread?.messages ?? [],
        outbox.filter(entry => entry.conversationId === id),
      ),
    [thread?.messages, outbox, id],
  );
  const { listProps, isAtEnd, scrollToEnd } = useThreadScroll(items);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [openedPhoto, setOpenedPhoto] = useState<Photo | null>(null);
  // A photo that is unsent or expires while it is open closes too.
  const isPhotoPresent =
    openedPhoto && thread?.messages.some(({ photo }) => photo?.id === openedPhoto.id);
  const isFirstPageMissing = thread?.hasOlderMessages && thread.messages.length === 0;
  const loadOlderMessages = (): Promise<void> => client.loadOlderMessages(id);

  useEffect(() => {
    if (isFirstPageMissing && isOnline) {
      void client.loadOlderMessages(id);
    }
  }, [client, id, isFirstPageMissing, isOnline]);

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        {thread ? (
          <EmptyState icon={Hand} title={t('chat.start.title')} message={t('chat.start.message')} />
        ) : (
          <ThreadFallback client={client} conversationId={id} />
        )}
      </ScrollView>
    );
  }
  return (
    <View style={styles.list}>
      <AnimatedList
        {...listProps}
        isThread
        data={items}
        keyExtractor={getItemKey}
        renderItem={({ item, index }) => {
          const isOwn = !isMessage(item) || item.senderId === me.id;
          return (
            <MessageRow
              item={item}
              isOwn={isOwn}
              isRead={isOwn && me.isPremium && isMessage(item) && item.readAt !== null}
              isPhotoCovered={!isOwn && arePhotosCovered}
              hasDaySeparator={isFirstOfDay(item, items[index - 1])}
              onSelect={setSelectedKey}
              onOpenPhoto={setOpenedPhoto}
            />
          );
        }}
        ListHeaderComponent={
          <View style={styles.header}>
            {thread?.hasOlderMessages &&
              (error ? (
                <Button
                  variant="text"
                  size="small"
                  label={t('common.showMore')}
                  isDisabled={!isOnline}
                  onPress={loadOlderMessages}
                />
              ) : (
                <ActivityIndicator aria-label={t('common.loading')} />
              ))}
          </View>
        }
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isAtEnd && (
        <IconButton
          icon={ChevronDown}
          label={t('chat.jumpToLatest')}
          onPress={scrollToEnd}
          style={styles.jumpButton}
        />
      )}
      <MessageMenu
        client={client}
        item={
          selectedKey === null ? undefined : items.find(item => getItemKey(item) === selectedKey)
        }
        onClose={() => setSelectedKey(null)}
        onReport={onReport}
      />
      <PhotoViewer
        photo={isPhotoPresent ? openedPhoto : null}
        cachePolicy="memory"
        onClose={() => setOpenedPhoto(null)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, sizes, spacing }) => ({
  list: { flex: 1 },
  placeholder: { flexGrow: 1 },
  content: { paddingBottom: spacing.sm },
  header: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  jumpButton: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: spacing.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
