import { DAY_MS, HOUR_MS } from '@carnation/contract';
import type { Input } from '@carnation/contract';
import { getTimeFromNow } from '../../core/clock';
import { publishEvent } from '../../core/context';
import type { RequestContext, ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { withTransaction } from '../../db/transaction';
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
import { findConversationIdOfSentMessage, findOwnMessage } from './messageRepository';
import {
  blankMessages,
  deleteTombstones,
  deleteUnansweredTexts,
  findDueMessages,
  recountUnreadMessages,
  selectClearedByAll,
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
    await removeContent(transaction, [id], selectClearedByAll(id));
    emitToAccount(transaction, readerId, 'conversation.changed', { conversationId: id });
    await publishEvent(transaction, 'conversation.read', { conversationId: id, readerId });
  });
}

export async function eraseMessagesOf(
  transaction: ServerContext,
  accountId: string,
): Promise<void> {
  const conversationIds = await lockConversationsOf(transaction, accountId);
  await removeContent(transaction, conversationIds, selectSentBy(accountId));
  await deleteUnsharedConversations(transaction, conversationIds, accountId);
  await announceChanges(transaction, conversationIds);
}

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
