import type { Subscriptions } from '../../core/context';
import { notifyAttendeesJob } from './attendeeJob';
import { createNotifications, signalRecipients } from './delivery';
import { findModeratorIds } from './recipientRepository';
import {
  deleteMessageNotification,
  replacePreviewNotification,
  updateAsRead,
} from './writeRepository';

export const subscriptions: Subscriptions = {
  'conversation.read': async (context, { conversationId, readerId }) =>
    signalRecipients(context, await deleteMessageNotification(context, conversationId, readerId)),

  'message.unsending': async (context, { messageId }) =>
    signalRecipients(context, await replacePreviewNotification(context, messageId)),

  'member.followed': (context, { followerId, memberId }) =>
    createNotifications(context, 'follow', [
      { recipientId: memberId, subjectId: followerId, actorId: followerId },
    ]),

  // Clears the blocker's phone. The blocked member gets no signal, which would reveal the block.
  'member.blocked': async (context, { blockerId, blockedId }) =>
    signalRecipients(context, await updateAsRead(context, blockerId, { actorId: blockedId })),

  'comment.created': async (context, { commentId, authorId, postAuthorId }) => {
    if (authorId !== postAuthorId) {
      await createNotifications(context, 'comment', [
        { recipientId: postAuthorId, subjectId: commentId, actorId: authorId },
      ]);
    }
  },

  'event.invited': (context, { eventId, inviterId, memberIds }) =>
    createNotifications(
      context,
      'invite',
      memberIds.map(recipientId => ({ recipientId, subjectId: eventId, actorId: inviterId })),
    ),

  'event.changed': async (context, { eventIds, change, actorId }) => {
    if (change !== 'created') {
      await notifyAttendeesJob.run(context, {
        type: `event_${change}`,
        eventIds,
        actorId,
        changedAtMs: context.clock.now().getTime(),
      });
    }
  },

  'member.reviewed': (context, { memberId, subject, isApproved }) =>
    createNotifications(context, `${subject}_${isApproved ? 'approved' : 'rejected'}`, [
      { recipientId: memberId, subjectId: memberId },
    ]),

  'report.created': async (context, { caseId, isUrgent, ownerId }) => {
    if (isUrgent) {
      const recipientIds = (await findModeratorIds(context)).filter(id => id !== ownerId);
      await createNotifications(
        context,
        'urgent_report',
        recipientIds.map(recipientId => ({ recipientId, subjectId: caseId })),
      );
    }
  },

  'report.decided': (context, { caseId, reporterIds }) =>
    createNotifications(
      context,
      'report_handled',
      reporterIds.map(recipientId => ({ recipientId, subjectId: caseId })),
    ),
};
