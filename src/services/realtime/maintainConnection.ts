import type { NetworkService } from '../network';
import { getRetryDelayMs } from './retryDelay';
import type { AppSocket } from './socket';

export type ConnectionRefusal = 'unauthenticated' | 'account_banned';

interface ConnectionOptions {
  token: string;
  network: NetworkService;
  /** Called when the server refuses the handshake for a reason that a retry cannot change. */
  onRefused(refusal: ConnectionRefusal): void;
}

/** Keeps `socket` connected while the device is online. Returns the function that stops it. */
export function maintainConnection(
  socket: AppSocket,
  { token, network, onRefused }: ConnectionOptions,
): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  // Socket.IO retries transport failures itself, but not a refusal or a disconnect by the server.
  const scheduleRetry = (): void => {
    retryTimer = setTimeout(() => socket.connect(), getRetryDelayMs(retryCount));
    retryCount += 1;
  };
  const handleConnect = (): void => {
    retryCount = 0;
  };
  const handleDisconnect = (reason: string): void => {
    if (reason === 'io server disconnect') {
      scheduleRetry();
    }
  };
  const handleConnectError = ({ message }: Error): void => {
    if (message === 'unauthenticated' || message === 'account_banned') {
      onRefused(message);
    } else if (!socket.active) {
      scheduleRetry();
    }
  };
  const setConnected = (shouldConnect: boolean): void => {
    clearTimeout(retryTimer);
    if (shouldConnect) {
      socket.connect();
    } else {
      socket.disconnect();
    }
  };

  // A browser cannot set WebSocket headers, so the token is also in the handshake payload.
  socket.io.opts.extraHeaders = { Authorization: `Bearer ${token}` };
  socket.auth = { token };
  socket.on('connect', handleConnect);
  socket.on('disconnect', handleDisconnect);
  socket.on('connect_error', handleConnectError);
  const unsubscribeFromNetwork = network.subscribe(setConnected);

  return () => {
    unsubscribeFromNetwork();
    socket.off('connect', handleConnect);
    socket.off('disconnect', handleDisconnect);
    socket.off('connect_error', handleConnectError);
    setConnected(false);
    // Events buffered while offline must not be sent under the next member's token.
    socket.sendBuffer = [];
  };
}
