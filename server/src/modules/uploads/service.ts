import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@carnation/contract';
import type { Photo } from '@carnation/contract';
import { isUnavailableError, StorageError } from '../../core/availability';
import { getTimeFromNow, systemClock } from '../../core/clock';
import type { AccountContext, ServerContext } from '../../core/context';
import { InvalidFieldError } from '../../core/errors';
import { withTransaction } from '../../db/transaction';
import { cancelJob, enqueueJob } from '../../jobs/job';
import { getPhotoKey, parsePhotoUrl, PHOTO_VARIANTS, toPhoto } from '../../storage/photoUrls';
import type { StoredPhoto } from '../../storage/photoUrls';
import { deletePhotoFiles, deletePhotoFilesJob } from './cleanup';
import { processImage } from './imageProcessing';
import type { ProcessedImage } from './imageProcessing';
import { findOwnUpload, insertUpload } from './repository';

/**
 * Writes the files before the row, so that no row refers to a missing file. A job, cancelled with the
 * row's commit, deletes the files that a crash or an outage leaves.
 */
export async function storeUpload(
  context: ServerContext,
  ownerId: string,
  { files, ...properties }: ProcessedImage,
): Promise<StoredPhoto> {
  const photo = { id: randomUUID(), ...properties };
  const payload = { uploadIds: [photo.id] };
  // The queue runs on system time.
  const runAt = getTimeFromNow(systemClock, HOUR_MS);
  await enqueueJob(context, deletePhotoFilesJob, payload, { key: photo.id, runAt });
  try {
    for (const variant of PHOTO_VARIANTS) {
      await context.storage.write(getPhotoKey(photo.id, variant), files[variant]);
    }
    await withTransaction(context, async transaction => {
      await insertUpload(transaction, ownerId, photo);
      await cancelJob(transaction, deletePhotoFilesJob, photo.id);
    });
  } catch (error) {
    // After a lost database connection, the row may have been committed.
    if (error instanceof StorageError || !isUnavailableError(error)) {
      await deletePhotoFiles(context, payload);
    }
    throw error;
  }
  return photo;
}

export async function createUpload(
  context: AccountContext,
  { file }: { file: Buffer },
): Promise<Photo> {
  return toPhoto(context, await storeUpload(context, context.viewer.id, await processImage(file)));
}

/** Resolves a `photoUrl` field to an upload of the account `ownerId`. The URL is never fetched. */
export async function requireOwnUpload(
  context: ServerContext,
  ownerId: string,
  photoUrl: string,
): Promise<StoredPhoto> {
  const id = parsePhotoUrl(context, photoUrl);
  const upload = id && (await findOwnUpload(context, ownerId, id));
  if (!upload) {
    throw new InvalidFieldError('photoUrl', 'must be the url of an upload of this account');
  }
  return upload;
}
