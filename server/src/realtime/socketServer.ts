import { MAX_PAYLOAD_BYTES } from '@carnation/contract';
import { createAdapter } from '@socket.io/redis-adapter';
import { Server } from 'socket.io';
import { requireAccess } from '../access/accountState';
import { authenticate, parseBearerToken } from '../access/authenticate';
import { createCapacity } from '../core/capacity';
import type { ServerContext } from '../core/context';
import type { RedisClients } from '../core/redis';
import { toApiError } from '../http/errorHandler';
import { formatEntitlements } from './sessionCheck';
import type { MemberSocket, SocketServer } from './types';

const MAX_PENDING_HANDSHAKE_COUNT = 2000;

export function createSocketServer(redis?: RedisClients): SocketServer {
  return new Server({
    transports: ['websocket'],
    maxHttpBufferSize: MAX_PAYLOAD_BYTES,
    serveClient: false,
    adapter:
      redis &&
      createAdapter(redis.publisher, redis.subscriber, {
        key: 'carnation',
        requestsTimeout: 2000,
        publishOnSpecificResponseChannel: true,
      }),
  });
}

async function authenticateSocket(context: ServerContext, socket: MemberSocket): Promise<void> {
  const { headers, auth } = socket.handshake;
  // A browser cannot set headers on a WebSocket, so it sends `auth.token`.
  const token =
    parseBearerToken(headers.authorization) ??
    (typeof auth.token === 'string' ? auth.token : undefined);
  // `fetchSockets` copies the handshake through Redis, so it must keep no token or IP address.
  Object.assign(socket.handshake, { headers: {}, auth: {}, address: '' });
  // As Socket.IO's tuning guide advises, an open socket does not keep its upgrade request in memory.
  Object.assign(socket.conn, { request: null });
  const { viewer } = await authenticate(context, token);
  requireAccess(viewer, 'notBanned');
  await context.rateLimiter.consume('reads', viewer.id);
  socket.data = {
    accountId: viewer.id,
    sessionId: viewer.sessionId,
    checkedEntitlements: formatEntitlements(viewer.role, viewer.isPremium),
  };
}

/** A refused handshake reaches the client as `connect_error`, with the error code as its message. */
export function requireSocketSessions(context: ServerContext): void {
  const capacity = createCapacity('its limit of pending handshakes', MAX_PENDING_HANDSHAKE_COUNT);
  async function admitSocket(socket: MemberSocket): Promise<void> {
    const releaseSlot = capacity.reserve();
    await authenticateSocket(context, socket).finally(releaseSlot);
  }
  context.io.use((socket, next) => {
    admitSocket(socket).then(
      () => next(),
      error => next(new Error(toApiError(error, context.logger).code)),
    );
  });
  context.io.on('connection', socket =>
    socket.join([socket.data.accountId, socket.data.sessionId]),
  );
}
