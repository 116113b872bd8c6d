import { createStore } from 'zustand/vanilla';
import { sortEntries, startOutbox } from './outbox';
import type { Outbox } from './outbox';
import { createRecordStorage } from './recordStorage';
import { draftSchema, outboxEntrySchema } from './recordSchemas';
import { startSynchronizer } from './synchronizer';
import type { Synchronizer } from './synchronizer';
import { createThreadCache } from './threadCache';
import type { ChatContext, ChatOptions, ChatState } from './types';

export interface ChatClient extends Outbox, Omit<Synchronizer, 'receiveMessage'> {
  store: ChatContext['store'];
  /** Loads the thread and keeps all its loaded messages. Returns the function that closes it. */
  openThread(conversationId: string): () => void;
  getDraft(conversationId: string): string;
  setDraft(conversationId: string, text: string): void;
}

/**
 * Restores one member's outbox, threads and drafts, and keeps them synchronised until `signal` is
 * aborted. It depends on neither React nor React Native.
 */
export async function startChatClient(
  options: ChatOptions,
  signal: AbortSignal,
): Promise<ChatClient> {
  const store = createStore<ChatState>(() => ({
    threads: {},
    errors: {},
    outbox: [],
    isRateLimited: false,
  }));
  const context = { ...options, store, signal };
  const cache = createThreadCache(context);
  const outboxRecords = createRecordStorage(context, 'outbox', outboxEntrySchema);
  const draftRecords = createRecordStorage(context, 'draft', draftSchema);

  const [entries, drafts] = await Promise.all([
    outboxRecords.readAll(),
    draftRecords.readAll(),
    cache.restoreThreads(),
  ]);
  const outbox = sortEntries(entries.values());
  store.setState({ outbox });
  // Only the outbox refers to a picked photo across launches.
  options.photoPicker
    .deleteOrphanedPhotos(outbox.flatMap(entry => entry.localPhoto ?? []))
    .catch(() => undefined);

  const { receiveMessage, ...synchronizer } = startSynchronizer(context, cache);
  return {
    ...synchronizer,
    ...startOutbox(context, outboxRecords, receiveMessage),
    store,
    openThread(conversationId) {
      const closeThread = cache.openThread(conversationId);
      void synchronizer.synchronizeThread(conversationId);
      return closeThread;
    },
    getDraft: conversationId => drafts.get(conversationId) ?? '',
    setDraft(conversationId, text) {
      drafts.set(conversationId, text);
      void draftRecords.write(conversationId, text || undefined);
    },
  };
}
