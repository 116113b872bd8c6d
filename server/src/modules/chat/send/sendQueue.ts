import {
  setImmediate as waitForImmediate,
  setTimeout as waitForTimeout,
} from 'node:timers/promises';
import type { Refusal, SendOutcome, SendRequest } from './types';

const MAX_BATCH_SIZE = 200;
const MAX_QUEUED_COUNT = 20_000;
/** Keeps one sender from filling the queue. */
const MAX_QUEUED_COUNT_PER_SENDER = 500;
const OVERFLOW_RETRY_DELAY_MS = 1000;
const MAX_LOCK_RETRY_DELAY_MS = 20;

export type FinalOutcome = Exclude<SendOutcome, { type: 'deferred' }>;

interface SendQueueOptions {
  commit(requests: SendRequest[]): Promise<SendOutcome[]>;
  deliver(outcome: FinalOutcome): void;
}

export interface SendQueue {
  add(request: SendRequest): void;
  /** Resolves once every queued request has its outcome. */
  drain(): Promise<void>;
}

/** Commits one batch at a time. Requests that arrive meanwhile form the next batch, in order. */
export function createSendQueue({ commit, deliver }: SendQueueOptions): SendQueue {
  let waiting: SendRequest[] = [];
  const deferredByConversation = new Map<string, SendRequest[]>();
  const countsBySender = new Map<string, number>();
  let queuedCount = 0;
  let isFlushing = false;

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
    const deferred = deferredByConversation.get(request.conversationId) ?? [];
    if (deferred.push(request) > 1) {
      return;
    }
    deferredByConversation.set(request.conversationId, deferred);
    setTimeout(() => {
      deferredByConversation.delete(request.conversationId);
      waiting = deferred.concat(waiting);
      void flushQueue();
    }, Math.random() * MAX_LOCK_RETRY_DELAY_MS);
  }

  function commitNextBatch(): Promise<SendOutcome[]> | null {
    const batch: SendRequest[] = [];
    while (batch.length === 0 && waiting.length > 0) {
      for (const request of waiting.splice(0, MAX_BATCH_SIZE)) {
        (deferredByConversation.get(request.conversationId) ?? batch).push(request);
      }
    }
    return batch.length > 0 ? commit(batch) : null;
  }

  async function flushQueue(): Promise<void> {
    if (isFlushing) {
      return;
    }
    isFlushing = true;
    await waitForImmediate();
    for (let committing = commitNextBatch(); committing; committing = commitNextBatch()) {
      for (const outcome of await committing) {
        if (outcome.type === 'deferred') {
          deferRequest(outcome.request);
        } else {
          changeCount(outcome.request, -1);
          deliver(outcome);
        }
      }
    }
    isFlushing = false;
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
      void flushQueue();
    },
    async drain() {
      while (queuedCount > 0) {
        await waitForTimeout(MAX_LOCK_RETRY_DELAY_MS);
      }
    },
  };
}
