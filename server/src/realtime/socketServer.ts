import { MAX_PAYLOAD_BYTES } from '@carnation/contract';
import { Server } from 'socket.io';
import { requireAccess } from '../access/accountState';
import { authenticate, parseBearerToken } from '../access/authenticate';
import type { ServerContext } from '../core/context';
import { toApiError } from '../http/errorHandler';
import type { MemberSocket, SocketServer } from './types';

export function createSocketServer(): SocketServer {
  return new Server({
    transports: ['websocket'],
    maxHttpBufferSize: MAX_PAYLOAD_BYTES,
    serveClient: false,
  });
}

async function authenticateSocket(context: ServerContext, socket: MemberSocket): Promise<void> {
  const { headers, auth } = socket.handshake;
  // A browser cannot set headers on a WebSocket, so it sends `auth.token`.
  const token =
    parseBearerToken(headers.authorization) ??
    (typeof auth.token === 'string' ? auth.token : undefined);
  const { viewer } = await authenticate(context, token);
  requireAccess(viewer, 'notBanned');
  await context.rateLimiter.consume('reads', viewer.id);
  socket.data = { accountId: viewer.id, sessionId: viewer.sessionId };
}

/** A refused handshake reaches the client as `connect_error`, with the error code as its message. */
export function requireSocketSessions(context: ServerContext): void {
  context.io.use((socket, next) => {
    authenticateSocket(context, socket).then(
      () => next(),
      error => next(new Error(toApiError(error, context.logger).code)),
    );
  });
  context.io.on('connection', socket =>
    socket.join([socket.data.accountId, socket.data.sessionId]),
  );
}
