import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { memoizeAsync } from '../memoizeAsync';
import type { AppStorage, SecureStorage } from '../storage';

export const storage: AppStorage = createAsyncStorage('app');

/** A database of its own, which `storage.clear` leaves intact. */
const installationStorage = createAsyncStorage('installation');
const KEYCHAIN_SERVICE_KEY = 'keychainService';

/**
 * The iOS keychain survives deletion of the app. A service name per installation keeps a
 * reinstalled app from opening the previous session.
 */
const getKeychainOptions = memoizeAsync(async (): Promise<SecureStore.SecureStoreOptions> => {
  let keychainService = await installationStorage.getItem(KEYCHAIN_SERVICE_KEY);
  if (keychainService === null) {
    keychainService = randomUUID();
    await installationStorage.setItem(KEYCHAIN_SERVICE_KEY, keychainService);
  }
  // Background tasks read the session token while the device is locked.
  return { keychainService, keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
});

export const secureStorage: SecureStorage = {
  getItem: async key => SecureStore.getItemAsync(key, await getKeychainOptions()),
  setItem: async (key, value) => SecureStore.setItemAsync(key, value, await getKeychainOptions()),
  removeItem: async key => SecureStore.deleteItemAsync(key, await getKeychainOptions()),
};
