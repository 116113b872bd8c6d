import { sql } from 'drizzle-orm';
import { accounts, events, members, notifications, reportCases } from '../db/schema';
import { nestSql } from '../db/sqlFragments';
import { conversationState } from './chatVisibility';
import { isCommentVisible, isEventVisible } from './contentVisibility';
import { isFollowing, isMemberListed, isMemberVisible } from './memberVisibility';
import { isReportCaseVisible } from './reportVisibility';
import { isViewerApproved, viewerId } from './viewer';

const { type, recipientId, subjectId, actorId } = notifications;

/** Reads a row of `notifications` whose recipient is the viewer. */
export const isNotificationUnread = nestSql(sql<boolean>`not ${notifications.isRead}
  and ${notifications.createdAt} > coalesce(
    (select reader.notifications_read_until from members reader where reader.id = ${viewerId}), '-infinity')`);

const isViewerModerator = sql`exists (select from ${accounts}
  where ${accounts.id} = ${viewerId} and ${accounts.role} = 'moderator')`;

const isCaseOpen = sql`coalesce((select ${reportCases.state} = 'open' and ${isReportCaseVisible}
  from ${reportCases} where ${reportCases.id} = ${subjectId}), false)`;

/**
 * Reads a row of `notifications`, left-joined to its actor in `members` and to its subject in
 * `conversations`, `comments` and `events`.
 */
export const isNotificationVisible = nestSql(sql<boolean>`${recipientId} = ${viewerId} and case
  when ${type} in ('profile_approved', 'profile_rejected', 'photo_approved', 'photo_rejected', 'report_handled') then true
  when not ${isViewerApproved} then false
  when ${type} = 'message' then ${conversationState} = 'active'
  when ${type} = 'follow' then ${isMemberListed} and ${isFollowing(members.id, viewerId)}
  when ${type} = 'comment' then ${isCommentVisible}
  when ${type} = 'invite' then ${isEventVisible} and not ${events.isCancelled}
    and (${actorId} is null or ${isMemberVisible})
  when ${type} in ('event_updated', 'event_cancelled') then ${isEventVisible}
  when ${type} = 'urgent_report' then ${isViewerModerator} and ${isCaseOpen}
  when ${type} = 'queue_waiting' then ${isViewerModerator}
  else false end`);
