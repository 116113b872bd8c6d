import type { ClientToServerEvents, ServerToClientEvents } from '@carnation/contract';
import { io, type Socket } from 'socket.io-client';
import { MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS } from './retryDelay';

export type AppSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

let socket: AppSocket | null = null;

/** Creates the app's one socket, disconnected. `maintainConnection` connects it. */
export function initializeSocket(apiUrl: string): void {
  // Socket.IO would read a path in its URL as a namespace.
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  socket = io(origin, {
    path: pathname,
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    reconnectionAttempts: Infinity,
    reconnectionDelay: MIN_RETRY_DELAY_MS,
    reconnectionDelayMax: MAX_RETRY_DELAY_MS,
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
