import { Platform } from 'react-native';
import type { AppServices } from '@/services/appServices';
import { NativeDateTimePicker } from '@/services/native/NativeDateTimePicker';
import { NativeMapView } from '@/services/native/NativeMapView';
import { SESSION_MARKER_KEY, SESSION_TOKEN_KEY } from '@/services/storedSession';
import { createFakeBilling } from '../../billing/fakeBilling';
import { createMemoryStorage, createSessionServices } from '../sessionServices';

const resolveVoid = async () => undefined;

/** Returns the services that screens use while rendering, with the phone's own components. */
export async function createScreenServices(
  apiUrl: string,
  token: string | null,
): Promise<AppServices> {
  const services = createSessionServices(apiUrl);
  if (token !== null) {
    await services.secureStorage.setItem(SESSION_TOKEN_KEY, token);
    await services.storage.setItem(SESSION_MARKER_KEY, 'true');
  }
  const isIos = Platform.OS === 'ios';
  return {
    ...services,
    device: {
      ...services.device,
      platform: isIos ? 'ios' : 'android',
      createUuid: () => crypto.randomUUID(),
    },
    billing: createFakeBilling(isIos ? 'apple' : 'google', createMemoryStorage(), () => 'succeed'),
    location: {
      getPermissionStatus: async () => 'granted',
      requestPermission: async () => 'granted',
      getCurrentPosition: async () => ({ lat: 41.9214, lng: -87.6513 }),
      openSystemSettings: resolveVoid,
    },
    photoPicker: {
      ...services.photoPicker,
      pickPhoto: async () => ({ uri: 'file:///photo.jpg', width: 600, height: 800 }),
    },
    push: {
      register: async () => crypto.randomUUID(),
      unregister: resolveVoid,
      onMessage: () => resolveVoid,
    },
    notificationTray: {
      hasPermission: async () => true,
      listDisplayedIds: async () => [],
      requestPermission: resolveVoid,
      openSystemSettings: resolveVoid,
      display: resolveVoid,
      cancel: resolveVoid,
      onPress: resolveVoid,
    },
    screenProtection: {
      blockScreenshots: resolveVoid,
      allowScreenshots: resolveVoid,
      setHiddenInAppSwitcher: resolveVoid,
    },
    DateTimePicker: NativeDateTimePicker,
    MapView: NativeMapView,
  };
}
