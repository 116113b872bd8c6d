import type { Conversation, Photo, ReportTarget } from '@carnation/contract';
import Hand from 'lucide-react-native/icons/hand';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/EmptyState';
import { PhotoViewer } from '@/components/PhotoViewer';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ChatClient } from '@/services/chat/chatClient';
import type { Thread } from '@/services/chat/types';
import { createStyles } from '@/theme';
import { MessageMenu } from './MessageMenu';
import { MessageRows } from './MessageRows';
import { ThreadFallback } from './ThreadFallback';
import { getItemKey, listThreadItems } from './threadItem';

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
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [openedPhoto, setOpenedPhoto] = useState<Photo | null>(null);
  // A photo that is unsent or expires while it is open closes too.
  const isPhotoPresent =
    openedPhoto && thread?.messages.some(({ photo }) => photo?.id === openedPhoto.id);
  const isFirstPageMissing = thread?.hasOlderMessages && thread.messages.length === 0;
  const loadOlderMessages = useCallback(() => client.loadOlderMessages(id), [client, id]);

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
      <MessageRows
        items={items}
        arePhotosCovered={arePhotosCovered}
        hasOlderMessages={!!thread?.hasOlderMessages}
        hasFailed={!!error}
        onLoadOlder={loadOlderMessages}
        onSelect={setSelectedKey}
        onOpenPhoto={setOpenedPhoto}
      />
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

const useStyles = createStyles(() => ({
  list: { flex: 1 },
  placeholder: { flexGrow: 1 },
}));
