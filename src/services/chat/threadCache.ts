import { createTimers } from './lifecycle';
import { createRecordStorage } from './recordStorage';
import { createStoredThreadSchema } from './recordSchemas';
import { removeExpiredMessages, trimThread } from './thread';
import type { ChatContext, Thread } from './types';

export const MAX_CACHED_THREAD_COUNT = 30;
export const MAX_CACHED_MESSAGE_COUNT = 50;
const MAX_CACHED_TEXT_LENGTH = 100_000;
const WRITE_DELAY_MS = 200;
export const EXPIRY_INTERVAL_MS = 15_000;

export interface ThreadCache {
  restoreThreads(): Promise<void>;
  getThread(id: string): Thread | undefined;
  /** Undefined removes the thread. */
  setThread(id: string, thread: Thread | undefined): void;
  updateThread(id: string, update: (thread: Thread) => Thread): void;
  /** An open thread is neither trimmed nor evicted. Returns the function that closes it. */
  openThread(id: string): () => void;
  getOpenIds(): readonly string[];
}

/** Keeps the most recently used threads in the store and on the device. */
export function createThreadCache(context: ChatContext): ThreadCache {
  const { store, appVersion } = context;
  const records = createRecordStorage(context, 'thread', createStoredThreadSchema(appVersion));
  const timers = createTimers(context);
  const usedAtMsById = new Map<string, number>();
  const openIds: string[] = [];

  const getThread = (id: string): Thread | undefined => store.getState().threads[id];
  const getCachedIds = (): string[] => Object.keys(store.getState().threads);
  const getUsedAtMs = (id: string): number => usedAtMsById.get(id) ?? 0;
  const boundThread = (thread: Thread): Thread =>
    trimThread(thread, MAX_CACHED_MESSAGE_COUNT, MAX_CACHED_TEXT_LENGTH);

  function writeThread(id: string): void {
    const thread = getThread(id);
    void records.write(
      id,
      thread && {
        appVersion,
        // `lastMessage` is a second copy of a text, which expiry would miss.
        thread: {
          ...boundThread(thread),
          conversation: { ...thread.conversation, lastMessage: null },
        },
        usedAtMs: getUsedAtMs(id),
      },
    );
  }

  function evictThread(): void {
    const ids = getCachedIds();
    if (ids.length > MAX_CACHED_THREAD_COUNT) {
      const [id] = ids
        .filter(candidateId => !openIds.includes(candidateId))
        .sort((first, second) => getUsedAtMs(first) - getUsedAtMs(second));
      if (id) {
        setThread(id, undefined);
      }
    }
  }

  function setThread(id: string, thread: Thread | undefined): void {
    const { [id]: previous, ...threads } = store.getState().threads;
    if (thread === previous) {
      return;
    }
    if (thread) {
      threads[id] = openIds.includes(id) ? thread : boundThread(thread);
      if (thread.sequence !== previous?.sequence) {
        usedAtMsById.set(id, Date.now());
      }
    } else {
      usedAtMsById.delete(id);
    }
    store.setState({ threads });
    if (!timers.has(id)) {
      timers.start(id, WRITE_DELAY_MS, () => writeThread(id));
    }
    evictThread();
  }

  function updateThread(id: string, update: (thread: Thread) => Thread): void {
    const thread = getThread(id);
    setThread(id, thread && update(thread));
  }

  /** Uses the device clock, so that messages disappear on a phone that stays offline. */
  function expireMessages(): void {
    getCachedIds().forEach(id =>
      updateThread(id, thread => removeExpiredMessages(thread, Date.now())),
    );
    timers.start('expiry', EXPIRY_INTERVAL_MS, expireMessages);
  }

  return {
    getThread,
    setThread,
    updateThread,
    getOpenIds: () => openIds,
    async restoreThreads() {
      const threads: Record<string, Thread> = {};
      for (const [id, { thread, usedAtMs }] of await records.readAll()) {
        threads[id] = thread;
        usedAtMsById.set(id, usedAtMs);
      }
      store.setState({ threads });
      expireMessages();
    },
    openThread(id) {
      openIds.push(id);
      usedAtMsById.set(id, Date.now());
      return () => {
        openIds.splice(openIds.indexOf(id), 1);
        if (!openIds.includes(id)) {
          updateThread(id, boundThread);
        }
      };
    },
  };
}
