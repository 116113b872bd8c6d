import { endpoints } from '@carnation/contract';
import { invalidateEndpoints, patchEntity } from './cache';
import {
  useEndpointMutation,
  useEndpointPagedQuery,
  useEndpointQuery,
  type ApiMutation,
  type ApiPagedQuery,
  type ApiQuery,
} from './hooks';

const NOTIFICATION_ENDPOINTS = [endpoints.listNotifications, endpoints.countUnreadNotifications];

export function refreshNotifications(): Promise<void> {
  return invalidateEndpoints(...NOTIFICATION_ENDPOINTS);
}

export function useNotifications(): ApiPagedQuery<'listNotifications'> {
  return useEndpointPagedQuery(endpoints.listNotifications, {});
}

export function useUnreadNotificationCount(): number {
  return useEndpointQuery(endpoints.countUnreadNotifications, {}).data?.unreadCount ?? 0;
}

/** Fails without a notice, because the member tapped to open something else. */
export function useMarkNotificationRead(): ApiMutation<'markNotificationRead'> {
  return useEndpointMutation(endpoints.markNotificationRead, {
    updateOptimistically: ({ id }) =>
      patchEntity([endpoints.listNotifications], id, () => ({ isRead: true })),
    invalidates: [endpoints.countUnreadNotifications],
    isErrorShownInline: true,
  });
}

export function useMarkAllNotificationsRead(): ApiMutation<'markAllNotificationsRead'> {
  return useEndpointMutation(endpoints.markAllNotificationsRead, {
    invalidates: NOTIFICATION_ENDPOINTS,
  });
}

export function useNotificationPreferences(): ApiQuery<'listNotificationPreferences'> {
  return useEndpointQuery(endpoints.listNotificationPreferences, {});
}

export function useIsPushEnabled(): boolean {
  return useNotificationPreferences().data?.items.some(({ push }) => push) ?? false;
}

export function useUpdateNotificationPreference(): ApiMutation<'updateNotificationPreference'> {
  return useEndpointMutation(endpoints.updateNotificationPreference, {
    updateOptimistically: changes =>
      patchEntity([endpoints.listNotificationPreferences], changes.type, () => changes),
  });
}
