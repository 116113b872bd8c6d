import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import {
  accounts,
  bannedAddresses,
  follows,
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

export const FOLLOW_BATCH_SIZE = 500;

/**
 * Deletes a full batch of the follows in which `memberColumn` is `memberId`. Resolves to false, and
 * deletes nothing, when fewer are left.
 */
export async function deleteFollowBatch(
  { db }: ServerContext,
  memberColumn: typeof follows.memberId | typeof follows.followerId,
  memberId: string,
): Promise<boolean> {
  const { rowCount } = await db.execute(sql`
    with batch as materialized (select array(select ctid from ${follows} where ${memberColumn} = ${memberId}
      order by ${follows.createdAt} limit ${FOLLOW_BATCH_SIZE}) as row_ids)
    delete from ${follows}
    where ctid = any((select row_ids from batch where cardinality(row_ids) = ${FOLLOW_BATCH_SIZE})::tid[])`);
  return Boolean(rowCount);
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
