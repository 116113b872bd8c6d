// The stored formats. A change must accept what earlier releases wrote: see docs/device-storage.md.
import { photoSchema } from '@carnation/contract';
import { z } from 'zod';
import type { FailureCode, OutboxEntry, Thread } from './types';

interface StoredThread {
  appVersion: string;
  thread: Thread;
  usedAtMs: number;
}

export const draftSchema = z.string();

export const outboxEntrySchema: z.ZodType<OutboxEntry> = z.object({
  clientId: z.string(),
  conversationId: z.string(),
  order: z.number(),
  text: z.string(),
  localPhoto: z.object({ uri: z.string(), width: z.number(), height: z.number() }).optional(),
  // After a change of `photoSchema`, `localPhoto` is uploaded again.
  upload: photoSchema.optional().catch(undefined),
  failureCode: z.custom<FailureCode>(code => typeof code === 'string').optional(),
});

/** A thread holds contract types, so one that another `appVersion` stored is fetched again. */
export function createStoredThreadSchema(appVersion: string): z.ZodType<StoredThread> {
  return z.object({
    appVersion: z.literal(appVersion),
    thread: z.custom<Thread>(),
    usedAtMs: z.number(),
  });
}
