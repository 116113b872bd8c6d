import type { Paged, PagingQuery } from '@carnation/contract';
import { and, eq, gt, ne } from 'drizzle-orm';
import { SESSION_IDLE_TIMEOUT_MS } from '../../access/authenticate';
import { getTimeFromNow } from '../../core/clock';
import type { AccountContext, ServerContext } from '../../core/context';
import { createKeyset } from '../../db/paging';
import { sessions } from '../../db/schema';

type SessionRow = Pick<
  typeof sessions.$inferSelect,
  'id' | 'deviceName' | 'createdAt' | 'lastUsedAt'
>;

const keyset = createKeyset(sessions.createdAt, sessions.id);

export async function insertSession(
  { db, clock }: ServerContext,
  session: { accountId: string; tokenHash: string; deviceName: string },
): Promise<void> {
  await db.insert(sessions).values({ ...session, createdAt: clock.now(), lastUsedAt: clock.now() });
}

export function findSessionPage(
  { db, clock, viewer }: AccountContext,
  paging: PagingQuery,
): Promise<Paged<SessionRow>> {
  const { id, accountId, deviceName, createdAt, lastUsedAt } = sessions;
  const isActive = gt(lastUsedAt, getTimeFromNow(clock, -SESSION_IDLE_TIMEOUT_MS));
  return keyset.readPage(paging, params =>
    db
      .select({ id, deviceName, createdAt, lastUsedAt, ...keyset.columns })
      .from(sessions)
      .where(and(eq(accountId, viewer.id), isActive, keyset.condition))
      .orderBy(...keyset.order)
      .limit(keyset.limit)
      .execute(params),
  );
}

/** Resolves to false when the viewer has no session `id`. */
export async function deleteOwnSession(
  { db, viewer }: AccountContext,
  id: string,
): Promise<boolean> {
  const result = await db
    .delete(sessions)
    .where(and(eq(sessions.id, id), eq(sessions.accountId, viewer.id)));
  return result.rowCount === 1;
}

export function deleteAllSessions(
  { db }: ServerContext,
  accountId: string,
  excludedId?: string,
): Promise<{ id: string }[]> {
  return db
    .delete(sessions)
    .where(
      and(eq(sessions.accountId, accountId), excludedId ? ne(sessions.id, excludedId) : undefined),
    )
    .returning({ id: sessions.id });
}
