export interface FileStorage {
  /** Stores `data` whole or not at all. */
  write(key: string, data: Buffer): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  read(key: string): Promise<Buffer | null>;
  /** Succeeds when `key` does not exist. */
  remove(key: string): Promise<void>;
}
