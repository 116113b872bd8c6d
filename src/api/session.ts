import { Image } from 'expo-image';
import { resolveConfirmation } from '@/components/confirmAction';
import { hideNotice } from '@/components/notices';
import {
  disableAppLock,
  eraseDevicePin,
  restoreAppLock,
  saveDevicePin,
} from '@/services/appLock/devicePin';
import type { AppServices } from '@/services/appServices';
import { readStoredSession, SESSION_MARKER_KEY, SESSION_TOKEN_KEY } from '@/services/storedSession';
import { useAppLock } from '@/stores/appLock';
import { runSignOutCleanups, useSession } from '@/stores/session';
import { startQueryPersistence } from './persistence';
import { queryClient } from './queryClient';
import { enqueueRevocation, sendRevocations } from './revocations';

let lastSignOut: Promise<void> = Promise.resolve();

/** Erases the member's data from the device. A failing step does not prevent the others. */
async function discardSession(services: AppServices, token: string | null): Promise<void> {
  const { secureStorage } = services;
  hideNotice();
  resolveConfirmation(false);
  await runSignOutCleanups(services);
  queryClient.clear();
  await Promise.allSettled([
    token !== null && enqueueRevocation(secureStorage, token),
    // The PIN is erased after the token, so that an interruption leaves no unlocked session.
    secureStorage.removeItem(SESSION_TOKEN_KEY).then(() => eraseDevicePin(services)),
    services.storage.clear(),
    services.photoPicker.clearTemporaryFiles(),
    services.files.clearTemporaryFiles(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
  void sendRevocations(secureStorage);
}

/** Resumes the stored session and its cached content, without waiting for the network. */
export async function restoreSession(services: AppServices): Promise<void> {
  try {
    // The session is not resumed when its lock is unreadable.
    await restoreAppLock(services);
    const { token, hasMarker } = await readStoredSession(services);
    if (token !== null && hasMarker) {
      await startQueryPersistence(services);
      useSession.setState({ token });
    } else if (token !== null || hasMarker) {
      await discardSession(services, token);
    }
  } finally {
    useSession.setState({ isRestored: true });
  }
}

/** `pin` is the account's PIN, if it has one. It then locks this device too. */
export async function startSession(
  services: AppServices,
  token: string,
  pin?: string,
): Promise<void> {
  await signOut(services);
  // A session remains in storage if the keychain was unreadable at launch.
  const previousSession = await readStoredSession(services);
  if (previousSession.hasMarker) {
    await discardSession(services, previousSession.token);
  }
  await (pin === undefined ? disableAppLock(services) : saveDevicePin(services, pin));
  useAppLock.setState({ isLocked: false, nextAttemptTime: 0 });
  await services.secureStorage.setItem(SESSION_TOKEN_KEY, token);
  await services.storage.setItem(SESSION_MARKER_KEY, 'true');
  await startQueryPersistence(services);
  useSession.setState({ token });
}

/** Takes effect at once, also offline. The server is told when it is next reachable. */
export function signOut(services: AppServices): Promise<void> {
  const { token } = useSession.getState();
  if (token !== null) {
    useSession.setState({ token: null });
    lastSignOut = discardSession(services, token);
  }
  return lastSignOut;
}
