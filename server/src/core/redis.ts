import { once } from 'node:events';
import { Redis } from 'ioredis';
import { RateLimiterRedis } from 'rate-limiter-flexible';
import type { Logger } from './logger';
import { createMemoryRateCounter } from './rateLimiter';
import type { RateCounterFactory } from './rateLimiter';

const RECONNECT_DELAY_MS = 500;
const RESPONSE_TIMEOUT_MS = 5000;

/** Emitted by a client whose PUBLISH may not have reached the other instances. */
export const PUBLISH_FAILED_EVENT = 'publishFailed';

export interface RedisClients {
  /** Fails at once while Redis is down, so that nothing queues in memory. */
  publisher: Redis;
  subscriber: Redis;
}

/** The Socket.IO adapter ignores the promises of its commands, and an unhandled rejection ends the process. */
class GuardedRedis extends Redis {
  override sendCommand(...[command, stream]: Parameters<Redis['sendCommand']>): unknown {
    command.promise.catch(() => command.name === 'publish' && this.emit(PUBLISH_FAILED_EVENT));
    return super.sendCommand(command, stream);
  }
}

function logOutages(client: Redis, logger: Logger): void {
  let isFailing = false;
  client.on('error', error => {
    if (!isFailing) {
      logger.error({ error }, 'redis connection failed');
    }
    isFailing = true;
  });
  client.on('ready', () => {
    logger.info('redis connection restored');
    isFailing = false;
  });
}

/** Rejects if the first attempt fails. Afterwards, the clients reconnect without limit. */
export async function connectRedis(url: string, logger: Logger): Promise<RedisClients> {
  const options = { retryStrategy: () => RECONNECT_DELAY_MS, socketTimeout: RESPONSE_TIMEOUT_MS };
  const clients = {
    publisher: new GuardedRedis(url, {
      ...options,
      enableOfflineQueue: false,
      maxRetriesPerRequest: 0,
    }),
    subscriber: new GuardedRedis(url, { ...options, maxRetriesPerRequest: null }),
  };
  await Promise.all(
    Object.values(clients).map(async client => {
      await once(client, 'ready');
      logOutages(client, logger);
    }),
  );
  return clients;
}

/** While Redis is down, each instance counts in its own memory. */
export function createRedisRateCounters(client: Redis): RateCounterFactory {
  return (name, rateLimit) =>
    new RateLimiterRedis({
      storeClient: client,
      keyPrefix: `carnation:${name}`,
      points: rateLimit.limit,
      duration: rateLimit.windowSeconds,
      rejectIfRedisNotReady: true,
      insuranceLimiter: createMemoryRateCounter(name, rateLimit),
    });
}
