import type { ChatContext } from './types';

export interface RecordStorage<Value> {
  readAll(): Promise<Map<string, Value>>;
  /** Stores `value`, or removes the record if it is undefined. Resolves to whether that succeeded. */
  write(id: string, value: Value | undefined): Promise<boolean>;
}

/** Stores one member's records as JSON, one key each. Writes complete in the order of the calls. */
export function createRecordStorage<Value>(
  { storage, memberId, signal }: ChatContext,
  name: string,
): RecordStorage<Value> {
  const prefix = `chat.${memberId}.${name}.`;
  let lastWrite = Promise.resolve(true);

  async function readEntry(key: string): Promise<[string, Value]> {
    return [key.slice(prefix.length), JSON.parse((await storage.getItem(key)) ?? '')];
  }

  async function writeValue(key: string, value: Value | undefined): Promise<boolean> {
    if (signal.aborted) {
      return false;
    }
    await (value === undefined
      ? storage.removeItem(key)
      : storage.setItem(key, JSON.stringify(value)));
    return true;
  }

  return {
    async readAll() {
      const keys = await storage.getAllKeys().catch(() => []);
      const results = await Promise.allSettled(
        keys.filter(key => key.startsWith(prefix)).map(readEntry),
      );
      return new Map(
        results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : [])),
      );
    },
    write(id, value) {
      lastWrite = lastWrite.then(() => writeValue(prefix + id, value)).catch(() => false);
      return lastWrite;
    },
  };
}
