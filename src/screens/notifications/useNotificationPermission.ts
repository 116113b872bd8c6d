import { useCallback } from 'react';
import { create } from 'zustand';
import { useIsPushEnabled } from '@/api/notifications';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { withSystemDialog } from '@/services/appLock/backgroundLock';
import type { AppStorage } from '@/services/storage';
import { useServices } from '@/services/ServicesContext';
import { registerSignOutCleanup } from '@/stores/session';

/** Missing until the system prompt is shown, then `requested`, or `dismissed` with the banner. */
const PROMPT_STATE_KEY = 'notifications.promptState';

export const useNotificationPermission = create(() => ({
  isDenied: false,
  isBannerDismissed: false,
}));

registerSignOutCleanup(() =>
  useNotificationPermission.setState(useNotificationPermission.getInitialState()),
);

export function dismissPermissionBanner(storage: AppStorage): Promise<void> {
  useNotificationPermission.setState({ isBannerDismissed: true });
  return storage.setItem(PROMPT_STATE_KEY, 'dismissed');
}

/** Prompts once per sign-in, and never a member who has every push notification off. */
export function useNotificationPermissionCheck(): void {
  const { notificationTray, storage } = useServices();
  const isPushEnabled = useIsPushEnabled();
  useForegroundEffect(
    useCallback(async () => {
      const promptState = await storage.getItem(PROMPT_STATE_KEY);
      if (isPushEnabled && promptState === null) {
        await storage.setItem(PROMPT_STATE_KEY, 'requested');
        await withSystemDialog(() => notificationTray.requestPermission());
      }
      useNotificationPermission.setState({
        isDenied: isPushEnabled && !(await notificationTray.hasPermission()),
        isBannerDismissed: promptState === 'dismissed',
      });
    }, [isPushEnabled, notificationTray, storage]),
  );
}
