import type { NotificationTarget } from '@carnation/contract';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { navigationRef } from '@/navigation/navigationRef';
import type { AppServices } from '@/services/appServices';
import { createTraySynchronizer } from '@/services/notifications/traySynchronizer';
import { useAppLock } from '@/stores/appLock';
import { usePreferencesStore } from '@/stores/preferences';
import { registerSignOutCleanup } from '@/stores/session';
import { stripBidiControls } from '@/utils/formatUserText';
import { formatNotificationTitle, openNotificationTarget } from './notificationContent';

/** A tap can precede the session, so the id waits here until it can be marked as read. */
export const usePressedNotification = create<{ id: string | null }>(() => ({ id: null }));

function isConversationOpen({ type, targetId }: NotificationTarget): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return (
    type === 'message' &&
    AppState.currentState === 'active' &&
    !useAppLock.getState().isLocked &&
    route?.name === 'Conversation' &&
    route.params?.conversationId === targetId
  );
}

/** Call it at the module scope of the entry point: a background launch mounts no component. */
export function startPhoneNotifications({
  push,
  notificationTray: tray,
  storage,
}: AppServices): void {
  const synchronizeTray = createTraySynchronizer({
    tray,
    storage,
    async prepareNotification({ actorName, text, ...target }) {
      if (isConversationOpen(target) || !(await tray.hasPermission())) {
        return null;
      }
      // In a background launch, nothing has read the language preference yet.
      if (!usePreferencesStore.persist.hasHydrated()) {
        await usePreferencesStore.persist.rehydrate();
      }
      return {
        target,
        title: formatNotificationTitle(target.type, actorName),
        body: text && stripBidiControls(text),
      };
    },
  });
  push.onMessage(synchronizeTray);

  tray.onPress(target => {
    // Android can report the tap that launched the app twice.
    if (target.id !== usePressedNotification.getState().id) {
      usePressedNotification.setState({ id: target.id });
      openNotificationTarget(target);
    }
  });

  registerSignOutCleanup(() => push.unregister());
  registerSignOutCleanup(() => {
    usePressedNotification.setState({ id: null });
    return synchronizeTray({ notifications: [] });
  });
}
