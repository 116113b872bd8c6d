import { DAY_MS } from '@carnation/contract';
import { getTimeFromNow } from '../../core/clock';
import type { ServerContext } from '../../core/context';
import { runAfterCommit, withTransaction } from '../../db/transaction';
import { enqueueJob } from '../../jobs/job';
import type { Job } from '../../jobs/job';
import { getPhotoKey, PHOTO_VARIANTS } from '../../storage/photoUrls';
import { deleteUnreferencedUploads } from './repository';
import type { UploadFilter } from './repository';

/** Long enough for a message that waits in the outbox of an offline phone. */
const UNUSED_UPLOAD_LIFETIME_MS = 7 * DAY_MS;

export async function deletePhotoFiles(
  { storage }: ServerContext,
  { uploadIds }: { uploadIds: string[] },
): Promise<void> {
  for (const id of uploadIds) {
    await Promise.all(PHOTO_VARIANTS.map(variant => storage.remove(getPhotoKey(id, variant))));
  }
}

export const deletePhotoFilesJob: Job<{ uploadIds: string[] }> = {
  name: 'delete_photo_files',
  run: deletePhotoFiles,
};

function deleteMatchingUploads(context: ServerContext, filter: UploadFilter): Promise<void> {
  return withTransaction(context, async transaction => {
    const uploadIds = await deleteUnreferencedUploads(transaction, filter);
    if (uploadIds.length > 0) {
      runAfterCommit(transaction, committed => deletePhotoFiles(committed, { uploadIds }));
      // The job covers a crash or a storage failure after the commit.
      await enqueueJob(transaction, deletePhotoFilesJob, { uploadIds });
    }
  });
}

/** Deletes, with their files, those of `uploadIds` that no row refers to. Call it after removing a reference. */
export async function deleteUnusedUploads(
  context: ServerContext,
  uploadIds: (string | null)[],
): Promise<void> {
  const ids = uploadIds.filter(id => id !== null);
  if (ids.length > 0) {
    await deleteMatchingUploads(context, { ids });
  }
}

export const deleteAbandonedUploadsJob: Job = {
  name: 'delete_abandoned_uploads',
  schedule: '17 3 * * *',
  run: context =>
    deleteMatchingUploads(context, {
      createdBefore: getTimeFromNow(context.clock, -UNUSED_UPLOAD_LIFETIME_MS),
    }),
};
