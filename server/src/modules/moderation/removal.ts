import { COMING_OUT_GROUP_ID } from '@carnation/contract';
import { publishEvent } from '../../core/context';
import type { RequestContext, ServerContext } from '../../core/context';
import { ApiError, InvalidFieldError } from '../../core/errors';
import { emitToAccount } from '../../realtime/emit';
import { findProfilePhotos } from '../account/photoRepository';
import { lockMemberStatus } from '../account/repository';
import { removeMessage } from '../chat/removal';
import { removeCommunity } from '../communities/removal';
import { removeEvent } from '../events/writeRepository';
import { removeComment, removePost } from '../posts/removal';
import type { ReportCaseRow } from '../reports/repository';
import { upsertBan } from './banRepository';
import { updatePhotoReview } from './reviewRepository';
import { setMemberStatus } from './reviews';

function requireReason(reason: string | undefined): string {
  if (reason === undefined) {
    throw new InvalidFieldError('reason', 'is required for targetType "user" and "photo"');
  }
  return reason;
}

/** The member must correct the profile and pass the review again. */
async function revokeApproval(
  context: ServerContext,
  memberId: string,
  reason: string,
): Promise<void> {
  const status = await lockMemberStatus(context, memberId);
  if (status === 'banned') {
    await upsertBan(context, {
      memberId,
      previousStatus: 'rejected',
      previousStatusReason: reason,
    });
  } else if (status === 'approved') {
    await setMemberStatus(context, memberId, 'rejected', reason);
    await publishEvent(context, 'member.reviewed', {
      memberId,
      subject: 'profile',
      isApproved: false,
    });
  }
}

async function removeProfilePhoto(
  context: ServerContext,
  memberId: string,
  photoId: string,
  reason: string,
): Promise<void> {
  await lockMemberStatus(context, memberId);
  const approvedPhotos = (await findProfilePhotos(context, memberId)).filter(
    ({ photo }) => photo.review === 'approved',
  );
  if (!approvedPhotos.some(({ photo }) => photo.id === photoId)) {
    return;
  }
  await updatePhotoReview(context, photoId, reason);
  if (approvedPhotos.length === 1) {
    return revokeApproval(context, memberId, reason);
  }
  emitToAccount(context, memberId, 'account.changed');
  await publishEvent(context, 'member.reviewed', { memberId, subject: 'photo', isApproved: false });
}

/** Does nothing when the target no longer exists. */
export async function removeTarget(
  context: RequestContext,
  { targetType, targetId, ownerId }: ReportCaseRow,
  reason: string | undefined,
): Promise<void> {
  switch (targetType) {
    case 'user':
      return ownerId ? revokeApproval(context, ownerId, requireReason(reason)) : undefined;
    case 'photo':
      return ownerId
        ? removeProfilePhoto(context, ownerId, targetId, requireReason(reason))
        : undefined;
    case 'post':
      return removePost(context, targetId);
    case 'comment':
      return removeComment(context, targetId);
    case 'message':
      return removeMessage(context, targetId);
    case 'group':
    case 'page':
      if (targetId === COMING_OUT_GROUP_ID) {
        throw new ApiError('forbidden', 'the coming-out group cannot be removed');
      }
      return removeCommunity(context, targetType, targetId);
    case 'event':
      return removeEvent(context, targetId);
  }
}
