import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { PUBLISH_FAILED_EVENT } from '../core/redis';
import type { RedisClients } from '../core/redis';
import type { StopCallback } from '../core/serverModule';
import type { SocketServer } from './types';

const CHECK_INTERVAL_MS = 1000;
/** Lets the announcements of all instances arrive, so that one outage causes one reconnection. */
const DEBOUNCE_DELAY_MS = 2000;
const CLOSE_BATCH_SIZE = 50;
const CLOSE_BATCH_INTERVAL_MS = 100;

/** Closes the transports, after which clients reconnect by themselves and fetch what they missed. */
async function forceReconnections(io: SocketServer): Promise<void> {
  const sockets = [...io.sockets.sockets.values()];
  while (sockets.length > 0) {
    sockets.splice(-CLOSE_BATCH_SIZE).forEach(socket => socket.conn.close());
    await waitForTimeout(CLOSE_BATCH_INTERVAL_MS);
  }
}

/**
 * Redis keeps no event for a disconnected instance. An instance that may have missed events makes
 * its clients reconnect, and one that failed to publish asks the others to do so.
 */
export function startResynchronization(
  io: SocketServer,
  { publisher, subscriber }: RedisClients,
): StopCallback {
  let hasUnpublishedEvents = false;
  let debounceTimer: NodeJS.Timeout | number | undefined;

  function scheduleReconnections(): void {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(() => forceReconnections(io), DEBOUNCE_DELAY_MS);
  }

  subscriber.on('ready', scheduleReconnections);
  io.on('events.lost', scheduleReconnections);
  publisher.on(PUBLISH_FAILED_EVENT, () => {
    hasUnpublishedEvents = true;
  });
  const checkTimer = setInterval(() => {
    if (hasUnpublishedEvents && publisher.status === 'ready') {
      hasUnpublishedEvents = false;
      io.serverSideEmit('events.lost');
    }
    // A connection that only listens would never notice that its peer is gone.
    if (subscriber.status === 'ready') {
      void subscriber.ping();
    }
  }, CHECK_INTERVAL_MS);

  return async () => {
    clearInterval(checkTimer);
    clearTimeout(debounceTimer);
    publisher.disconnect();
    subscriber.disconnect();
  };
}
