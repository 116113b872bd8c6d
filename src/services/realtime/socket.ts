import type { ClientToServerEvents, ServerToClientEvents } from '@carnation/contract';
import { io, type Socket } from 'socket.io-client';

export type AppSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

let socket: AppSocket | null = null;

/** Creates the app's one socket, disconnected. `maintainConnection` connects it. */
export function initializeSocket(apiUrl: string): void {
  socket = io(apiUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    reconnectionAttempts: Infinity,
    reconnectionDelay: 500,
    reconnectionDelayMax: 15_000,
    randomizationFactor: 0.5,
  });
}

/** The instance, and so its listeners, outlives reconnects and sessions. */
export function getSocket(): AppSocket {
  if (socket === null) {
    throw new Error('getSocket was called before initializeSocket');
  }
  return socket;
}
