import type { Store } from '@carnation/contract';
import { and, desc, eq, gt, inArray, lte } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { storeSubscriptions } from '../../db/schema';

export type SubscriptionRow = typeof storeSubscriptions.$inferSelect;
export type SubscriptionValues = Omit<SubscriptionRow, 'id'>;

function matchesExternalId(store: Store, externalId: string): SQL | undefined {
  return and(eq(storeSubscriptions.store, store), eq(storeSubscriptions.externalId, externalId));
}

/** Returns the member's subscription with the greatest `expiresAt`. */
export async function findLatestSubscription(
  { db }: ServerContext,
  memberId: string,
): Promise<SubscriptionRow | undefined> {
  const [row] = await db
    .select()
    .from(storeSubscriptions)
    .where(eq(storeSubscriptions.memberId, memberId))
    .orderBy(desc(storeSubscriptions.expiresAt))
    .limit(1);
  return row;
}

export async function findSubscription(
  { db }: ServerContext,
  id: string,
): Promise<SubscriptionRow | undefined> {
  const [row] = await db.select().from(storeSubscriptions).where(eq(storeSubscriptions.id, id));
  return row;
}

/** Inserts `values`, or locks and returns the unchanged row that has the same store and `externalId`. */
export async function insertOrLockSubscription(
  { db }: ServerContext,
  values: SubscriptionValues,
): Promise<SubscriptionRow | undefined> {
  const [row] = await db
    .insert(storeSubscriptions)
    .values(values)
    .onConflictDoUpdate({
      target: [storeSubscriptions.store, storeSubscriptions.externalId],
      set: { isSandbox: values.isSandbox },
    })
    .returning();
  return row;
}

/** Changes nothing when the row holds an answer newer than `values.checkedAt`. */
export async function updateSubscription(
  { db }: ServerContext,
  id: string,
  values: Partial<SubscriptionValues> & { checkedAt: Date },
): Promise<void> {
  await db
    .update(storeSubscriptions)
    .set(values)
    .where(and(eq(storeSubscriptions.id, id), lte(storeSubscriptions.checkedAt, values.checkedAt)));
}

/** Returns the id of the owner, or undefined when no such subscription is running. */
export async function endSubscription(
  { db, clock }: ServerContext,
  store: Store,
  externalId: string,
): Promise<string | undefined> {
  const now = clock.now();
  const [row] = await db
    .update(storeSubscriptions)
    .set({ expiresAt: now, isAutoRenewing: false, checkedAt: now, nextCheckAt: null })
    .where(and(matchesExternalId(store, externalId), gt(storeSubscriptions.expiresAt, now)))
    .returning({ memberId: storeSubscriptions.memberId });
  return row?.memberId;
}

/** Moves `nextCheckAt` of up to `limit` due subscriptions to `retryAt` and returns their ids. */
export async function claimDueSubscriptions(
  { db, clock }: ServerContext,
  retryAt: Date,
  limit: number,
): Promise<string[]> {
  const dueIds = db
    .select({ id: storeSubscriptions.id })
    .from(storeSubscriptions)
    .where(lte(storeSubscriptions.nextCheckAt, clock.now()))
    .orderBy(storeSubscriptions.nextCheckAt)
    .limit(limit)
    .for('update', { skipLocked: true });
  const rows = await db
    .update(storeSubscriptions)
    .set({ nextCheckAt: retryAt })
    .where(inArray(storeSubscriptions.id, dueIds))
    .returning({ id: storeSubscriptions.id });
  return rows.map(row => row.id);
}
