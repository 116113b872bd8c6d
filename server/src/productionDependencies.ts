import { createReceiptVerifiers } from './billing/createReceiptVerifiers';
import { systemClock } from './core/clock';
import { readConfig } from './core/config';
import type { Environment } from './core/config';
import { createLogger } from './core/logger';
import { createMemoryRateCounter } from './core/rateLimiter';
import { createPool } from './db/database';
import { createSmtpMailer } from './mail/mailer';
import { socketPushSender } from './realtime/pushSender';
import type { ServerDependencies } from './server';
import { createDiskStorage } from './storage/diskStorage';

/** Throws `ConfigurationError` when a variable of `environment` is missing or invalid. */
export function createProductionDependencies(environment: Environment): ServerDependencies {
  const config = readConfig(environment);
  const logger = createLogger(config.logLevel);
  return {
    config,
    logger,
    pool: createPool(config, logger),
    receiptVerifiers: createReceiptVerifiers(environment),
    clock: systemClock,
    mailer: createSmtpMailer(config),
    pushSender: socketPushSender,
    storage: createDiskStorage(config.mediaDirectory),
    createRateCounter: createMemoryRateCounter,
  };
}
