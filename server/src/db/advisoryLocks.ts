import { sql } from 'drizzle-orm';
import type { ServerContext } from '../core/context';

/** Every fixed advisory lock key, so that no two collide. */
export const ADVISORY_LOCK_KEYS = {
  migration: 2_276_284,
  challenges: 2_276_285,
  reports: 2_276_286,
  accountDeletion: 2_276_287,
};

/** Waits for the lock `name` and holds it until the transaction ends. */
export async function acquireAdvisoryLock(
  { db }: ServerContext,
  name: keyof typeof ADVISORY_LOCK_KEYS,
): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCK_KEYS[name]})`);
}
