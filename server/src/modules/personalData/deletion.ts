import { publishEvent } from '../../core/context';
import type { ServerContext } from '../../core/context';
import { createDeletionStep } from '../../db/batches';
import { comments, follows, notifications, postLikes, posts, visits } from '../../db/schema';
import { withTransaction } from '../../db/transaction';
import { definePurgeJob } from '../../jobs/batchedJob';
import { disconnectAccount, disconnectSession } from '../../realtime/emit';
import { lockAccount } from '../account/repository';
import { hashEmail } from '../auth/codes';
import { deleteAllSessions } from '../auth/sessionRepository';
import { detachConversationBatch, eraseMessageBatch } from '../chat/removal';
import { deleteUnusedUploads } from '../uploads/cleanup';
import {
  closeAccountRows,
  deleteAccountRow,
  deleteCodeOfAddress,
  findUploadIds,
  insertBannedAddress,
  lockAccountForDeletion,
} from './deletionRepository';

/**
 * Deleting a follow, like or comment updates a counter in another member's row and locks it until
 * the commit. One cascade over a large account would block all of those members' writes.
 */
export const purgeAccountJob = definePurgeJob('purge_account', {
  lockRow: lockAccount,
  steps: [
    eraseMessageBatch,
    detachConversationBatch,
    ...[
      posts.authorId,
      comments.authorId,
      postLikes.memberId,
      follows.followerId,
      follows.memberId,
      notifications.recipientId,
      notifications.actorId,
      visits.viewerId,
      visits.viewedId,
    ].map(createDeletionStep),
  ],
  async deleteRow(transaction, accountId) {
    if (await lockAccountForDeletion(transaction, accountId)) {
      await publishEvent(transaction, 'account.deleting', { accountId });
      const uploadIds = await findUploadIds(transaction, accountId);
      await deleteAccountRow(transaction, accountId);
      await deleteUnusedUploads(transaction, uploadIds);
    }
  },
});

/**
 * Resolves once the rows and files are deleted. A large account is closed instead, and a job deletes
 * them. The session `requestSessionId` gets no `session.ended`, because its device would sign out
 * and discard the response.
 */
export async function deleteAccount(
  context: ServerContext,
  accountId: string,
  requestSessionId?: string,
): Promise<void> {
  await withTransaction(context, async transaction => {
    const account = await lockAccountForDeletion(transaction, accountId);
    if (!account) {
      return;
    }
    const emailHash = hashEmail(transaction, account.email);
    if (account.isBanned) {
      await insertBannedAddress(transaction, emailHash);
    }
    await deleteCodeOfAddress(transaction, emailHash);
    for (const { id: sessionId } of await deleteAllSessions(transaction, accountId)) {
      if (sessionId !== requestSessionId) {
        disconnectSession(transaction, sessionId);
      }
    }
    await purgeAccountJob.run(transaction, { id: accountId });
    if (await lockAccountForDeletion(transaction, accountId)) {
      await publishEvent(transaction, 'account.closing', { accountId });
      await closeAccountRows(transaction, accountId);
      await publishEvent(transaction, 'member.visibilityChanged', { memberId: accountId });
    }
  });
  disconnectAccount(context, accountId);
}
