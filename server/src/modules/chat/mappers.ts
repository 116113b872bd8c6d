import type { Conversation, Message } from '@carnation/contract';
import { toMemberSummary } from '../../access/memberSummary';
import type { RequestContext, ServerContext } from '../../core/context';
import { toPhoto } from '../../storage/photoUrls';
import type { ConversationRow } from './conversationRepository';
import type { MessageRow } from './messageRepository';

interface MessageViewer {
  id: string;
  canSeeReceipts: boolean;
}

export function getMessageViewer(
  { viewer }: RequestContext,
  conversation: ConversationRow,
): MessageViewer {
  return {
    id: viewer.id,
    canSeeReceipts: viewer.isPremium && conversation.doesPartnerShareReceipts,
  };
}

export function toMessage(context: ServerContext, row: MessageRow, viewer: MessageViewer): Message {
  const isOwn = row.senderId === viewer.id;
  // The expiry job runs once a minute. Until it does, the content is withheld here.
  const isExpired = row.expiresAt !== null && new Date(row.expiresAt) <= context.clock.now();
  const photo = row.photo && !isExpired ? toPhoto(context, row.photo) : null;
  const isReadVisible = !isOwn || (viewer.canSeeReceipts && row.isReadShared);
  return {
    id: row.id,
    conversationId: row.conversationId,
    sequence: row.sequence,
    senderId: row.senderId,
    clientId: isOwn ? row.clientId : null,
    state: isExpired ? 'expired' : row.state,
    text: isExpired ? '' : row.text,
    photoUrl: photo && photo.url,
    photo,
    sentAt: row.sentAt,
    readAt: isReadVisible ? row.readAt : null,
    expiresAt: row.expiresAt,
  };
}

export function toConversation(context: RequestContext, row: ConversationRow): Conversation {
  const isActive = row.state === 'active';
  const message =
    row.state !== 'unavailable' && row.lastMessage
      ? toMessage(context, row.lastMessage, getMessageViewer(context, row))
      : null;
  const lastMessage = message?.state === 'expired' ? null : message;
  const partnerId = row.partner?.id ?? null;
  return {
    id: row.id,
    memberIds: partnerId ? [context.viewer.id, partnerId].sort() : [context.viewer.id],
    state: row.state,
    partnerId,
    partner: isActive && row.partner ? toMemberSummary(context, row.partner) : null,
    lastMessage,
    lastMessageAt: lastMessage && lastMessage.sentAt,
    unreadCount: isActive ? row.unreadCount : 0,
    lastSequence: row.lastSequence,
    clearedSequence: row.clearedSequence,
    lifetimeHours: row.lifetimeHours,
    arePhotosCovered: row.arePhotosCovered,
    reportableMessageId: row.reportableMessageId,
  };
}
