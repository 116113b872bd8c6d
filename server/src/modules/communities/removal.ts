import type { CommunityKind } from '@carnation/contract';
import { publishEvent } from '../../core/context';
import type { ServerContext } from '../../core/context';
import { createDeletionStep } from '../../db/batches';
import type { BatchStep } from '../../db/batches';
import { follows, groupMembers } from '../../db/schema';
import { withTransaction } from '../../db/transaction';
import { definePurgeJob } from '../../jobs/batchedJob';
import type { PurgeJob } from '../../jobs/batchedJob';
import { deleteUnusedUploads } from '../uploads/cleanup';
import {
  deleteCommunityRow,
  deletePostBatch,
  findPostPhotoIds,
  lockCommunity,
  markCommunityDeleted,
} from './repository';

const deletePostsWithPhotos: BatchStep = async (transaction, id) => {
  const photoIds = await deletePostBatch(transaction, id);
  await deleteUnusedUploads(transaction, photoIds);
  return photoIds.length > 0;
};

function defineCommunityPurge(kind: CommunityKind, audienceSteps: BatchStep[]): PurgeJob {
  return definePurgeJob(`purge_${kind}`, {
    // This strength also blocks new posts, whose photos would be left behind.
    lockRow: (transaction, id) => lockCommunity(transaction, kind, id, 'update'),
    steps: [deletePostsWithPhotos, ...audienceSteps],
    async deleteRow(transaction, id) {
      const photoIds = await findPostPhotoIds(transaction, id);
      await deleteCommunityRow(transaction, kind, id);
      await deleteUnusedUploads(transaction, photoIds);
    },
  });
}

export const COMMUNITY_PURGE_JOBS: Record<CommunityKind, PurgeJob> = {
  group: defineCommunityPurge(
    'group',
    [groupMembers.groupId, follows.groupId].map(createDeletionStep),
  ),
  page: defineCommunityPurge('page', [createDeletionStep(follows.pageId)]),
};

/**
 * Deletes a group or page with its posts, photo files and events. A large one becomes invisible at
 * once, and a job deletes its rows. The caller checks access.
 */
export function removeCommunity(
  context: ServerContext,
  kind: CommunityKind,
  id: string,
): Promise<void> {
  return withTransaction(context, async transaction => {
    await lockCommunity(transaction, kind, id, 'update');
    await publishEvent(transaction, 'community.deleting', { kind, id });
    await markCommunityDeleted(transaction, kind, id);
    await COMMUNITY_PURGE_JOBS[kind].run(transaction, { id });
  });
}
