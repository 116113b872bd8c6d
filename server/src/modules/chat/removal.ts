import { DAY_MS, HOUR_MS } from '@carnation/contract';
import type { Input } from '@carnation/contract';
import { getTimeFromNow } from '../../core/clock';
import { publishEvent } from '../../core/context';
import type { RequestContext, ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { BATCH_SIZE } from '../../db/batches';
import type { BatchStep } from '../../db/batches';
import { withTransaction } from '../../db/transaction';
import { defineBatchedJob } from '../../jobs/batchedJob';
import type { Job } from '../../jobs/job';
import { emitToAccount } from '../../realtime/emit';
import { deleteUnusedUploads } from '../uploads/cleanup';
import {
  deleteUnsharedConversations,
  lockConversations,
  lockConversationsOf,
  updateOwnParticipant,
} from './conversationRepository';
import { announceChanges, withLockedConversation } from './conversations';
import { lockConversationBatch } from './memberBatches';
import { findConversationIdOfSentMessage, findOwnMessage } from './messageRepository';
import {
  blankMessages,
  clearExpiredSenders,
  deleteTombstones,
  deleteUnansweredTexts,
  detachMember,
  findClearedMessageIds,
  findDueMessages,
  findSentBatch,
  recountUnreadMessages,
  selectErased,
  selectExpired,
  selectSentBy,
  selectUnsent,
} from './removalRepository';
import type { Removal } from './removalRepository';

const EXPIRY_BATCH_SIZE = 500;
/** The blank row of an expired message stays this long, so that a late resend is still recognised. */
const TOMBSTONE_LIFETIME_MS = 30 * DAY_MS;

/** The transaction must hold the locks of `conversationIds`. */
async function removeContent(
  transaction: ServerContext,
  conversationIds: string[],
  removal: Removal,
): Promise<void> {
  await deleteUnusedUploads(transaction, await blankMessages(transaction, removal));
  for (const event of await recountUnreadMessages(transaction, conversationIds)) {
    await publishEvent(transaction, 'conversation.read', event);
  }
}

async function removeLockedMessage(
  transaction: ServerContext,
  conversationId: string,
  messageId: string,
): Promise<void> {
  await publishEvent(transaction, 'message.unsending', { messageId });
  await removeContent(transaction, [conversationId], selectUnsent(messageId));
  await announceChanges(transaction, [conversationId]);
}

export async function unsendMessage(
  context: RequestContext,
  { id }: Input<'unsendMessage'>,
): Promise<void> {
  const { conversationId } = requireFound(await findOwnMessage(context, id));
  await withLockedConversation(context, conversationId, transaction =>
    removeLockedMessage(transaction, conversationId, id),
  );
}

/** Removes the content of a message for both members, without an access check. */
export function removeMessage(context: ServerContext, id: string): Promise<void> {
  return withTransaction(context, async transaction => {
    const conversationId = await findConversationIdOfSentMessage(transaction, id);
    if (conversationId) {
      await lockConversations(transaction, [conversationId]);
      await removeLockedMessage(transaction, conversationId, id);
    }
  });
}

export const removeClearedMessagesJob = defineBatchedJob<{ conversationId: string }>(
  'remove_cleared_messages',
  async (transaction, payload) => {
    const conversationIds = await lockConversations(transaction, [payload.conversationId]);
    const messageIds = await findClearedMessageIds(transaction, payload.conversationId);
    await removeContent(transaction, conversationIds, selectExpired(messageIds));
    return messageIds.length === BATCH_SIZE ? payload : null;
  },
);

export function clearConversation(
  context: RequestContext,
  { id }: Input<'clearConversation'>,
): Promise<void> {
  const readerId = context.viewer.id;
  return withLockedConversation(context, id, async (transaction, { lastSequence }) => {
    await updateOwnParticipant(transaction, id, {
      listedAt: null,
      unreadCount: 0,
      readSequence: lastSequence,
      clearedSequence: lastSequence,
    });
    await removeClearedMessagesJob.run(transaction, { conversationId: id });
    emitToAccount(transaction, readerId, 'conversation.changed', { conversationId: id });
    await publishEvent(transaction, 'conversation.read', { conversationId: id, readerId });
  });
}

async function eraseFromConversations(
  transaction: ServerContext,
  conversationIds: string[],
  accountId: string,
): Promise<void> {
  await removeContent(transaction, conversationIds, selectSentBy(accountId, conversationIds));
  await deleteUnsharedConversations(transaction, conversationIds, accountId);
  await announceChanges(transaction, conversationIds);
}

export async function eraseMessagesOf(
  transaction: ServerContext,
  accountId: string,
): Promise<void> {
  await eraseFromConversations(
    transaction,
    await lockConversationsOf(transaction, accountId),
    accountId,
  );
}

export const eraseMessageBatch: BatchStep = async (transaction, accountId) => {
  const batch = await findSentBatch(transaction, accountId);
  if (batch.length > 0) {
    const messageIds = batch.map(message => message.id);
    const conversationIds = await lockConversations(
      transaction,
      batch.map(message => message.conversationId),
    );
    await removeContent(transaction, conversationIds, selectErased(messageIds));
    await clearExpiredSenders(transaction, messageIds);
  }
  return batch.length > 0;
};

export const detachConversationBatch: BatchStep = async (transaction, accountId) => {
  const { ids, lastPartnerId } = await lockConversationBatch(transaction, accountId);
  if (lastPartnerId) {
    await eraseFromConversations(transaction, ids, accountId);
    await detachMember(transaction, ids, accountId);
  }
  return Boolean(lastPartnerId);
};

async function expireDueMessages(context: ServerContext): Promise<void> {
  const dueMessages = await findDueMessages(context, EXPIRY_BATCH_SIZE);
  if (dueMessages.length === 0) {
    return;
  }
  await withTransaction(context, async transaction => {
    const conversationIds = await lockConversations(
      transaction,
      dueMessages.map(message => message.conversationId),
    );
    await removeContent(
      transaction,
      conversationIds,
      selectExpired(dueMessages.map(({ id }) => id)),
    );
    await announceChanges(transaction, conversationIds);
  });
  await expireDueMessages(context);
}

export const expireMessagesJob: Job = {
  name: 'expire_messages',
  schedule: '* * * * *',
  async run(context) {
    await expireDueMessages(context);
    await deleteTombstones(context, getTimeFromNow(context.clock, -TOMBSTONE_LIFETIME_MS));
    await deleteUnansweredTexts(context, getTimeFromNow(context.clock, -HOUR_MS));
  },
};
