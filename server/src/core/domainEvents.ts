import type { MessageLifetimeHours } from '@carnation/contract';

/**
 * What one module tells the others. Subscribers run in the publisher's transaction, so their writes
 * commit or roll back with the change that caused them.
 */
export interface DomainEvents {
  /** Published while the member is still visible, when 'account.deleting' will follow in a job. */
  'account.closing': { accountId: string };
  /** Published before the account row is deleted. Foreign keys cascade afterwards. */
  'account.deleting': { accountId: string };
  'member.reviewed': { memberId: string; subject: 'profile' | 'photo'; isApproved: boolean };
  /** `ownerId` is the reported member, who must not be notified even as a moderator. */
  'report.created': { caseId: string; isUrgent: boolean; ownerId: string | null };
  'report.decided': { caseId: string; reporterIds: string[]; state: 'actioned' | 'dismissed' };
  /** The member was banned, hidden by reports or paused, or that was undone. */
  'member.visibilityChanged': { memberId: string };
  /** The member's home, device or chosen city may have changed. */
  'member.relocated': { memberId: string };
  'member.messageLifetimeSet': { memberId: string; lifetimeHours: MessageLifetimeHours };
  'member.followed': { followerId: string; memberId: string };
  'member.blocked': { blockerId: string; blockedId: string };
  'member.unblocked': { blockerId: string; blockedId: string };
  /** Published before the row of a group or page is deleted. Its posts and events cascade. */
  'community.deleting': { kind: 'group' | 'page'; id: string };
  'comment.created': { commentId: string; postId: string; authorId: string; postAuthorId: string };
  /** `inviterId` is null when a page invites. */
  'event.invited': { eventId: string; inviterId: string | null; memberIds: string[] };
  /** `eventIds` holds the affected dates of one event in order. `actorId` is null for the system. */
  'event.changed': {
    eventIds: string[];
    change: 'created' | 'updated' | 'cancelled';
    actorId: string | null;
  };
  /** Published after the commit of a batch, outside any transaction. */
  'messages.committed': { messageCount: number };
  /** Published before the content of the message is removed. */
  'message.unsending': { messageId: string };
  /** No unread message is left: they were read, cleared, unsent or have expired. */
  'conversation.read': { conversationId: string; readerId: string };
}

export type DomainEventName = keyof DomainEvents;
