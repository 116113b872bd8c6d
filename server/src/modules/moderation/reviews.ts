import type { Input, Paged, PagingQuery, QueuedPhoto, QueuedProfile } from '@carnation/contract';
import { publishEvent } from '../../core/context';
import type { RequestContext, ServerContext } from '../../core/context';
import { ApiError, requireFound } from '../../core/errors';
import { mapPage } from '../../db/paging';
import { withTransaction } from '../../db/transaction';
import { emitToAccount } from '../../realtime/emit';
import { toPhoto } from '../../storage/photoUrls';
import {
  deleteProfilePhotos,
  findProfilePhoto,
  findProfilePhotos,
} from '../account/photoRepository';
import type { ProfilePhotoRows } from '../account/photoRepository';
import { lockMemberStatus, updateMember } from '../account/repository';
import type { MemberRow } from '../account/repository';
import { getCity } from '../cities/directory';
import { announceVisibilityChange } from '../reports/autoHiding';
import { deleteUnusedUploads } from '../uploads/cleanup';
import { recordAuditEntry } from './auditRepository';
import { toModeratedMember } from './moderatedMember';
import { findQueuedPhotos, findQueuedProfiles, updatePhotoReview } from './reviewRepository';

/** A decision without a `reason` is an approval. */
interface Decision {
  reason?: string;
}

export async function listQueuedProfiles(
  context: RequestContext,
  paging: PagingQuery,
): Promise<Paged<QueuedProfile>> {
  return mapPage(await findQueuedProfiles(context, paging), row => ({
    ...toModeratedMember(context, { ...row, isBlurred: false }),
    identity: row.identity,
    pronouns: row.pronouns,
    bio: row.bio,
    interests: row.interests,
    homeCity: getCity(row.homeCityId),
    queuedAt: row.cursorTime.toISOString(),
  }));
}

export async function listQueuedPhotos(
  context: RequestContext,
  paging: PagingQuery,
): Promise<Paged<QueuedPhoto>> {
  return mapPage(await findQueuedPhotos(context, paging), row => ({
    ...toPhoto(context, requireFound(row.upload)),
    userId: row.id,
    member: toModeratedMember(context, { ...row, isBlurred: false }),
    replacesPhotoId: row.replacesPhotoId,
    queuedAt: row.cursorTime.toISOString(),
  }));
}

export async function setMemberStatus(
  context: ServerContext,
  memberId: string,
  status: MemberRow['status'],
  statusReason: string | null,
): Promise<void> {
  await updateMember(context, memberId, {
    status,
    statusReason,
    statusChangedAt: context.clock.now(),
  });
  await announceVisibilityChange(context, memberId);
}

async function applyPhotoDecision(
  context: ServerContext,
  { id, replacesPhotoId }: ProfilePhotoRows['photo'],
  reason: string | undefined,
): Promise<void> {
  await updatePhotoReview(context, id, reason ?? null);
  if (reason === undefined && replacesPhotoId) {
    await deleteProfilePhotos(context, [replacesPhotoId]);
    await deleteUnusedUploads(context, [replacesPhotoId]);
  }
}

/** Decides a pending profile and its photo. The caller checks access. */
export async function applyProfileDecision(
  transaction: ServerContext,
  { memberId, photoId, reason }: Input<'approveProfile'> & Decision,
): Promise<void> {
  const status = await lockMemberStatus(transaction, memberId);
  if (status !== 'pending') {
    throw new ApiError('already_decided', `memberId ${memberId} has status "${status}"`);
  }
  const photo = (await findProfilePhotos(transaction, memberId)).find(
    rows => rows.photo.review === 'pending',
  )?.photo;
  if (photoId !== undefined && photoId !== photo?.id) {
    throw new ApiError('review_outdated', `photoId ${photoId} is not the photo under review`);
  }
  if (photo) {
    await applyPhotoDecision(transaction, photo, reason);
  }
  const isApproved = reason === undefined;
  await setMemberStatus(
    transaction,
    memberId,
    isApproved ? 'approved' : 'rejected',
    reason ?? null,
  );
  await publishEvent(transaction, 'member.reviewed', { memberId, subject: 'profile', isApproved });
}

export function decideProfile(
  context: RequestContext,
  decision: Input<'approveProfile'> & Decision,
): Promise<void> {
  const { memberId, reason } = decision;
  return withTransaction(context, async transaction => {
    await applyProfileDecision(transaction, decision);
    await recordAuditEntry(transaction, {
      action: reason === undefined ? 'profile_approved' : 'profile_rejected',
      memberId,
      details: reason,
    });
  });
}

export function decidePhoto(
  context: RequestContext,
  { id, reason }: Input<'approvePhoto'> & Decision,
): Promise<void> {
  const isApproved = reason === undefined;
  return withTransaction(context, async transaction => {
    const { memberId } = requireFound(await findProfilePhoto(transaction, id));
    const status = await lockMemberStatus(transaction, memberId);
    // The photo can have changed before the lock was granted.
    const photo = requireFound(await findProfilePhoto(transaction, id));
    if (photo.review !== 'pending') {
      throw new ApiError('already_decided', `photo ${id} has review "${photo.review}"`);
    }
    if (status !== 'approved') {
      throw new ApiError('review_outdated', `the owner of photo ${id} has status "${status}"`);
    }
    await applyPhotoDecision(transaction, photo, reason);
    await recordAuditEntry(transaction, {
      action: isApproved ? 'photo_approved' : 'photo_rejected',
      memberId,
      targetId: id,
      details: reason,
    });
    emitToAccount(transaction, memberId, 'account.changed');
    await publishEvent(transaction, 'member.reviewed', { memberId, subject: 'photo', isApproved });
  });
}
