import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { accounts, members, profilePhotos, uploads } from '../../db/schema';

export type MemberRow = typeof members.$inferSelect;
export type NewMember = typeof members.$inferInsert;

export interface AccountRows {
  account: typeof accounts.$inferSelect;
  member: MemberRow | null;
}

export interface ProfilePhotoRows {
  photo: typeof profilePhotos.$inferSelect;
  upload: typeof uploads.$inferSelect;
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

/** Returns every profile photo of the member in display order, whatever its review state. */
export function findProfilePhotos(
  { db }: ServerContext,
  memberId: string,
): Promise<ProfilePhotoRows[]> {
  return db
    .select({ photo: profilePhotos, upload: uploads })
    .from(profilePhotos)
    .innerJoin(uploads, eq(uploads.id, profilePhotos.id))
    .where(eq(profilePhotos.memberId, memberId))
    .orderBy(profilePhotos.sortOrder, profilePhotos.createdAt);
}

/** Resolves to false when the account already has a profile. */
export async function insertMember({ db }: ServerContext, member: NewMember): Promise<boolean> {
  return (await db.insert(members).values(member).onConflictDoNothing()).rowCount === 1;
}

export async function insertProfilePhoto(
  { db }: ServerContext,
  photo: typeof profilePhotos.$inferInsert,
): Promise<void> {
  await db.insert(profilePhotos).values(photo);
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
