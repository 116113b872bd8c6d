import { publishEvent } from '../../core/context';
import type { ServerContext } from '../../core/context';
import { follows } from '../../db/schema';
import { withTransaction } from '../../db/transaction';
import { disconnectAccount, disconnectSession } from '../../realtime/emit';
import { hashEmail } from '../auth/codes';
import { deleteUnusedUploads } from '../uploads/cleanup';
import {
  deleteAccountRows,
  deleteAccountSessions,
  deleteFollowBatch,
  findUploadIds,
  insertBannedAddress,
  lockAccount,
} from './deletionRepository';

/**
 * Deleting a follow updates a counter in the other member's row and locks it until the commit. One
 * cascade over a large following would block all of those members' writes, so it goes in batches.
 */
async function deleteFollowBatches(context: ServerContext, memberId: string): Promise<void> {
  for (const memberColumn of [follows.memberId, follows.followerId]) {
    let hasDeletedBatch = true;
    while (hasDeletedBatch) {
      hasDeletedBatch = await withTransaction(context, transaction =>
        deleteFollowBatch(transaction, memberColumn, memberId),
      );
    }
  }
}

/**
 * Resolves once the rows and files are deleted. The session `requestSessionId` gets no
 * `session.ended`, because its device would sign out and discard the response.
 */
export async function deleteAccount(
  context: ServerContext,
  accountId: string,
  requestSessionId?: string,
): Promise<void> {
  await deleteFollowBatches(context, accountId);
  await withTransaction(context, async transaction => {
    const account = await lockAccount(transaction, accountId);
    if (!account) {
      return;
    }
    const emailHash = hashEmail(transaction, account.email);
    if (account.isBanned) {
      await insertBannedAddress(transaction, emailHash);
    }
    await publishEvent(transaction, 'account.deleting', { accountId });
    for (const sessionId of await deleteAccountSessions(transaction, accountId)) {
      if (sessionId !== requestSessionId) {
        disconnectSession(transaction, sessionId);
      }
    }
    const uploadIds = await findUploadIds(transaction, accountId);
    await deleteAccountRows(transaction, accountId, emailHash);
    await deleteUnusedUploads(transaction, uploadIds);
  });
  disconnectAccount(context, accountId);
}
