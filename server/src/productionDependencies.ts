import { createReceiptVerifiers } from './billing/createReceiptVerifiers';
import { systemClock } from './core/clock';
import { readConfig, requireUsable } from './core/config';
import type { Environment } from './core/config';
import { createLogger } from './core/logger';
import { createMemoryRateCounter } from './core/rateLimiter';
import { connectRedis, createRedisRateCounters } from './core/redis';
import { createPool } from './db/database';
import { createSmtpMailer } from './mail/mailer';
import { socketPushSender } from './realtime/pushSender';
import type { ServerDependencies } from './server';
import { createDiskStorage } from './storage/diskStorage';
import { createS3Storage } from './storage/s3Storage';

/** Rejects with `ConfigurationError` when a variable is missing, invalid or names an unreachable service. */
export async function createProductionDependencies(
  environment: Environment,
): Promise<ServerDependencies> {
  const config = readConfig(environment);
  const logger = createLogger(config.logLevel);
  const receiptVerifiers = createReceiptVerifiers(environment);
  const pool = createPool(config, logger);
  await requireUsable('DATABASE_URL', pool.query('select'));
  const redis = config.redisUrl
    ? await requireUsable('REDIS_URL', connectRedis(config.redisUrl, logger))
    : undefined;
  return {
    config,
    logger,
    pool,
    redis,
    receiptVerifiers,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    pushSender: socketPushSender,
    storage: config.s3 ? createS3Storage(config.s3) : createDiskStorage(config.mediaDirectory),
    createRateCounter: redis ? createRedisRateCounters(redis.publisher) : createMemoryRateCounter,
  };
}
