import type { AppServices } from '@/services/appServices';
import type { AppStorage } from '@/services/storage';

export function createMemoryStorage(): AppStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
}

/** Returns only the services that signing in and out use, in memory. */
export function createSessionServices(apiUrl: string): AppServices {
  const services: { [Name in keyof AppServices]?: Partial<AppServices[Name]> } = {
    apiUrl,
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
    network: {
      subscribe(listener) {
        listener(true);
        return () => undefined;
      },
    },
    billing: {
      getUnfinishedReceipts: async () => [],
      subscribeToTransactions: () => () => undefined,
    },
    device: {
      appVersion: '1.0.0',
      model: 'Test phone',
      createUuid: () => crypto.randomUUID(),
      getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    appIcon: { getCurrentIcon: () => 'default' },
    photoPicker: {
      deletePhoto: async () => undefined,
      deleteOrphanedPhotos: async () => undefined,
      clearTemporaryFiles: async () => undefined,
    },
    files: { clearTemporaryFiles: async () => undefined },
  };
  return services as AppServices;
}
