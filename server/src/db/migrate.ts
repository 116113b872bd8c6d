import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import type { ServerContext } from '../core/context';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { ADVISORY_LOCK_KEYS } from './advisoryLocks';
import { createDatabase, createPool } from './database';

/** Applies the migrations and then runs `loadReferenceData`, on one instance at a time. */
export async function migrateDatabase(
  { config, logger }: Pick<ServerContext, 'config' | 'logger'>,
  loadReferenceData: () => Promise<void>,
): Promise<void> {
  // A migration, and the wait for that of another instance, can exceed the query timeout.
  const pool = createPool({ ...config, databaseQueryTimeoutMs: 0 }, logger);
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [ADVISORY_LOCK_KEYS.migration]);
    await migrate(createDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
    await loadReferenceData();
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
    await pool.end();
  }
}
