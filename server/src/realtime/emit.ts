import type { ServerToClientEvents } from '@carnation/contract';
import type { ServerContext } from '../core/context';
import { runAfterCommit } from '../db/transaction';
import type { SocketServer } from './types';

// Every socket is in two rooms, named by its account id and its session id.

/** Sends an event to every socket of the account. Inside a transaction, it waits for the commit. */
export function emitToAccount<Name extends keyof ServerToClientEvents>(
  context: ServerContext,
  accountId: string,
  name: Name,
  ...payload: Parameters<ServerToClientEvents[Name]>
): void {
  runAfterCommit(context, ({ io }) => {
    (io.to(accountId).emit as (name: Name, ...payload: unknown[]) => void)(name, ...payload);
  });
}

function disconnectRoom(io: SocketServer, room: string): void {
  // The Redis adapter reaches even this instance's sockets through Redis, which can be down.
  io.local.in(room).disconnectSockets(true);
  io.in(room).disconnectSockets(true);
}

export function disconnectAccount(context: ServerContext, accountId: string): void {
  runAfterCommit(context, ({ io }) => disconnectRoom(io, accountId));
}

/** Tells the device of a revoked session to clear itself, and closes its sockets. */
export function disconnectSession(context: ServerContext, sessionId: string): void {
  runAfterCommit(context, ({ io }) => {
    io.to(sessionId).emit('session.ended');
    disconnectRoom(io, sessionId);
  });
}
