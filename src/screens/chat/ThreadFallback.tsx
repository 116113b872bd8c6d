import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { QueryFallback } from '@/components/QueryView';
import type { ChatClient } from '@/services/chat/chatClient';

interface ThreadFallbackProps {
  client: ChatClient;
  conversationId: string;
}

/** The loading, offline or error state of a thread that is not cached. */
export function ThreadFallback({ client, conversationId }: ThreadFallbackProps): ReactElement {
  const error = useStore(client.store, state => state.errors[conversationId]);
  const refetch = (): Promise<void> => client.synchronizeThread(conversationId);
  return (
    <QueryFallback
      skeleton="rows"
      query={{ error, isError: Boolean(error), isFetching: false, refetch }}
    />
  );
}
