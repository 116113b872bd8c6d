import { endpoints, HOUR_MS } from '@carnation/contract';
import type { Conversation, Message } from '@carnation/contract';
import { hasErrorCode } from '../../utils/apiError';
import { getRetryDelayMs } from '../realtime/retryDelay';
import { addSocketListeners, createTimers } from './lifecycle';
import { addLiveMessage, addOlderPage, applyChanges, createThread } from './thread';
import { MAX_CACHED_MESSAGE_COUNT } from './threadCache';
import type { ThreadCache } from './threadCache';
import type { ChatContext, Thread } from './types';

const PAGE_SIZE = MAX_CACHED_MESSAGE_COUNT;
/** Photo URLs last at least 23 hours. An older thread is fetched again, with new URLs. */
const MAX_THREAD_AGE_MS = 20 * HOUR_MS;
/** Further behind than this, fetching the newest page is cheaper than replaying the log. */
const MAX_REPLAYED_CHANGE_COUNT = 2000;
/** Keeps the online state in an open thread current. */
const REFRESH_INTERVAL_MS = 30_000;

export interface Synchronizer {
  /** Fetches what the thread has missed. A failure is stored in `errors` and retried. */
  synchronizeThread(id: string): Promise<void>;
  loadOlderMessages(id: string): Promise<void>;
  /** Fetches each thread in full at its next synchronisation: for when the visibility of receipts changes. */
  invalidateThreads(): void;
  receiveMessage(message: Message): void;
}

function isBehind(thread: Thread | undefined, latest: Conversation | undefined): boolean {
  return (
    !thread ||
    thread.conversation.state !== latest?.state ||
    thread.conversation.clearedSequence !== latest.clearedSequence ||
    thread.sequence !== latest.lastSequence
  );
}

function isReplayable(thread: Thread | undefined): thread is Thread {
  return (
    thread !== undefined &&
    thread.conversation.state !== 'unavailable' &&
    Math.abs(Date.now() - thread.loadedAtMs) < MAX_THREAD_AGE_MS
  );
}

export function startSynchronizer(context: ChatContext, cache: ThreadCache): Synchronizer {
  const { store, socket, signal, callEndpoint } = context;
  const timers = createTimers(context);
  const lastTasks = new Map<string, Promise<void>>();
  const waitingTasks = new Map<string, Promise<void>>();
  const failedIds = new Set<string>();
  let retryCount = 0;

  function scheduleRetry(): void {
    if (!timers.has('retry')) {
      timers.start('retry', getRetryDelayMs(retryCount), () => synchronizeAll());
      retryCount += 1;
    }
  }

  async function runTask(id: string, task: () => Promise<void>): Promise<void> {
    if (signal.aborted) {
      return;
    }
    if (failedIds.delete(id)) {
      store.setState(({ errors }) => ({ errors: { ...errors, [id]: undefined } }));
    }
    try {
      await task();
      retryCount = 0;
    } catch (error) {
      failedIds.add(id);
      store.setState(({ errors }) => ({ errors: { ...errors, [id]: error } }));
      if (hasErrorCode(error, 'not_found')) {
        cache.setThread(id, undefined);
      } else {
        scheduleRetry();
      }
    }
  }

  /** Runs one thread's requests in turn, so that an older response never overwrites a newer one. */
  function enqueueTask(id: string, task: () => Promise<void>): Promise<void> {
    const result = Promise.resolve(lastTasks.get(id)).then(async () => {
      await runTask(id, task);
      if (lastTasks.get(id) === result) {
        lastTasks.delete(id);
      }
    });
    lastTasks.set(id, result);
    return result;
  }

  async function loadThread(id: string): Promise<void> {
    const conversation = await callEndpoint(endpoints.getConversation, { id });
    const page =
      conversation.state === 'unavailable' || conversation.lastSequence === 0
        ? { items: [], nextCursor: null }
        : await callEndpoint(endpoints.listMessages, { id, limit: PAGE_SIZE });
    cache.setThread(id, createThread(conversation, page, Date.now()));
  }

  async function replayChanges(id: string): Promise<void> {
    const thread = cache.getThread(id);
    if (!isReplayable(thread)) {
      return loadThread(id);
    }
    const afterSequence = thread.sequence;
    const changes = await callEndpoint(endpoints.getConversationChanges, { id, afterSequence });
    const { lastSequence } = changes.conversation;
    // The server is behind the phone after its database was restored from a backup.
    if (lastSequence < afterSequence || lastSequence - afterSequence > MAX_REPLAYED_CHANGE_COUNT) {
      return loadThread(id);
    }
    cache.updateThread(id, current => applyChanges(current, changes));
    if (changes.throughSequence < lastSequence) {
      await replayChanges(id);
    }
  }

  function synchronizeThread(id: string): Promise<void> {
    const task =
      waitingTasks.get(id) ??
      enqueueTask(id, () => {
        waitingTasks.delete(id);
        return replayChanges(id);
      });
    waitingTasks.set(id, task);
    return task;
  }

  function getTrackedIds(): string[] {
    return [...new Set([...cache.getOpenIds(), ...Object.keys(store.getState().threads)])];
  }

  async function synchronizeAll(): Promise<void> {
    const ids = getTrackedIds();
    if (!socket.connected || signal.aborted || ids.length === 0) {
      return;
    }
    try {
      const { items } = await callEndpoint(endpoints.lookUpConversations, { ids });
      const latestById = new Map(items.map(conversation => [conversation.id, conversation]));
      ids
        .filter(id => failedIds.has(id) || isBehind(cache.getThread(id), latestById.get(id)))
        .forEach(id => synchronizeThread(id));
    } catch {
      scheduleRetry();
    }
  }

  function refreshOpenThreads(): void {
    if (socket.connected) {
      cache.getOpenIds().forEach(id => synchronizeThread(id));
    }
    timers.start('refresh', REFRESH_INTERVAL_MS, refreshOpenThreads);
  }

  function receiveMessage(message: Message): void {
    const id = message.conversationId;
    cache.updateThread(id, thread => addLiveMessage(thread, message));
    // A request in flight can replace the thread with one that lacks this message.
    if (lastTasks.has(id) || (cache.getThread(id)?.sequence ?? -1) < message.sequence) {
      void synchronizeThread(id);
    }
  }

  function handleChange({ conversationId }: { conversationId: string }): void {
    if (lastTasks.has(conversationId) || getTrackedIds().includes(conversationId)) {
      void synchronizeThread(conversationId);
    }
  }

  function handleConnect(): void {
    refreshOpenThreads();
    void synchronizeAll();
  }

  addSocketListeners(context, {
    connect: handleConnect,
    'message.new': receiveMessage,
    'message.read': handleChange,
    'conversation.changed': handleChange,
  });
  handleConnect();

  return {
    synchronizeThread,
    receiveMessage,
    loadOlderMessages(id) {
      const getFirstSequence = (): number | undefined => cache.getThread(id)?.messages[0]?.sequence;
      const beforeSequence = getFirstSequence();
      // False once an earlier call has loaded this page, or the thread was trimmed.
      const isPageMissing = (): boolean =>
        Boolean(cache.getThread(id)?.hasOlderMessages) && getFirstSequence() === beforeSequence;
      return enqueueTask(id, async () => {
        if (isPageMissing()) {
          const page = await callEndpoint(endpoints.listMessages, {
            id,
            beforeSequence,
            limit: PAGE_SIZE,
          });
          cache.updateThread(id, thread => (isPageMissing() ? addOlderPage(thread, page) : thread));
        }
      });
    },
    invalidateThreads() {
      getTrackedIds().forEach(id =>
        cache.updateThread(id, thread => ({ ...thread, loadedAtMs: 0 })),
      );
      refreshOpenThreads();
    },
  };
}
