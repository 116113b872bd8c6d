import type { Conversation } from '@carnation/contract';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { findListedConversation, useMarkConversationRead } from '@/api/chat';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useIsBehindLock } from '@/hooks/useIsBehindLock';
import type { ChatClient } from '@/services/chat/chatClient';
import type { Thread } from '@/services/chat/types';

interface OpenConversation {
  /** Comes from the conversation list until `thread` has loaded. */
  conversation: Conversation | undefined;
  thread: Thread | undefined;
  error: unknown;
  isRateLimited: boolean;
}

/** Keeps the thread `id` open, and marks it as read while it is on screen. */
export function useConversation(client: ChatClient, id: string): OpenConversation {
  const thread = useStore(client.store, state => state.threads[id]);
  const error = useStore(client.store, state => state.errors[id]);
  const isRateLimited = useStore(client.store, state => state.isRateLimited);
  const { mutate: markRead } = useMarkConversationRead();
  const isBehindLock = useIsBehindLock();
  const unreadConversation =
    useIsFocused() && !isBehindLock && thread?.conversation.unreadCount
      ? thread.conversation
      : null;

  useEffect(() => client.openThread(id), [client, id]);
  useForegroundEffect(
    useCallback(() => {
      if (unreadConversation && AppState.currentState === 'active') {
        markRead({ id: unreadConversation.id });
      }
    }, [unreadConversation, markRead]),
  );

  const conversation = thread?.conversation ?? findListedConversation(id);
  return { conversation, thread, error, isRateLimited };
}
