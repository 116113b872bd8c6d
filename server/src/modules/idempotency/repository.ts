import { DAY_MS } from '@carnation/contract';
import { eq, lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { storedResponses } from '../../db/schema';

const RETENTION_MS = DAY_MS;

/** Waits for a running request with the same `requestHash`, and returns the body that is stored for it. */
export async function lockStoredResponse(
  { db }: ServerContext,
  requestHash: string,
): Promise<string | undefined> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${requestHash}, 0))`);
  const [row] = await db
    .select()
    .from(storedResponses)
    .where(eq(storedResponses.requestHash, requestHash));
  return row?.encryptedBody;
}

export async function insertStoredResponse(
  { db, clock }: ServerContext,
  requestHash: string,
  encryptedBody: string,
): Promise<void> {
  await db.insert(storedResponses).values({ requestHash, encryptedBody, createdAt: clock.now() });
}

export async function deleteExpiredResponses({ db, clock }: ServerContext): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - RETENTION_MS);
  await db.delete(storedResponses).where(lt(storedResponses.createdAt, cutoff));
}
