import type { Message, MessageAck, MessageError } from '@carnation/contract';
import { ApiError } from '../../utils/apiError';
import type { LocalPhoto } from '../photoPicker';
import { getRetryDelayMs } from '../realtime/retryDelay';
import { addSocketListeners, createTimers } from './lifecycle';
import type { RecordStorage } from './recordStorage';
import type { ChatContext, OutboxEntry, OutgoingMessage } from './types';

const ACK_TIMEOUT_MS = 10_000;
/** On a phone, a photo file that the system has deleted fails like a network error. */
const MAX_UPLOAD_RETRY_COUNT = 3;
const TRANSIENT_CODES = [
  'rate',
  'conflict',
  'unauthenticated',
  'internal_error',
  'service_unavailable',
  'offline',
  'unreachable',
  'cancelled',
] as const;

export interface Outbox {
  /** Resolves to the `clientId` once the message is stored on the device, and rejects if it is not. */
  sendMessage(message: OutgoingMessage): Promise<string>;
  /** Queues a refused message again, after the others. */
  retryMessage(clientId: string): void;
  discardMessage(clientId: string): void;
}

function isTransient(code: string): code is (typeof TRANSIENT_CODES)[number] {
  return TRANSIENT_CODES.some(transientCode => transientCode === code);
}

function toMessage(
  { conversationId, text, upload }: OutboxEntry,
  ack: MessageAck,
  senderId: string,
): Message {
  return {
    ...ack,
    conversationId,
    senderId,
    state: 'sent',
    text,
    photoUrl: upload?.url ?? null,
    photo: upload ?? null,
    readAt: null,
  };
}

/** Sends the store's entries. Each conversation has one message in flight, which keeps their order. */
export function startOutbox(
  context: ChatContext,
  records: RecordStorage<OutboxEntry>,
  onSent: (message: Message) => void,
): Outbox {
  const { store, socket, signal } = context;
  /** An entry with a timer awaits its ack or its next attempt. */
  const timers = createTimers(context);
  /** Entries that are being stored or uploaded. */
  const busyIds = new Set<string>();
  const retryCounts = new Map<string, number>();

  const findEntry = (clientId: string | null): OutboxEntry | undefined =>
    store.getState().outbox.find(entry => entry.clientId === clientId);
  const getOtherEntries = (clientId: string): OutboxEntry[] =>
    store.getState().outbox.filter(entry => entry.clientId !== clientId);
  const getNextOrder = (): number => (store.getState().outbox.at(-1)?.order ?? 0) + 1;

  function saveEntry(entry: OutboxEntry): Promise<boolean> {
    store.setState({ outbox: sortEntries([...getOtherEntries(entry.clientId), entry]) });
    return records.write(entry.clientId, entry);
  }

  function updateEntry(clientId: string, changes: Partial<OutboxEntry>): void {
    const entry = findEntry(clientId);
    if (entry) {
      void saveEntry({ ...entry, ...changes });
    }
    releaseEntry(clientId);
  }

  function removeEntry(clientId: string): void {
    store.setState({ outbox: getOtherEntries(clientId), isRateLimited: false });
    void records.write(clientId, undefined);
    releaseEntry(clientId);
  }

  function removeEntryAndPhoto(clientId: string): void {
    const localPhoto = findEntry(clientId)?.localPhoto;
    removeEntry(clientId);
    if (localPhoto) {
      // After a failure, the next launch deletes the file.
      context.photoPicker.deletePhoto(localPhoto).catch(() => undefined);
    }
  }

  function releaseEntry(clientId: string): void {
    timers.cancel(clientId);
    busyIds.delete(clientId);
    retryCounts.delete(clientId);
    sendNextEntries();
  }

  function scheduleRetry(clientId: string, delayMs?: number | null): void {
    const retryCount = retryCounts.get(clientId) ?? 0;
    retryCounts.set(clientId, retryCount + 1);
    busyIds.delete(clientId);
    timers.start(clientId, delayMs ?? getRetryDelayMs(retryCount), sendNextEntries);
  }

  async function uploadEntryPhoto(clientId: string, photo: LocalPhoto): Promise<void> {
    busyIds.add(clientId);
    try {
      updateEntry(clientId, { upload: await context.uploadPhoto(photo) });
    } catch (error) {
      const code = error instanceof ApiError ? error.code : 'photo_unavailable';
      if (isTransient(code) && (retryCounts.get(clientId) ?? 0) < MAX_UPLOAD_RETRY_COUNT) {
        scheduleRetry(clientId);
      } else {
        updateEntry(clientId, { failureCode: isTransient(code) ? 'photo_unavailable' : code });
      }
    }
  }

  function sendEntry({ conversationId, clientId, text, localPhoto, upload }: OutboxEntry): void {
    if (!socket.connected || signal.aborted || timers.has(clientId) || busyIds.has(clientId)) {
      return;
    }
    if (localPhoto && !upload) {
      void uploadEntryPhoto(clientId, localPhoto);
    } else {
      timers.start(clientId, ACK_TIMEOUT_MS, sendNextEntries);
      socket.emit('message.send', {
        conversationId,
        clientId,
        text,
        photoUrl: upload?.url ?? null,
      });
    }
  }

  function sendNextEntries(): void {
    const conversationIds = new Set<string>();
    for (const entry of store.getState().outbox) {
      if (!entry.failureCode && !conversationIds.has(entry.conversationId)) {
        conversationIds.add(entry.conversationId);
        sendEntry(entry);
      }
    }
  }

  function handleAck(ack: MessageAck): void {
    const entry = findEntry(ack.clientId);
    if (entry) {
      onSent(toMessage(entry, ack, context.memberId));
      removeEntryAndPhoto(ack.clientId);
    }
  }

  function handleError({ clientId, code, retryAfterMs }: MessageError): void {
    const entry = findEntry(clientId);
    if (!entry) {
      return;
    }
    store.setState({ isRateLimited: code === 'rate' });
    if (isTransient(code)) {
      scheduleRetry(entry.clientId, retryAfterMs);
    } else {
      // The server deletes unused uploads, so a retry uploads the photo again.
      updateEntry(entry.clientId, { failureCode: code, upload: undefined });
    }
  }

  function handleConnect(): void {
    timers.cancelAll();
    retryCounts.clear();
    sendNextEntries();
  }

  addSocketListeners(context, {
    connect: handleConnect,
    'message.ack': handleAck,
    error: handleError,
  });
  sendNextEntries();

  return {
    async sendMessage(message) {
      const clientId = context.createUuid().toLowerCase();
      busyIds.add(clientId);
      if (!(await saveEntry({ ...message, clientId, order: getNextOrder() }))) {
        removeEntry(clientId);
        throw new Error(`outbox entry ${clientId} could not be written to storage`);
      }
      releaseEntry(clientId);
      return clientId;
    },
    retryMessage: clientId =>
      updateEntry(clientId, { failureCode: undefined, order: getNextOrder() }),
    discardMessage: removeEntryAndPhoto,
  };
}

export function sortEntries(entries: Iterable<OutboxEntry>): OutboxEntry[] {
  return [...entries].sort((first, second) => first.order - second.order);
}
