import type { ClientToServerEvents, ServerToClientEvents } from '@carnation/contract';
import type { Server, Socket } from 'socket.io';

/** Holds no account state: handlers read it from the database, so that a change applies at once. */
export interface SocketData {
  accountId: string;
  sessionId: string;
  /** Only for noticing a change between two session checks. */
  checkedEntitlements: string;
}

interface InstanceEvents {
  /** The sender failed to publish at least one event. */
  'events.lost': () => void;
}

export type SocketServer = Server<
  ClientToServerEvents,
  ServerToClientEvents,
  InstanceEvents,
  SocketData
>;
export type MemberSocket = Socket<
  ClientToServerEvents,
  ServerToClientEvents,
  InstanceEvents,
  SocketData
>;
