import type { SQL } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Config } from '../core/config';
import type { Logger } from '../core/logger';

export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;
const SESSION_SETTINGS = [
  'TimeZone=UTC',
  // JIT compilation takes longer than any of this server's queries.
  'jit=off',
  // PostgreSQL releases the locks of an instance whose host is unreachable after 30 s, not 2 hours.
  'tcp_keepalives_idle=15',
  'tcp_keepalives_interval=5',
  'tcp_keepalives_count=3',
];

export function createPool(
  config: Pick<Config, 'databaseUrl' | 'databasePoolSize' | 'databaseQueryTimeoutMs'>,
  logger: Logger,
  extraSettings: string[] = [],
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    // These stay open while idle: a new connection has to plan every statement again.
    min: Math.floor(config.databasePoolSize / 2),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: config.databaseQueryTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    options: [...SESSION_SETTINGS, ...extraSettings].map(setting => `-c ${setting}`).join(' '),
  });
  const logError = (error: Error): void => logger.error({ error }, 'database connection failed');
  // An `error` event without a listener ends the process.
  pool.on('error', logError).on('connect', client => client.on('error', logError));
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/**
 * Builds the SQL of a hot query once per database handle, and lets PostgreSQL keep its plan.
 * `name` must be unique, and the query must take all its values from placeholders.
 */
export function prepareQuery<Prepared>(
  name: string,
  buildQuery: (db: Database) => { prepare(name: string): Prepared },
): (db: Database) => Prepared {
  const preparedByDatabase = new WeakMap<Database, Prepared>();
  return db => {
    const prepared = preparedByDatabase.get(db) ?? buildQuery(db).prepare(name);
    preparedByDatabase.set(db, prepared);
    return prepared;
  };
}

/** `prepareQuery` for a statement written in SQL. It is built once, also for use in transactions. */
export function prepareStatement<Row extends pg.QueryResultRow>(
  name: string,
  statement: SQL,
): (db: Database, params: Record<string, unknown>) => Promise<Row[]> {
  const query = new PgDialect({ casing: 'snake_case' }).sqlToQuery(statement);
  return async (db, params) => {
    const result = await db._.session.prepareQuery(query, undefined, name, false).execute(params);
    return (result as pg.QueryResult<Row>).rows;
  };
}

export const UNIQUE_VIOLATION = '23505';
export const DEADLOCK_DETECTED = '40P01';

/** Returns the SQLSTATE or socket error code of a failed query. */
export function getDatabaseErrorCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) {
    return undefined;
  }
  return 'code' in error && typeof error.code === 'string'
    ? error.code
    : getDatabaseErrorCode(error.cause);
}
