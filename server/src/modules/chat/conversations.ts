import type { Conversation, Input, Output, Paged, PagingQuery } from '@carnation/contract';
import { isConversationPartner } from '../../access/chatVisibility';
import { requireVisibleMember } from '../../access/memberVisibility';
import { requireOtherMember } from '../../access/viewer';
import type { RequestContext, ServerContext } from '../../core/context';
import { ApiError, NotFoundError, requireFound } from '../../core/errors';
import { mapPage } from '../../db/paging';
import { withTransaction } from '../../db/transaction';
import { emitToAccount } from '../../realtime/emit';
import {
  addToConversationList,
  countUnreadMessages,
  findAudience,
  findConversationPage,
  findConversations,
  insertConversation,
  lockConversationBetween,
  lockConversations,
  updateConversation,
} from './conversationRepository';
import type { ConversationRow } from './conversationRepository';
import { toConversation } from './mappers';

export async function requireConversation(
  context: RequestContext,
  id: string,
): Promise<ConversationRow> {
  return requireFound((await findConversations(context, [id]))[0]);
}

export function requireAvailable(conversation: ConversationRow): ConversationRow {
  if (conversation.state === 'unavailable') {
    throw new NotFoundError();
  }
  return conversation;
}

/** Runs `operation` in a transaction that holds the lock of the viewer's conversation `id`. */
export function withLockedConversation(
  context: RequestContext,
  id: string,
  operation: (transaction: RequestContext, conversation: ConversationRow) => Promise<void>,
): Promise<void> {
  return withTransaction(context, async transaction => {
    await lockConversations(transaction, [id]);
    await operation(transaction, await requireConversation(transaction, id));
  });
}

export async function announceChanges(
  context: ServerContext,
  conversationIds: string[],
): Promise<void> {
  for (const { conversationId, memberId } of await findAudience(context, conversationIds)) {
    emitToAccount(context, memberId, 'conversation.changed', { conversationId });
  }
}

export async function listConversations(
  context: RequestContext,
  paging: PagingQuery,
): Promise<Paged<Conversation>> {
  return mapPage(await findConversationPage(context, paging), row => toConversation(context, row));
}

export async function lookUpConversations(
  context: RequestContext,
  { ids }: Input<'lookUpConversations'>,
): Promise<Output<'lookUpConversations'>> {
  return {
    items: (await findConversations(context, ids)).map(row => toConversation(context, row)),
  };
}

export async function getConversation(
  context: RequestContext,
  { id }: Input<'getConversation'>,
): Promise<Conversation> {
  return toConversation(context, await requireConversation(context, id));
}

export async function getUnreadMessageCount(
  context: RequestContext,
): Promise<Output<'getUnreadMessageCount'>> {
  return { unreadCount: await countUnreadMessages(context) };
}

export async function openConversation(
  context: RequestContext,
  { memberId }: Input<'openConversation'>,
): Promise<Conversation> {
  const { viewer } = context;
  requireOtherMember(viewer, 'memberId', memberId);
  if (!(await isConversationPartner(context, memberId))) {
    await requireVisibleMember(context, memberId);
    if (viewer.isHidden) {
      throw new ApiError(
        'profile_hidden',
        'a member hidden by reports cannot start a conversation',
      );
    }
  }
  return withTransaction(context, async transaction => {
    await insertConversation(transaction, [viewer.id, memberId]);
    const id = requireFound(await lockConversationBetween(transaction, viewer.id, memberId));
    await addToConversationList(transaction, id);
    return toConversation(
      transaction,
      requireAvailable(await requireConversation(transaction, id)),
    );
  });
}

export function setMessageLifetime(
  context: RequestContext,
  { id, lifetimeHours }: Input<'setMessageLifetime'>,
): Promise<void> {
  return withLockedConversation(context, id, async (transaction, conversation) => {
    requireAvailable(conversation);
    await updateConversation(transaction, id, { lifetimeHours });
    await announceChanges(transaction, [id]);
  });
}
