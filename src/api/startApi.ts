import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createBackgroundLockListener } from '@/services/appLock/backgroundLock';
import type { AppServices } from '@/services/appServices';
import { initializeSocket } from '@/services/realtime/socket';
import { configureClient } from './client';
import { sendRevocations } from './revocations';
import { restoreSession, signOut } from './session';

/** Binds the client, socket and query cache to `services`. Returns the function that unbinds. */
export function startApi(services: AppServices): () => void {
  const { apiUrl, network, secureStorage } = services;
  configureClient({ apiUrl, onSessionExpired: () => signOut(services) });
  initializeSocket(apiUrl);

  // Removes the default listener: `network` is the only source of the online state.
  onlineManager.setEventListener(() => undefined);
  const unsubscribeFromNetwork = network.subscribe(isOnline => {
    onlineManager.setOnline(isOnline);
    if (isOnline) {
      void sendRevocations(secureStorage);
    }
  });
  const updateAppLock = createBackgroundLockListener(services.device.platform);
  const appStateSubscription = AppState.addEventListener('change', state => {
    updateAppLock(state);
    focusManager.setFocused(state !== 'background');
    if (state === 'active') {
      void sendRevocations(secureStorage);
    }
  });
  void restoreSession(services);
  // A data export from the previous run must not stay on the device.
  void services.files.clearTemporaryFiles();

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
