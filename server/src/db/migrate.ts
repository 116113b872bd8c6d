import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import type pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { createDatabase } from './database';

const MIGRATION_LOCK_KEY = 2_276_284;

/** Applies the migrations and then runs `loadReferenceData`, on one instance at a time. */
export async function migrateDatabase(
  pool: pg.Pool,
  loadReferenceData: () => Promise<void>,
): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await migrate(createDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
    await loadReferenceData();
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
