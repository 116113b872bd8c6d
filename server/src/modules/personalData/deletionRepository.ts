import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import {
  accounts,
  bannedAddresses,
  members,
  sessions,
  signInCodes,
  uploads,
} from '../../db/schema';

const DELETION_LOCK_KEY = 3_353_846;

/** The locks make a concurrent insert that refers to the account wait, and then fail. */
export async function lockAccount(
  { db }: ServerContext,
  id: string,
): Promise<{ email: string; isBanned: boolean } | undefined> {
  // The cascades of two related accounts would deadlock, and so would their retries.
  await db.execute(sql`select pg_advisory_xact_lock(${DELETION_LOCK_KEY})`);
  const [account] = await db
    .select({ email: accounts.email })
    .from(accounts)
    .where(eq(accounts.id, id))
    .for('update');
  const [member] = await db
    .select({ status: members.status })
    .from(members)
    .where(eq(members.id, id))
    .for('update');
  return account && { email: account.email, isBanned: member?.status === 'banned' };
}

export async function findUploadIds({ db }: ServerContext, ownerId: string): Promise<string[]> {
  const rows = await db
    .select({ id: uploads.id })
    .from(uploads)
    .where(eq(uploads.ownerId, ownerId));
  return rows.map(row => row.id);
}

/** Returns the ids of the deleted sessions. */
export async function deleteAccountSessions(
  { db }: ServerContext,
  accountId: string,
): Promise<string[]> {
  const rows = await db
    .delete(sessions)
    .where(eq(sessions.accountId, accountId))
    .returning({ id: sessions.id });
  return rows.map(row => row.id);
}

export async function lockAccountBatches({ db }: ServerContext, id: string): Promise<void> {
  await db
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, id))
    .for('no key update');
}

/** Frees the address, and gives the member a status in which nobody sees them or their content. */
export async function closeAccountRows({ db }: ServerContext, id: string): Promise<void> {
  await db
    .update(accounts)
    .set({ email: `${id}@closed.invalid`, role: 'member' })
    .where(eq(accounts.id, id));
  await db
    .update(members)
    .set({ status: 'rejected', statusReason: null })
    .where(eq(members.id, id));
}

export async function deleteSignInCode({ db }: ServerContext, emailHash: string): Promise<void> {
  await db.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
}

export async function deleteAccountRow({ db }: ServerContext, id: string): Promise<void> {
  await db.delete(accounts).where(eq(accounts.id, id));
}

export async function insertBannedAddress(
  { db, clock }: ServerContext,
  emailHash: string,
): Promise<void> {
  await db
    .insert(bannedAddresses)
    .values({ emailHash, createdAt: clock.now() })
    .onConflictDoNothing();
}
