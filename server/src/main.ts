import { randomUUID } from 'node:crypto';
import { requireUsable } from './core/config';
import { exitWithError } from './core/exitWithError';
import { createProductionDependencies } from './productionDependencies';
import { startServer } from './server';
import type { FileStorage } from './storage/fileStorage';

/** Shorter than the time after which service managers send SIGKILL. */
const FORCED_EXIT_TIMEOUT_MS = 25_000;

async function checkWriteAccess(storage: FileStorage): Promise<void> {
  const key = `00-write-check-${randomUUID()}`;
  await storage.write(key, Buffer.alloc(0));
  await storage.remove(key);
}

async function main(): Promise<void> {
  const dependencies = await createProductionDependencies(process.env);
  const { logger, storage, config } = dependencies;
  await requireUsable(config.s3 ? 'S3_URL' : 'MEDIA_DIRECTORY', checkWriteAccess(storage));
  const server = await startServer(dependencies);

  // Node would print the message, which can quote a member's data.
  process.on('uncaughtException', error => {
    logger.fatal({ error }, 'uncaught exception');
    process.exit(1);
  });
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      logger.info({ signal }, 'server is shutting down');
      setTimeout(() => process.exit(1), FORCED_EXIT_TIMEOUT_MS);
      shutdown ??= server.close().then(() => process.exit(0));
    });
  }
  logger.info({ host: config.host, port: server.port }, 'server is listening');
}

main().catch(exitWithError);
