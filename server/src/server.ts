import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import type { ServerContext } from './core/context';
import { createRateLimiter } from './core/rateLimiter';
import type { RateCounterFactory } from './core/rateLimiter';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { withTransaction } from './db/transaction';
import { createHttpApp } from './http/httpApp';
import { createMessageClasses } from './http/messageClasses';
import { startJobRunner } from './jobs/jobRunner';
import { startMetricsServer } from './metrics/metricsServer';
import { serverModules } from './modules';
import { limitConnections } from './realtime/connectionLimits';
import { startOnlineTracker } from './realtime/onlineTracker';
import { startResynchronization } from './realtime/resynchronization';
import { startSessionChecks } from './realtime/sessionCheck';
import { createSocketServer, requireSocketSessions } from './realtime/socketServer';

type DerivedDependency = 'db' | 'io' | 'rateLimiter' | 'subscriptions' | 'commitCallbacks';

/** What an entry point hands in. */
export interface ServerDependencies extends Omit<ServerContext, DerivedDependency> {
  createRateCounter: RateCounterFactory;
}

export interface RunningServer {
  context: ServerContext;
  port: number;
  /** Stops accepting connections, finishes open requests and jobs, and ends the pool. */
  close(): Promise<void>;
}

const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Longer than the idle timeout of common reverse proxies, which would otherwise reuse a closed connection. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
/** After a restart, all clients connect at once. */
const LISTEN_BACKLOG = 4096;

export function createServerContext({
  createRateCounter,
  ...adapters
}: ServerDependencies): ServerContext {
  return {
    ...adapters,
    db: createDatabase(adapters.pool),
    io: createSocketServer(adapters.redis),
    rateLimiter: createRateLimiter(adapters.config.rateLimits, createRateCounter),
    subscriptions: serverModules.flatMap(module => module.subscriptions ?? []),
  };
}

async function loadReferenceData(context: ServerContext): Promise<void> {
  for (const module of serverModules) {
    await module.loadReferenceData?.(context);
  }
}

/** Migrates the database, loads reference data and listens. `middleware` runs before every route. */
export async function startServer(
  dependencies: ServerDependencies,
  middleware: RequestHandler[] = [],
): Promise<RunningServer> {
  const { pool, config } = dependencies;
  const context = createServerContext(dependencies);
  await migrateDatabase(context, () => withTransaction(context, loadReferenceData));

  const app = createHttpApp(context, serverModules, middleware);
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, ...createMessageClasses(app) },
    app,
  );
  context.io.attach(httpServer);
  requireSocketSessions(context);
  limitConnections(context);
  const stopMetrics = config.metricsPort ? [await startMetricsServer(context, httpServer)] : [];
  await once(httpServer.listen(config.port, config.host, LISTEN_BACKLOG), 'listening');
  const stopCallbacks = [
    ...serverModules.flatMap(module => module.start?.(context) ?? []),
    startOnlineTracker(context),
    startSessionChecks(context),
    await startJobRunner(
      context,
      serverModules.flatMap(module => module.jobs ?? []),
    ),
    ...(context.redis ? [startResynchronization(context.io, context.redis)] : []),
    ...stopMetrics,
  ];

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    async close() {
      const idleCheck = setInterval(() => httpServer.closeIdleConnections(), 50);
      const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await context.io.close();
      clearInterval(idleCheck);
      clearTimeout(timeout);
      for (const stop of stopCallbacks) {
        await stop();
      }
      await pool.end();
    },
  };
}
