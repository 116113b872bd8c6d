import type { ClientToServerEvents, ServerToClientEvents } from '@carnation/contract';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

/** Holds no account state: handlers read it from the database, so that a change applies at once. */
export interface SocketData {
  accountId: string;
  sessionId: string;
}

export type SocketServer = Server<
  ClientToServerEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;
export type MemberSocket = Socket<
  ClientToServerEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;
