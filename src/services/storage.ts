/** A persistent map from string keys to string values. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * The keychain, for small secrets. Values never leave this device. Keys may contain only ASCII
 * letters, digits, `.`, `-` and `_`.
 */
export type SecureStorage = KeyValueStorage;

/** Unencrypted storage inside the app sandbox, excluded from backups. */
export interface AppStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  clear(): Promise<void>;
}
