import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { accountPins, accounts, pinAttempts } from '../../db/schema';

export type StoredPin = typeof accountPins.$inferSelect;
export type PinAttempts = typeof pinAttempts.$inferSelect;
export type PinAttemptKey = Pick<PinAttempts, 'accountId' | 'scope'>;

function matchesAttemptKey({ accountId, scope }: PinAttemptKey): SQL | undefined {
  return and(eq(pinAttempts.accountId, accountId), eq(pinAttempts.scope, scope));
}

export async function findPin(
  { db }: ServerContext,
  accountId: string,
): Promise<StoredPin | undefined> {
  const [pin] = await db.select().from(accountPins).where(eq(accountPins.accountId, accountId));
  return pin;
}

export async function findPinByEmail(
  { db }: ServerContext,
  email: string,
): Promise<StoredPin | undefined> {
  const [pin] = await db
    .select(getTableColumns(accountPins))
    .from(accountPins)
    .innerJoin(accounts, eq(accounts.id, accountPins.accountId))
    .where(eq(accounts.email, email));
  return pin;
}

export async function insertPin(
  { db }: ServerContext,
  pin: typeof accountPins.$inferInsert,
): Promise<void> {
  await db.insert(accountPins).values(pin);
}

export async function updatePinHash(
  { db }: ServerContext,
  { accountId, salt, pinHash }: StoredPin,
): Promise<void> {
  await db
    .update(accountPins)
    .set({ pinHash })
    .where(and(eq(accountPins.accountId, accountId), eq(accountPins.salt, salt)));
}

export async function deletePin({ db }: ServerContext, accountId: string): Promise<void> {
  await db.delete(pinAttempts).where(eq(pinAttempts.accountId, accountId));
  await db.delete(accountPins).where(eq(accountPins.accountId, accountId));
}

/** Returns the time of the reset. One that is already scheduled keeps its time. */
export async function schedulePinReset(
  { db }: ServerContext,
  accountId: string,
  resetAt: Date,
): Promise<Date> {
  const [pin] = await db
    .update(accountPins)
    .set({ resetAt: sql`coalesce(${accountPins.resetAt}, ${resetAt.toISOString()})` })
    .where(eq(accountPins.accountId, accountId))
    .returning();
  return requireFound(pin?.resetAt);
}

export async function findPinAttempts(
  { db }: ServerContext,
  key: PinAttemptKey,
): Promise<PinAttempts | undefined> {
  const [attempts] = await db.select().from(pinAttempts).where(matchesAttemptKey(key));
  return attempts;
}

export async function upsertPinAttempts(
  { db }: ServerContext,
  attempts: PinAttempts,
): Promise<void> {
  await db
    .insert(pinAttempts)
    .values(attempts)
    .onConflictDoUpdate({ target: [pinAttempts.accountId, pinAttempts.scope], set: attempts });
}

/** Resets the failure count of `key` and cancels a scheduled reset. */
export async function recordCorrectPin({ db }: ServerContext, key: PinAttemptKey): Promise<void> {
  await db.delete(pinAttempts).where(matchesAttemptKey(key));
  await db
    .update(accountPins)
    .set({ resetAt: null })
    .where(eq(accountPins.accountId, key.accountId));
}
