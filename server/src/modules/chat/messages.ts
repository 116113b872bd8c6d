import { MAX_PAGE_SIZE, MAX_SEQUENCE } from '@carnation/contract';
import type { ConversationChanges, Input, Message, Paged } from '@carnation/contract';
import { z } from 'zod';
import { isPremiumActive } from '../../access/premium';
import { publishEvent } from '../../core/context';
import type { RequestContext } from '../../core/context';
import { createPage, decodeCursor } from '../../db/paging';
import { emitToAccount } from '../../realtime/emit';
import { updateConversation, updateOwnParticipant } from './conversationRepository';
import { requireAvailable, requireConversation, withLockedConversation } from './conversations';
import { getMessageViewer, toConversation, toMessage } from './mappers';
import {
  findChangedMessages,
  findMessagesBefore,
  findPremiumUntil,
  markMessagesRead,
} from './messageRepository';

const sequenceCursorSchema = z.int().min(1).max(MAX_SEQUENCE);

export async function listMessages(
  context: RequestContext,
  { id, cursor, limit, beforeSequence = MAX_SEQUENCE }: Input<'listMessages'>,
): Promise<Paged<Message>> {
  const conversation = requireAvailable(await requireConversation(context, id));
  const endSequence = cursor ? decodeCursor(cursor, sequenceCursorSchema) : beforeSequence;
  const rows = await findMessagesBefore(context, conversation, endSequence, limit + 1);
  const { items, nextCursor } = createPage(rows, limit, row => row.sequence);
  const viewer = getMessageViewer(context, conversation);
  return {
    items: items
      .map(row => toMessage(context, row, viewer))
      .filter(({ state }) => state !== 'expired'),
    nextCursor,
  };
}

export async function getConversationChanges(
  context: RequestContext,
  { id, afterSequence }: Input<'getConversationChanges'>,
): Promise<ConversationChanges> {
  const conversation = await requireConversation(context, id);
  const throughSequence = Math.min(afterSequence + MAX_PAGE_SIZE, conversation.lastSequence);
  const rows =
    conversation.state !== 'unavailable' && throughSequence > afterSequence
      ? await findChangedMessages(context, conversation, afterSequence + 1, throughSequence)
      : [];
  const viewer = getMessageViewer(context, conversation);
  return {
    conversation: toConversation(context, conversation),
    items: rows.map(row => toMessage(context, row, viewer)),
    throughSequence,
  };
}

export function markConversationRead(
  context: RequestContext,
  { id }: Input<'markConversationRead'>,
): Promise<void> {
  const { viewer, clock } = context;
  return withLockedConversation(context, id, async (transaction, conversation) => {
    const { state, partner, unreadCount, lastSequence } = conversation;
    if (state !== 'active' || !partner || unreadCount === 0) {
      return;
    }
    const readAt = clock.now();
    // A withheld receipt takes no sequence number: the gap would tell the sender about the read.
    const isLogged =
      viewer.shareReadReceipts &&
      isPremiumActive(await findPremiumUntil(transaction, partner.id), readAt);
    const readCount = await markMessagesRead(transaction, conversation, { readAt, isLogged });
    await updateOwnParticipant(transaction, id, { unreadCount: 0, readSequence: lastSequence });
    if (isLogged) {
      await updateConversation(transaction, id, { lastSequence: lastSequence + readCount });
      emitToAccount(transaction, partner.id, 'message.read', {
        conversationId: id,
        readAt: readAt.toISOString(),
      });
    }
    emitToAccount(transaction, viewer.id, 'conversation.changed', { conversationId: id });
    await publishEvent(transaction, 'conversation.read', {
      conversationId: id,
      readerId: viewer.id,
    });
  });
}
