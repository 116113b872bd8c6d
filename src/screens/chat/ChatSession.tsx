import { useEffect, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { refreshConversations, removeExpiredPreviews, useConversationList } from '@/api/chat';
import { callEndpoint } from '@/api/client';
import { useMe } from '@/api/me';
import { uploadPhoto } from '@/api/uploads';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { startChatClient } from '@/services/chat/chatClient';
import { EXPIRY_INTERVAL_MS } from '@/services/chat/threadCache';
import type { ChatOptions } from '@/services/chat/types';
import { getSocket } from '@/services/realtime/socket';
import { useServices } from '@/services/ServicesContext';
import { useChatSession } from '@/stores/chat';
import { registerSignOutCleanup } from '@/stores/session';

/** Lets a message and the event of its being read share one refetch. */
const LIST_REFRESH_DELAY_MS = 300;
const MAX_LIST_REFRESH_DELAY_MS = 1000;

/** Runs the chat client and keeps the conversation list current while a member is signed in. */
export function ChatSession(): null {
  const { storage, photoPicker, device } = useServices();
  const { id: memberId, isPremium } = useMe();
  const client = useChatSession(session => session.client);
  const wasPremium = useRef(isPremium);

  useEffect(() => {
    const controller = new AbortController();
    const options: ChatOptions = {
      memberId,
      appVersion: device.appVersion,
      storage,
      photoPicker,
      callEndpoint,
      socket: getSocket(),
      uploadPhoto: photo => uploadPhoto(photoPicker, photo),
      createUuid: () => device.createUuid(),
    };
    function stopClient(): void {
      controller.abort();
      useChatSession.setState({ client: null });
    }
    void startChatClient(options, controller.signal).then(startedClient => {
      if (!controller.signal.aborted) {
        useChatSession.setState({ client: startedClient });
      }
    });
    const unregisterCleanup = registerSignOutCleanup(stopClient);
    return () => {
      unregisterCleanup();
      stopClient();
    };
  }, [memberId, storage, photoPicker, device]);

  useEffect(() => {
    if (client && wasPremium.current !== isPremium) {
      wasPremium.current = isPremium;
      client.invalidateThreads();
    }
  }, [client, isPremium]);

  // Observed here, so that an unsent text leaves the stored list before the tab is ever opened.
  const pages = useConversationList().data?.pages;
  useEffect(() => {
    const expirePreviews = (): void => pages?.forEach(page => removeExpiredPreviews(page.items));
    expirePreviews();
    const interval = setInterval(expirePreviews, EXPIRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [pages]);

  const refreshList = useDebouncedCallback(refreshConversations, LIST_REFRESH_DELAY_MS, {
    maxWait: MAX_LIST_REFRESH_DELAY_MS,
  });
  useSocketEvent('connect', refreshList);
  useSocketEvent('message.ack', refreshList);
  useSocketEvent('message.new', refreshList);
  useSocketEvent('conversation.changed', refreshList);
  return null;
}
