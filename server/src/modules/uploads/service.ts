import { randomUUID } from 'node:crypto';
import type { Photo } from '@carnation/contract';
import type { AccountContext, ServerContext } from '../../core/context';
import { InvalidFieldError } from '../../core/errors';
import { getPhotoKey, parsePhotoUrl, PHOTO_VARIANTS, toPhoto } from '../../storage/photoUrls';
import type { StoredPhoto } from '../../storage/photoUrls';
import { deletePhotoFiles } from './cleanup';
import { processImage } from './imageProcessing';
import type { ProcessedImage } from './imageProcessing';
import { findOwnUpload, insertUpload } from './repository';

/** Writes the files before the row, so that no row refers to a missing file. */
export async function storeUpload(
  context: ServerContext,
  ownerId: string,
  { files, ...properties }: ProcessedImage,
): Promise<StoredPhoto> {
  const photo = { id: randomUUID(), ...properties };
  try {
    for (const variant of PHOTO_VARIANTS) {
      await context.storage.write(getPhotoKey(photo.id, variant), files[variant]);
    }
    await insertUpload(context, ownerId, photo);
  } catch (error) {
    await deletePhotoFiles(context, { uploadIds: [photo.id] });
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
