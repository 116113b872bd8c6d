import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import {
  accounts,
  bannedAddresses,
  members,
  sessions,
  signInCodes,
  uploads,
} from '../../db/schema';

/** The locks make a concurrent insert that refers to the account wait, and then fail. */
export async function lockAccount(
  { db }: ServerContext,
  id: string,
): Promise<{ email: string; isBanned: boolean } | undefined> {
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

export async function deleteAccountRows(
  { db }: ServerContext,
  id: string,
  emailHash: string,
): Promise<void> {
  await db.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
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
