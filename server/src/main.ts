import { ConfigurationError } from './core/config';
import { exitWithError } from './core/exitWithError';
import { createProductionDependencies } from './productionDependencies';
import { startServer } from './server';

async function main(): Promise<void> {
  const dependencies = createProductionDependencies(process.env);
  const { logger, pool, config } = dependencies;
  await pool.query('select').catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(`cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  const server = await startServer(dependencies);
  logger.info({ host: config.host, port: server.port }, 'server is listening');

  // Node would print the message, which can quote a member's data.
  process.on('uncaughtException', error => {
    logger.fatal({ error }, 'uncaught exception');
    process.exit(1);
  });
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      logger.info({ signal }, 'server is shutting down');
      shutdown ??= server.close().then(() => process.exit(0));
    });
  }
}

main().catch(exitWithError);
