import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { Refusal, SendOutcome, SendRequest } from './types';

const MAX_BATCH_SIZE = 200;
/** Lets PostgreSQL work on some batches while this process delivers another. */
export const MAX_CONCURRENT_BATCH_COUNT = 4;
const MAX_QUEUED_COUNT = 20_000;
/** Keeps one sender from filling the queue. */
const MAX_QUEUED_COUNT_PER_SENDER = 500;
const OVERFLOW_RETRY_DELAY_MS = 1000;
const MAX_LOCK_RETRY_DELAY_MS = 20;

export type FinalOutcome = Exclude<SendOutcome, { type: 'deferred' }>;

interface SendQueueOptions {
  /** No two of `requests` share a sender or a conversation. */
  commit(requests: SendRequest[]): Promise<SendOutcome[]>;
  deliver(outcome: FinalOutcome): void;
}

export interface SendQueue {
  add(request: SendRequest): void;
  /** Resolves once every queued request has its outcome. */
  drain(): Promise<void>;
}

/** Commits requests in batches, in the order of arrival for each sender and each conversation. */
export function createSendQueue({ commit, deliver }: SendQueueOptions): SendQueue {
  let waiting: SendRequest[] = [];
  const deferredByConversation = new Map<string, SendRequest[]>();
  const countsBySender = new Map<string, number>();
  let queuedCount = 0;
  const committingBatches = new Set<SendRequest[]>();
  let isFlushScheduled = false;

  function changeCount({ senderId }: SendRequest, change: 1 | -1): void {
    const senderCount = (countsBySender.get(senderId) ?? 0) + change;
    if (senderCount === 0) {
      countsBySender.delete(senderId);
    } else {
      countsBySender.set(senderId, senderCount);
    }
    queuedCount += change;
  }

  function findOverflow({ senderId }: SendRequest): Refusal | null {
    if ((countsBySender.get(senderId) ?? 0) >= MAX_QUEUED_COUNT_PER_SENDER) {
      const message = `at most ${MAX_QUEUED_COUNT_PER_SENDER} messages can await an acknowledgement`;
      return { code: 'rate', message, retryAfterMs: OVERFLOW_RETRY_DELAY_MS };
    }
    return queuedCount >= MAX_QUEUED_COUNT
      ? { code: 'service_unavailable', message: 'the message queue is full' }
      : null;
  }

  function deferRequest(request: SendRequest): void {
    const deferred = [request];
    deferredByConversation.set(request.conversationId, deferred);
    setTimeout(() => {
      deferredByConversation.delete(request.conversationId);
      waiting = deferred.concat(waiting);
      scheduleFlush();
    }, Math.random() * MAX_LOCK_RETRY_DELAY_MS);
  }

  /** Leaves a request waiting while an earlier one of its sender or conversation has no outcome. */
  function takeBatch(): SendRequest[] {
    const batch: SendRequest[] = [];
    const blockedIds = new Set<string>();
    const blockLaterRequests = ({ senderId, conversationId }: SendRequest): void => {
      blockedIds.add(senderId).add(conversationId);
    };
    committingBatches.forEach(requests => requests.forEach(blockLaterRequests));
    waiting = waiting.filter(request => {
      if (batch.length === MAX_BATCH_SIZE) {
        return true;
      }
      if (blockedIds.has(request.senderId) || blockedIds.has(request.conversationId)) {
        blockLaterRequests(request);
        return true;
      }
      const deferred = deferredByConversation.get(request.conversationId);
      if (deferred) {
        deferred.push(request);
      } else {
        blockLaterRequests(request);
        batch.push(request);
      }
      return false;
    });
    return batch;
  }

  async function processBatch(batch: SendRequest[]): Promise<void> {
    committingBatches.add(batch);
    for (const outcome of await commit(batch)) {
      if (outcome.type === 'deferred') {
        deferRequest(outcome.request);
      } else {
        changeCount(outcome.request, -1);
        deliver(outcome);
      }
    }
    committingBatches.delete(batch);
    scheduleFlush();
  }

  function flushQueue(): void {
    isFlushScheduled = false;
    while (waiting.length > 0 && committingBatches.size < MAX_CONCURRENT_BATCH_COUNT) {
      const batch = takeBatch();
      if (batch.length === 0) {
        return;
      }
      void processBatch(batch);
    }
  }

  function scheduleFlush(): void {
    if (!isFlushScheduled) {
      isFlushScheduled = true;
      setImmediate(flushQueue);
    }
  }

  return {
    add(request) {
      const refusal = findOverflow(request);
      if (refusal) {
        deliver({ type: 'refused', request, refusal });
        return;
      }
      changeCount(request, 1);
      waiting.push(request);
      scheduleFlush();
    },
    async drain() {
      while (queuedCount > 0) {
        await waitForTimeout(MAX_LOCK_RETRY_DELAY_MS);
      }
    },
  };
}
