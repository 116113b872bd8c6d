import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { acquireAdvisoryLock } from '../../db/advisoryLocks';
import { accounts, bannedAddresses, members, signInCodes, uploads } from '../../db/schema';

/** The locks make a concurrent insert that refers to the account wait, and then fail. */
export async function lockAccountForDeletion(
  context: ServerContext,
  id: string,
): Promise<{ email: string; isBanned: boolean } | undefined> {
  // The cascades of two related accounts would deadlock, and so would their retries.
  await acquireAdvisoryLock(context, 'accountDeletion');
  const { db } = context;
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

export async function deleteCodeOfAddress({ db }: ServerContext, emailHash: string): Promise<void> {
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
