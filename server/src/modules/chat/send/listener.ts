import { messageSendSchema } from '@carnation/contract';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { extendContext } from '../../../core/context';
import type { ServerContext } from '../../../core/context';
import { ApiError, parseInput } from '../../../core/errors';
import type { StopCallback } from '../../../core/serverModule';
import { createDatabase, createPool } from '../../../db/database';
import { toApiError } from '../../../http/errorHandler';
import { emitToAccount } from '../../../realtime/emit';
import type { MemberSocket } from '../../../realtime/types';
import { parsePhotoUrl } from '../../../storage/photoUrls';
import { toMessage } from '../mappers';
import { BATCH_PLANNER_SETTINGS } from './batchRepository';
import { commitBatch } from './commitBatch';
import { FOREIGN_PHOTO_REFUSAL } from './outcomes';
import { createSendQueue, MAX_CONCURRENT_BATCH_COUNT } from './sendQueue';
import type { FinalOutcome } from './sendQueue';
import type { CreatedOutcome, DuplicateOutcome, Refusal, SendRequest } from './types';

/** Lets a client match the error to its request although the rest of the payload is invalid. */
const echoedPayloadSchema = z.object({ clientId: z.string().max(100) });
const compiledSendSchema = z.compile(messageSendSchema);

function parseRequest(context: ServerContext, socket: MemberSocket, payload: unknown): SendRequest {
  const { conversationId, clientId, text, photoUrl } = parseInput(compiledSendSchema, payload);
  const photoId = photoUrl ? parsePhotoUrl(context, photoUrl) : null;
  if (photoUrl && !photoId) {
    throw new ApiError('invalid_input', FOREIGN_PHOTO_REFUSAL.message);
  }
  return {
    socket,
    senderId: socket.data.accountId,
    conversationId,
    clientId,
    text: text ?? '',
    photoId,
  };
}

function emitRefusal(
  socket: MemberSocket,
  clientId: string | null,
  { code, message, retryAfterMs }: Refusal,
): void {
  socket.emit('error', { code, clientId, message, retryAfterMs: retryAfterMs ?? null });
}

const announcedResendIds = new LRUCache<string, true>({ max: 10_000 });

/**
 * A resend can follow a crash between commit and delivery, which the recipient's instance did not
 * notice. Resends are not rate-limited, so each message is announced once.
 */
function announceResend(
  context: ServerContext,
  { request, message, recipientId }: DuplicateOutcome,
): void {
  if (recipientId && !announcedResendIds.has(message.id)) {
    announcedResendIds.set(message.id, true);
    emitToAccount(context, recipientId, 'conversation.changed', {
      conversationId: request.conversationId,
    });
  }
}

/** Socket.IO encodes a broadcast even if it reaches no socket. Other instances' sockets are unknown. */
function mayHaveOtherSockets({ io, redis }: ServerContext, socket: MemberSocket): boolean {
  const socketCount = io.sockets.adapter.rooms.get(socket.data.accountId)?.size ?? 0;
  return Boolean(redis) || socketCount > (socket.connected ? 1 : 0);
}

function deliverMessage(
  context: ServerContext,
  { request, message, recipientId }: CreatedOutcome,
): void {
  const { socket, senderId } = request;
  const accountIds = mayHaveOtherSockets(context, socket) ? [recipientId, senderId] : [recipientId];
  for (const id of accountIds) {
    socket.to(id).emit('message.new', toMessage(context, message, { id, canSeeReceipts: false }));
  }
}

function deliverOutcome(context: ServerContext, outcome: FinalOutcome): void {
  const { socket, clientId } = outcome.request;
  if (outcome.type === 'refused') {
    emitRefusal(socket, clientId, outcome.refusal);
    return;
  }
  if (outcome.type === 'created') {
    deliverMessage(context, outcome);
  } else {
    announceResend(context, outcome);
  }
  const { id, sequence, sentAt, expiresAt } = outcome.message;
  socket.emit('message.ack', { clientId, id, sequence, sentAt, expiresAt });
}

export function listenForMessages(context: ServerContext): StopCallback {
  // With its own connections, chat never waits behind slow requests.
  const pool = createPool(
    { ...context.config, databasePoolSize: MAX_CONCURRENT_BATCH_COUNT },
    context.logger,
    BATCH_PLANNER_SETTINGS,
  );
  const batchContext = extendContext(context, { pool, db: createDatabase(pool) });
  const queue = createSendQueue({
    commit: requests => commitBatch(batchContext, requests),
    deliver: outcome => deliverOutcome(context, outcome),
  });
  context.io.on('connection', socket => {
    socket.on('message.send', (payload: unknown) => {
      try {
        queue.add(parseRequest(context, socket, payload));
      } catch (error) {
        const clientId = echoedPayloadSchema.safeParse(payload).data?.clientId ?? null;
        emitRefusal(socket, clientId, toApiError(error, context.logger));
      }
    });
  });
  return async () => {
    await queue.drain();
    await pool.end();
  };
}
