import {
  canDeletePhoto,
  getPhotoSlots,
  MAX_FREE_PHOTO_COUNT,
  MAX_PREMIUM_PHOTO_COUNT,
} from '@carnation/contract';
import type { Input, Me, OwnPhoto, PhotoSlot } from '@carnation/contract';
import { requirePremium } from '../../access/premium';
import type { RequestContext } from '../../core/context';
import { ApiError, InvalidFieldError, requireFound } from '../../core/errors';
import { withTransaction } from '../../db/transaction';
import { emitToAccount } from '../../realtime/emit';
import { deleteUnusedUploads } from '../uploads/cleanup';
import { requireOwnUpload } from '../uploads/service';
import { getMe, getOwnPhotos } from './me';
import {
  deleteProfilePhotos,
  findProfilePhotos,
  insertProfilePhoto,
  updatePhotoOrder,
} from './photoRepository';
import type { ProfilePhotoRows } from './photoRepository';
import { lockMemberStatus, updateMember } from './repository';
import type { MemberRow } from './repository';

type PhotoRow = ProfilePhotoRows['photo'];

interface LockedProfile {
  status: MemberRow['status'];
  photos: PhotoRow[];
  slots: PhotoSlot<PhotoRow>[];
}

function withLockedProfile<Result>(
  context: RequestContext,
  operation: (transaction: RequestContext, profile: LockedProfile) => Promise<Result>,
): Promise<Result> {
  const memberId = context.viewer.id;
  return withTransaction(context, async transaction => {
    const status = await lockMemberStatus(transaction, memberId);
    const photos = (await findProfilePhotos(transaction, memberId)).map(({ photo }) => photo);
    return operation(transaction, { status, photos, slots: getPhotoSlots(photos) });
  });
}

async function getOwnPhoto(context: RequestContext, photoId: string): Promise<OwnPhoto> {
  return requireFound((await getOwnPhotos(context)).find(({ id }) => id === photoId));
}

async function removePhotos(context: RequestContext, photos: (PhotoRow | null)[]): Promise<void> {
  const photoIds = photos.flatMap(photo => photo?.id ?? []);
  await deleteProfilePhotos(context, photoIds);
  await deleteUnusedUploads(context, photoIds);
}

/** Returns whether an earlier request attached the upload. A rejection requires a new upload. */
function isRepeatedRequest({ status, photos }: LockedProfile, uploadId: string): boolean {
  const photo = photos.find(({ id }) => id === uploadId);
  if (photo && (status === 'rejected' || photo.review === 'rejected')) {
    throw new InvalidFieldError('photoUrl', 'must be a new upload after a rejection');
  }
  return photo !== undefined;
}

async function submitPhoto(
  context: RequestContext,
  { status }: LockedProfile,
  photo: Pick<PhotoRow, 'id' | 'sortOrder' | 'replacesPhotoId'>,
): Promise<void> {
  const memberId = context.viewer.id;
  const now = context.clock.now();
  await insertProfilePhoto(context, { ...photo, memberId, createdAt: now });
  if (status === 'rejected') {
    await updateMember(context, memberId, {
      status: 'pending',
      statusReason: null,
      statusChangedAt: now,
    });
    emitToAccount(context, memberId, 'account.changed');
  }
}

async function submitReplacement(
  context: RequestContext,
  profile: LockedProfile,
  { photo, replacement }: PhotoSlot<PhotoRow>,
  uploadId: string,
): Promise<void> {
  const keepsPhoto = profile.status === 'approved' && photo.review === 'approved';
  await removePhotos(context, keepsPhoto ? [replacement] : [replacement, photo]);
  await submitPhoto(context, profile, {
    id: uploadId,
    sortOrder: photo.sortOrder,
    replacesPhotoId: keepsPhoto ? photo.id : null,
  });
}

async function submitAddition(
  context: RequestContext,
  profile: LockedProfile,
  uploadId: string,
): Promise<void> {
  const { status, photos, slots } = profile;
  const [firstSlot] = slots;
  if (firstSlot && (status === 'rejected' || photos.every(photo => photo.review === 'rejected'))) {
    return submitReplacement(context, profile, firstSlot, uploadId);
  }
  if (slots.length >= MAX_FREE_PHOTO_COUNT) {
    requirePremium(context.viewer, `more than ${MAX_FREE_PHOTO_COUNT} profile photo`);
  }
  if (slots.length >= MAX_PREMIUM_PHOTO_COUNT) {
    throw new ApiError(
      'photo_limit_reached',
      `a profile holds at most ${MAX_PREMIUM_PHOTO_COUNT} photos`,
    );
  }
  const sortOrder = Math.max(-1, ...photos.map(photo => photo.sortOrder)) + 1;
  return submitPhoto(context, profile, { id: uploadId, sortOrder, replacesPhotoId: null });
}

export function addProfilePhoto(
  context: RequestContext,
  { photoUrl }: Input<'addProfilePhoto'>,
): Promise<OwnPhoto> {
  return withLockedProfile(context, async (transaction, profile) => {
    const upload = await requireOwnUpload(transaction, context.viewer.id, photoUrl);
    if (!isRepeatedRequest(profile, upload.id)) {
      await submitAddition(transaction, profile, upload.id);
    }
    return getOwnPhoto(transaction, upload.id);
  });
}

export function replaceProfilePhoto(
  context: RequestContext,
  { id, photoUrl }: Input<'replaceProfilePhoto'>,
): Promise<OwnPhoto> {
  return withLockedProfile(context, async (transaction, profile) => {
    const upload = await requireOwnUpload(transaction, context.viewer.id, photoUrl);
    const [slot, uploadSlot] = [id, upload.id].map(photoId =>
      profile.slots.find(({ photo, replacement }) => [photo.id, replacement?.id].includes(photoId)),
    );
    if (!isRepeatedRequest(profile, upload.id)) {
      await submitReplacement(transaction, profile, requireFound(slot), upload.id);
    } else if (slot && slot !== uploadSlot) {
      throw new InvalidFieldError('photoUrl', 'is already another photo of this profile');
    }
    return getOwnPhoto(transaction, upload.id);
  });
}

export function deleteProfilePhoto(
  context: RequestContext,
  { id }: Input<'deleteProfilePhoto'>,
): Promise<void> {
  return withLockedProfile(context, async (transaction, { photos }) => {
    const target = photos.find(photo => photo.id === id);
    if (!target) {
      return;
    }
    if (!canDeletePhoto(photos, target)) {
      throw new ApiError(
        'last_photo_required',
        `photo ${id} is the last approved or only photo; replace it instead`,
      );
    }
    // The foreign key turns a replacement of the deleted photo into the photo of its slot.
    await removePhotos(transaction, [target]);
  });
}

export function reorderProfilePhotos(
  context: RequestContext,
  { photoIds }: Input<'reorderProfilePhotos'>,
): Promise<Me> {
  return withLockedProfile(context, async (transaction, { slots }) => {
    if (photoIds.length !== slots.length || slots.some(slot => !photoIds.includes(slot.photo.id))) {
      throw new ApiError(
        'conflict',
        'photoIds must list each photo without a replacesPhotoId exactly once',
      );
    }
    await updatePhotoOrder(transaction, context.viewer.id, photoIds);
    return getMe(transaction);
  });
}
