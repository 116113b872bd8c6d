import type { ComponentType } from 'react';
import type { AppIconService } from './appIcon';
import type { BillingService } from './billing';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DeviceService } from './device';
import type { FaceModel } from './faceModel';
import type { FileService } from './files';
import type { LocationService } from './location';
import type { MapViewProps } from './map/mapView';
import type { NetworkService } from './network';
import type { NotificationTray } from './notificationTray';
import type { PhotoPicker } from './photoPicker';
import type { PushService } from './push';
import type { ScreenProtection } from './screenProtection';
import type { AppStorage, SecureStorage } from './storage';

/** Everything platform-specific that an entry point passes to `App`. */
export interface AppServices {
  /** Base URL of the server, without a trailing slash. */
  apiUrl: string;
  secureStorage: SecureStorage;
  storage: AppStorage;
  network: NetworkService;
  push: PushService;
  notificationTray: NotificationTray;
  billing: BillingService;
  photoPicker: PhotoPicker;
  faceModel: FaceModel;
  location: LocationService;
  device: DeviceService;
  files: FileService;
  screenProtection: ScreenProtection;
  appIcon: AppIconService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
}
