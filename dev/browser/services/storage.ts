import type { AppStorage } from '@/services/storage';

/** Uses `sessionStorage`, which survives a reload and is per tab: two tabs are two phones. */
export function createTabStorage(namespace: string): AppStorage {
  const prefix = `${namespace}:`;
  const getPrefixedKeys = (): string[] =>
    Object.keys(sessionStorage).filter(key => key.startsWith(prefix));
  return {
    getItem: async key => sessionStorage.getItem(prefix + key),
    setItem: async (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: async key => sessionStorage.removeItem(prefix + key),
    getAllKeys: async () => getPrefixedKeys().map(key => key.slice(prefix.length)),
    clear: async () => getPrefixedKeys().forEach(key => sessionStorage.removeItem(key)),
  };
}

export const secureStorage = createTabStorage('secureStorage');
export const storage = createTabStorage('storage');
