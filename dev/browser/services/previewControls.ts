import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { AppIconName } from '@/services/appIcon';
import type { DevicePosition } from '@/services/location';
import type { TrayNotification } from '@/services/notificationTray';
import type { BillingOutcome } from '../../billing/fakeReceipt';

/** The state of the simulated phone. The control panel edits it and the stand-ins read it. */
export interface PreviewControls {
  position: DevicePosition;
  isLocationDenied: boolean;
  /** False until the app first asks for the location permission. */
  hasRequestedLocation: boolean;
  billingOutcome: BillingOutcome;
  isOffline: boolean;
  areNotificationsDenied: boolean;
  /** Newest first. */
  trayNotifications: TrayNotification[];
  /** The photo that the next pick returns. When null, the picker opens a file chooser. */
  nextPhotoUrl: string | null;
  appIconName: AppIconName;
}

export const SAMPLE_POSITIONS = {
  Bangkok: { lat: 13.7286, lng: 100.534 },
  Chicago: { lat: 41.9214, lng: -87.6513 },
  Berlin: { lat: 52.4986, lng: 13.3527 },
  Kampala: { lat: 0.3163, lng: 32.5822 },
};

/** Stored per tab, so that it survives a reload. */
export const usePreviewControls = create<PreviewControls>()(
  persist(
    (): PreviewControls => ({
      position: SAMPLE_POSITIONS.Chicago,
      isLocationDenied: false,
      hasRequestedLocation: false,
      billingOutcome: 'succeed',
      isOffline: false,
      areNotificationsDenied: false,
      trayNotifications: [],
      nextPhotoUrl: null,
      appIconName: 'default',
    }),
    { name: 'previewControls', storage: createJSONStorage(() => sessionStorage) },
  ),
);
