import type { AppServices } from '../appServices';
import { appIcon } from './appIcon';
import { billing } from './billing';
import { device } from './device';
import { faceModel } from './faceModel';
import { files } from './files';
import { location } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeMapView } from './NativeMapView';
import { createNetworkService } from './network';
import { notificationTray } from './notificationTray';
import { photoPicker } from './photoPicker';
import { createPushService } from './push';
import { screenProtection } from './screenProtection';
import { secureStorage, storage } from './storage';

export function createNativeServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    secureStorage,
    storage,
    network: createNetworkService(apiUrl),
    push: createPushService({ apiUrl, secureStorage, storage }),
    notificationTray,
    billing,
    photoPicker,
    faceModel,
    location,
    device,
    files,
    screenProtection,
    appIcon,
    DateTimePicker: NativeDateTimePicker,
    MapView: NativeMapView,
  };
}
