import { privacySettingsSchema } from '@carnation/contract';
import { ne, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { isMemberListed, matchesMember } from '../../access/memberVisibility';
import { isNotificationUnread } from '../../access/notificationVisibility';
import * as schema from '../../db/schema';
import { nestSql } from '../../db/sqlFragments';
import { defineExportRule } from './exportRule';
import type { ExportRule } from './exportRule';

const {
  auditEntries,
  eventAttendees,
  events,
  follows,
  groupMembers,
  groups,
  messages,
  participants,
  posts,
  visits,
} = schema;

/** Selects `column` from the row whose `idColumn` equals `reference`. */
function selectRelated(column: AnyPgColumn, idColumn: AnyPgColumn, reference: AnyPgColumn): SQL {
  return nestSql(sql`select ${column} from ${column.table} where ${idColumn} = ${reference}`);
}

/** Whoever holds the phone can request an export, so it must not restore a cleared or expired message. */
const isMessageRetained = nestSql(sql`${messages.state} = 'sent'
  and coalesce(${messages.expiresAt} > ${sql.placeholder('now')}::timestamptz, true)
  and ${messages.sequence} > (select ${participants.clearedSequence} from ${participants}
    where ${participants.conversationId} = ${messages.conversationId}
      and ${participants.memberId} = ${messages.senderId})`);

/** Each foreign key to an account or a member is an owner column here, or is in UNEXPORTED_REFERENCES. */
export const EXPORT_RULES: ExportRule[] = [
  defineExportRule('account', schema.accounts, 'id', [
    'id',
    'email',
    'role',
    'language',
    'premiumUntil',
    'createdAt',
    'lastActiveAt',
  ]),
  defineExportRule('profile', schema.members, 'id', [
    'status',
    'statusReason',
    'displayName',
    'birthDate',
    'identity',
    'pronouns',
    'bio',
    'interests',
    'homeCityId',
    'deviceCityId',
    'nearestCityId',
    'cityOverrideId',
    'cellLat',
    'cellLng',
    ...privacySettingsSchema.keyof().options,
    'followerCount',
    'followingCount',
    'consentedAt',
    'createdAt',
  ]),
  defineExportRule('profile-photos', schema.profilePhotos, 'memberId', [
    'id',
    'sortOrder',
    'review',
    'rejectionReason',
    'createdAt',
  ]),
  defineExportRule('pin-lock', schema.accountPins, 'accountId', ['resetAt']),
  defineExportRule('pin-attempts', schema.pinAttempts, 'accountId', ['scope', 'failureCount']),
  defineExportRule('devices', schema.sessions, 'accountId', [
    'deviceName',
    'createdAt',
    'lastUsedAt',
  ]),
  defineExportRule(
    'posts',
    posts,
    'authorId',
    [
      'id',
      'scope',
      'scopeId',
      'text',
      'photoId',
      'photoDescription',
      'cityId',
      'lat',
      'lng',
      'isComingOutStory',
      'createdAt',
      'editedAt',
    ],
    { orderColumns: [posts.createdAt] },
  ),
  defineExportRule('map-pin', schema.presences, 'memberId', [
    'activity',
    'lat',
    'lng',
    'expiresAt',
  ]),
  defineExportRule('pinned-story', schema.pinnedStories, 'memberId', ['postId']),
  defineExportRule('comments', schema.comments, 'authorId', ['postId', 'text', 'createdAt']),
  defineExportRule('likes', schema.postLikes, 'memberId', ['postId']),
  defineExportRule(
    'messages',
    messages,
    'senderId',
    ['conversationId', 'text', 'photoId', 'sentAt'],
    { condition: isMessageRetained, orderColumns: [messages.senderSequence] },
  ),
  defineExportRule('follows', follows, 'followerId', ['targetType', 'targetId', 'createdAt'], {
    condition: nestSql(
      sql`${follows.memberId} is null or ${matchesMember(follows.memberId, isMemberListed)}`,
    ),
    orderColumns: [follows.createdAt],
  }),
  defineExportRule('blocks', schema.blocks, 'blockerId', ['blockedId', 'createdAt']),
  defineExportRule('visited-profiles', visits, 'viewerId', ['viewedId', 'at'], {
    condition: matchesMember(visits.viewedId, isMemberListed),
  }),
  defineExportRule('owned-groups', groups, 'ownerId', [
    'id',
    'name',
    'category',
    'description',
    'cityId',
    'lat',
    'lng',
    'createdAt',
  ]),
  defineExportRule('joined-groups', groupMembers, 'memberId', ['groupId', 'joinedAt'], {
    computedFields: { name: selectRelated(groups.name, groups.id, groupMembers.groupId) },
  }),
  defineExportRule('group-removals', schema.groupRemovals, 'memberId', ['groupId', 'removedAt']),
  defineExportRule('pages', schema.pages, 'ownerId', [
    'id',
    'type',
    'name',
    'description',
    'cityId',
    'createdAt',
  ]),
  defineExportRule('hosted-events', events, 'creatorId', [
    'id',
    'title',
    'description',
    'startAt',
    'endAt',
    'venue',
    'lat',
    'lng',
    'isCancelled',
  ]),
  defineExportRule('event-replies', eventAttendees, 'memberId', ['eventId', 'state', 'updatedAt']),
  defineExportRule('challenge-answers', schema.challengeEntries, 'memberId', [
    'date',
    'answer',
    'points',
    'streak',
  ]),
  defineExportRule('subscriptions', schema.storeSubscriptions, 'memberId', [
    'store',
    'planId',
    'expiresAt',
    'isAutoRenewing',
  ]),
  defineExportRule('scores', schema.scores, 'memberId', ['board', 'points']),
  defineExportRule('sent-reports', schema.reports, 'reporterId', ['reason', 'note', 'createdAt']),
  defineExportRule('appeals', schema.appeals, 'memberId', ['text', 'declineReason', 'createdAt']),
  // `details` can name a reporter, and a dismissal reveals a report that the member never learnt of.
  defineExportRule('moderator-decisions', auditEntries, 'memberId', ['action', 'createdAt'], {
    condition: ne(auditEntries.action, 'reports_dismissed'),
  }),
  defineExportRule('notifications', schema.notifications, 'recipientId', ['type', 'createdAt'], {
    orderColumns: [schema.notifications.createdAt],
    computedFields: { isRead: sql`not ${isNotificationUnread}` },
  }),
  defineExportRule('notification-preferences', schema.notificationPreferences, 'memberId', [
    'type',
    'push',
    'email',
  ]),
  defineExportRule('feedback', schema.feedback, 'memberId', ['text', 'diagnostics', 'createdAt']),
];

/** The references that the export omits, by reason. */
export const UNEXPORTED_REFERENCES: Record<string, AnyPgColumn[]> = {
  actionOfAnotherMember: [
    schema.blocks.blockedId,
    follows.memberId,
    visits.viewedId,
    schema.notifications.actorId,
    schema.reportCases.ownerId,
  ],
  recordAboutAnotherMember: [auditEntries.moderatorId, eventAttendees.inviterId],
  /** The export has the conversation ids and the photos that exported rows refer to. */
  exportedThroughAnotherTable: [
    schema.conversations.firstMemberId,
    schema.conversations.secondMemberId,
    participants.memberId,
    schema.uploads.ownerId,
  ],
  secretOrInternalState: [
    schema.bans.memberId,
    schema.onlineMembers.memberId,
    schema.unansweredTexts.senderId,
  ],
};
