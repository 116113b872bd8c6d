import type { AppServices } from '@/services/appServices';
import packageJson from '../../../package.json';
import { createFakeBilling } from '../../billing/fakeBilling';
import { launchParameters } from '../launchParameters';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserMapView } from './BrowserMapView';
import { faceModel } from './faceModel';
import { files } from './files';
import { location } from './location';
import { network } from './network';
import { notificationTray } from './notificationTray';
import { photoPicker } from './photoPicker';
import { usePreviewControls } from './previewControls';
import { push } from './push';
import { screenProtection } from './screenProtection';
import { createTabStorage, secureStorage, storage } from './storage';

export const browserServices: AppServices = {
  apiUrl: launchParameters.apiUrl,
  secureStorage,
  storage,
  network,
  push,
  notificationTray,
  billing: createFakeBilling(
    'google',
    createTabStorage('store'),
    () => usePreviewControls.getState().billingOutcome,
  ),
  photoPicker,
  faceModel,
  location,
  device: {
    appVersion: packageJson.version,
    model: 'Browser preview',
    platform: 'web',
    createUuid: () => crypto.randomUUID(),
    getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
  },
  files,
  screenProtection,
  appIcon: {
    getCurrentIcon: () => usePreviewControls.getState().appIconName,
    setIcon: async appIconName => {
      usePreviewControls.setState({ appIconName });
    },
  },
  DateTimePicker: BrowserDateTimePicker,
  MapView: BrowserMapView,
};
