import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { accounts, members } from '../../db/schema';

type AccountRow = typeof accounts.$inferSelect;
export type MemberRow = typeof members.$inferSelect;
export type NewMember = typeof members.$inferInsert;

export interface AccountRows {
  account: AccountRow;
  member: MemberRow | null;
}

export async function getAccountRows(
  { db }: ServerContext,
  accountId: string,
): Promise<AccountRows> {
  const [rows] = await db
    .select({ account: accounts, member: members })
    .from(accounts)
    .leftJoin(members, eq(members.id, accounts.id))
    .where(eq(accounts.id, accountId));
  return requireFound(rows);
}

/** Resolves to false when the account already has a profile. */
export async function insertMember({ db }: ServerContext, member: NewMember): Promise<boolean> {
  return (await db.insert(members).values(member).onConflictDoNothing()).rowCount === 1;
}

export async function updateMember(
  { db }: ServerContext,
  memberId: string,
  changes: Partial<NewMember>,
): Promise<void> {
  if (Object.values(changes).some(value => value !== undefined)) {
    await db.update(members).set(changes).where(eq(members.id, memberId));
  }
}

export async function updateAccount(
  { db }: ServerContext,
  accountId: string,
  changes: Partial<typeof accounts.$inferInsert>,
): Promise<void> {
  await db.update(accounts).set(changes).where(eq(accounts.id, accountId));
}

/** Serialises changes to the member's status and photos until the transaction ends, and returns the status. */
export async function lockMemberStatus(
  { db }: ServerContext,
  memberId: string,
): Promise<MemberRow['status']> {
  const [member] = await db
    .select({ status: members.status })
    .from(members)
    .where(eq(members.id, memberId))
    .for('no key update');
  return requireFound(member).status;
}

/** Serialises changes to the account's PIN and premium until the transaction ends. */
export async function lockAccount(
  { db }: ServerContext,
  accountId: string,
): Promise<AccountRow | undefined> {
  const [account] = await db
    .select()
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  return account;
}
