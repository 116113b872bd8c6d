import { useCallback } from 'react';
import { create } from 'zustand';
import { showNotice } from '@/components/notices';
import { i18n } from '@/i18n';
import { withSystemDialog } from '@/services/appLock/backgroundLock';
import type { DevicePosition, PermissionStatus } from '@/services/location';
import { useServices } from '@/services/ServicesContext';
import { useForegroundEffect } from './useForegroundEffect';

interface DeviceLocation {
  /** Null until the system has answered. */
  permissionStatus: PermissionStatus | null;
  /** Shows the system prompt, or opens the system settings when the status is `blocked`. */
  requestPermission(): Promise<void>;
  /** Prompts for permission if needed. Resolves to null, after a notice that says why, on failure. */
  requestPosition(): Promise<DevicePosition | null>;
}

const usePermissionStore = create<{ status: PermissionStatus | null }>(() => ({ status: null }));

function storeStatus(status: PermissionStatus): PermissionStatus {
  usePermissionStore.setState({ status });
  return status;
}

export function useDeviceLocation(): DeviceLocation {
  const { location } = useServices();
  const permissionStatus = usePermissionStore(state => state.status);
  const readStatus = useCallback(
    () => location.getPermissionStatus().then(storeStatus),
    [location],
  );
  useForegroundEffect(readStatus);

  const requestPermission = useCallback(async () => {
    if ((await readStatus()) === 'blocked') {
      await location.openSystemSettings();
    } else {
      storeStatus(await withSystemDialog(() => location.requestPermission()));
    }
  }, [location, readStatus]);

  const requestPosition = useCallback(async () => {
    if (storeStatus(await withSystemDialog(() => location.requestPermission())) !== 'granted') {
      showNotice(i18n.t('profile.location.denied'), {
        variant: 'warning',
        action: { label: i18n.t('profile.openSettings'), onPress: location.openSystemSettings },
      });
      return null;
    }
    return location.getCurrentPosition().catch(() => {
      showNotice(i18n.t('profile.location.unavailable'), { variant: 'warning' });
      return null;
    });
  }, [location]);

  return { permissionStatus, requestPermission, requestPosition };
}
