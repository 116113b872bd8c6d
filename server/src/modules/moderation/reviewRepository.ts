import type { Paged, PagingQuery } from '@carnation/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { matchesMember } from '../../access/memberVisibility';
import type { AccountContext, ServerContext } from '../../core/context';
import { createKeyset } from '../../db/paging';
import { members, profilePhotos } from '../../db/schema';
import { selectPhoto } from '../../storage/photoUrls';
import { moderatedMemberColumns } from './moderatedMember';

export const isProfileQueued = eq(members.status, 'pending');
/** The photo of a pending member is decided with the profile. */
export const isPhotoQueued = sql`${profilePhotos.review} = 'pending'
  and ${matchesMember(profilePhotos.memberId, sql`${members.status} = 'approved'`)}`;

const profileKeyset = createKeyset(members.statusChangedAt, members.id, 'oldestFirst');
const queuedProfileColumns = {
  ...moderatedMemberColumns,
  ...profileKeyset.columns,
  avatar: selectPhoto(sql`(select photo.id from profile_photos photo
    where photo.member_id = ${members.id} and photo.review = 'pending'
    order by photo.sort_order, photo.created_at limit 1)`),
  identity: members.identity,
  pronouns: members.pronouns,
  bio: members.bio,
  interests: members.interests,
  homeCityId: members.homeCityId,
};

export function findQueuedProfiles(
  { db, viewerParams }: AccountContext,
  paging: PagingQuery,
): Promise<Paged<SelectResultFields<typeof queuedProfileColumns>>> {
  return profileKeyset.readPage(paging, keysetParams =>
    db
      .select(queuedProfileColumns)
      .from(members)
      .where(and(isProfileQueued, profileKeyset.condition))
      .orderBy(...profileKeyset.order)
      .limit(profileKeyset.limit)
      .execute({ ...viewerParams, ...keysetParams }),
  );
}

const photoKeyset = createKeyset(profilePhotos.createdAt, profilePhotos.id, 'oldestFirst');
const queuedPhotoColumns = {
  ...moderatedMemberColumns,
  ...photoKeyset.columns,
  upload: selectPhoto(profilePhotos.id),
  replacesPhotoId: profilePhotos.replacesPhotoId,
};

export function findQueuedPhotos(
  { db, viewerParams }: AccountContext,
  paging: PagingQuery,
): Promise<Paged<SelectResultFields<typeof queuedPhotoColumns>>> {
  return photoKeyset.readPage(paging, keysetParams =>
    db
      .select(queuedPhotoColumns)
      .from(profilePhotos)
      .innerJoin(members, eq(members.id, profilePhotos.memberId))
      .where(and(isPhotoQueued, photoKeyset.condition))
      .orderBy(...photoKeyset.order)
      .limit(photoKeyset.limit)
      .execute({ ...viewerParams, ...keysetParams }),
  );
}

/** A `rejectionReason` of null approves the photo. */
export async function updatePhotoReview(
  { db }: ServerContext,
  photoId: string,
  rejectionReason: string | null,
): Promise<void> {
  await db
    .update(profilePhotos)
    .set({ review: rejectionReason === null ? 'approved' : 'rejected', rejectionReason })
    .where(eq(profilePhotos.id, photoId));
}
