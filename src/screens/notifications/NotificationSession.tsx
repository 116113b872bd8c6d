import { endpoints } from '@carnation/contract';
import { useCallback, useEffect, useRef } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { invalidateEndpoints } from '@/api/cache';
import { callEndpoint } from '@/api/client';
import { useMe } from '@/api/me';
import { refreshNotifications, useMarkNotificationRead } from '@/api/notifications';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useServices } from '@/services/ServicesContext';
import { usePressedNotification } from './startPhoneNotifications';
import { useNotificationPermissionCheck } from './useNotificationPermission';

/** Each message in an open conversation creates a notification and removes it again. */
const REFRESH_INTERVAL_MS = 1000;

function useDeviceRegistration(): void {
  const { push, device } = useServices();
  const isRegistered = useRef(false);
  const registerDevice = useCallback(async () => {
    if (isRegistered.current) {
      return;
    }
    isRegistered.current = true;
    try {
      await callEndpoint(endpoints.setDeviceToken, {
        token: await push.register(),
        platform: device.platform,
      });
    } catch {
      // The next connection repeats the attempt.
      isRegistered.current = false;
    }
  }, [push, device]);
  useEffect(() => {
    void registerDevice();
  }, [registerDevice]);
  useSocketEvent('connect', registerDevice);
}

export function NotificationSession(): null {
  const { isProtected } = useMe();
  const wasProtected = useRef(isProtected);
  const pressedId = usePressedNotification(state => state.id);
  const { mutate: markRead } = useMarkNotificationRead();
  const scheduleRefresh = useThrottledCallback(refreshNotifications, REFRESH_INTERVAL_MS, {
    leading: false,
  });

  useDeviceRegistration();
  useNotificationPermissionCheck();
  useSocketEvent('notifications.changed', scheduleRefresh);
  useSocketEvent('connect', scheduleRefresh);
  // The default preferences depend on `isProtected`.
  useEffect(() => {
    if (wasProtected.current !== isProtected) {
      wasProtected.current = isProtected;
      void invalidateEndpoints(endpoints.listNotificationPreferences);
    }
  }, [isProtected]);
  useEffect(() => {
    if (pressedId !== null) {
      markRead({ id: pressedId });
    }
  }, [pressedId, markRead]);
  return null;
}
