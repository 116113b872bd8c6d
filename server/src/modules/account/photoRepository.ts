import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { members, profilePhotos } from '../../db/schema';
import { isAnyId } from '../../db/sqlFragments';
import type { MemberRow } from './repository';

/** Serialises changes to the member's photos until the transaction ends, and returns the status. */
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

export async function deleteProfilePhotos(
  { db }: ServerContext,
  photoIds: string[],
): Promise<void> {
  await db.delete(profilePhotos).where(isAnyId(profilePhotos.id, photoIds));
}

/** Gives each photo, and its replacement, the index of its id in `photoIds`. */
export async function updatePhotoOrder(
  { db }: ServerContext,
  memberId: string,
  photoIds: string[],
): Promise<void> {
  const slotId = sql`coalesce(${profilePhotos.replacesPhotoId}, ${profilePhotos.id})`;
  await db
    .update(profilePhotos)
    .set({ sortOrder: sql`array_position(${sql.param(photoIds)}::uuid[], ${slotId}) - 1` })
    .where(eq(profilePhotos.memberId, memberId));
}
