import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { profilePhotos, uploads } from '../../db/schema';
import { isAnyId } from '../../db/sqlFragments';

export interface ProfilePhotoRows {
  photo: typeof profilePhotos.$inferSelect;
  upload: typeof uploads.$inferSelect;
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

export async function findProfilePhoto(
  { db }: ServerContext,
  photoId: string,
): Promise<typeof profilePhotos.$inferSelect | undefined> {
  const [photo] = await db.select().from(profilePhotos).where(eq(profilePhotos.id, photoId));
  return photo;
}

export async function insertProfilePhoto(
  { db }: ServerContext,
  photo: typeof profilePhotos.$inferInsert,
): Promise<void> {
  await db.insert(profilePhotos).values(photo);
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
