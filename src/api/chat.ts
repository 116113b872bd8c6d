import { endpoints, type Conversation } from '@carnation/contract';
import { isExpired } from '@/services/chat/thread';
import { invalidateEndpoints, patchEntity, removeEntity } from './cache';
import {
  useEndpointMutation,
  useEndpointPagedQuery,
  useEndpointQuery,
  type ApiMutation,
  type ApiPagedQuery,
} from './hooks';
import { useMe } from './me';
import { queryClient } from './queryClient';
import { getQueryKey } from './queryKeys';

/** Socket events keep the list current. Only the online state needs polling. */
const ONLINE_STATE_INTERVAL_MS = 30_000;
const SUMMARY_ENDPOINTS = [endpoints.listConversations, endpoints.getUnreadMessageCount];

export function useConversationList({ isPolled = false } = {}): ApiPagedQuery<'listConversations'> {
  return useEndpointPagedQuery(
    endpoints.listConversations,
    {},
    {
      staleTime: ONLINE_STATE_INTERVAL_MS,
      refetchInterval: isPolled && ONLINE_STATE_INTERVAL_MS,
      // At launch, the socket's first connection refetches a restored list.
      refetchOnMount: isPolled,
    },
  );
}

/** Reads the cached list without subscribing to it. */
export function findListedConversation(id: string): Conversation | undefined {
  return queryClient
    .getQueriesData<ApiPagedQuery<'listConversations'>['data']>({
      queryKey: getQueryKey(endpoints.listConversations),
    })
    .flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? [])
    .find(conversation => conversation.id === id);
}

export function useUnreadMessageCount(): number {
  const options = { enabled: useMe().status === 'approved', refetchOnMount: false };
  return useEndpointQuery(endpoints.getUnreadMessageCount, {}, options).data?.unreadCount ?? 0;
}

export function refreshConversations(): Promise<void> {
  return invalidateEndpoints(...SUMMARY_ENDPOINTS);
}

/** Removes each expired `lastMessage` from the cached list, which is also stored on the device. */
export function removeExpiredPreviews(conversations: Conversation[]): void {
  for (const { id, lastMessage } of conversations) {
    if (lastMessage && isExpired(lastMessage, Date.now())) {
      patchEntity([endpoints.listConversations], id, () => ({ lastMessage: null }));
    }
  }
}

/** A failure shows no notice: the next synchronisation of the thread repeats the request. */
export function useMarkConversationRead(): ApiMutation<'markConversationRead'> {
  return useEndpointMutation(endpoints.markConversationRead, {
    isErrorShownInline: true,
    onSuccess: (_response, { id }) =>
      patchEntity([endpoints.listConversations], id, () => ({ unreadCount: 0 })),
  });
}

export function useClearConversation(): ApiMutation<'clearConversation'> {
  return useEndpointMutation(endpoints.clearConversation, {
    onSuccess: (_response, { id }) => removeEntity([endpoints.listConversations], id),
    invalidates: SUMMARY_ENDPOINTS,
  });
}

export function useSetMessageLifetime(): ApiMutation<'setMessageLifetime'> {
  return useEndpointMutation(endpoints.setMessageLifetime);
}

export function useUnsendMessage(): ApiMutation<'unsendMessage'> {
  return useEndpointMutation(endpoints.unsendMessage);
}

/** Resolves to the existing conversation with the member, if there is one. */
export function useCreateConversation(): ApiMutation<'openConversation'> {
  return useEndpointMutation(endpoints.openConversation, {
    invalidates: [endpoints.listConversations],
  });
}
