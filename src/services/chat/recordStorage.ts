import type { ZodType } from 'zod';
import { createSerialQueue } from '../serialQueue';
import type { ChatContext } from './types';

export interface RecordStorage<Value> {
  /** Skips a record that cannot be read, and removes one that does not match the schema. */
  readAll(): Promise<Map<string, Value>>;
  /** Stores `value`, or removes the record if it is undefined. Resolves to whether that succeeded. */
  write(id: string, value: Value | undefined): Promise<boolean>;
}

/** Stores one member's records as JSON, one key each. Writes complete in the order of the calls. */
export function createRecordStorage<Value>(
  { storage, memberId, signal }: ChatContext,
  name: string,
  schema: ZodType<Value>,
): RecordStorage<Value> {
  const prefix = `chat.${memberId}.${name}.`;
  const enqueueWrite = createSerialQueue();

  async function readEntry(key: string): Promise<[string, Value]> {
    const result = schema.safeParse(JSON.parse((await storage.getItem(key)) ?? ''));
    if (!result.success) {
      await storage.removeItem(key);
      throw result.error;
    }
    return [key.slice(prefix.length), result.data];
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
    write: (id, value) => enqueueWrite(() => writeValue(prefix + id, value)).catch(() => false),
  };
}
