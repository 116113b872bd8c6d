import { MAX_UNREAD_NOTIFICATION_COUNT } from '@carnation/contract';
import type { NotificationType, Paged, PagingQuery, PushNotification } from '@carnation/contract';
import { eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { memberSummaryColumns } from '../../access/memberSummary';
import type { MemberSummaryRow } from '../../access/memberSummary';
import { isNotificationUnread, isNotificationVisible } from '../../access/notificationVisibility';
import { viewerId } from '../../access/viewer';
import type { AccountContext } from '../../core/context';
import { prepareQuery, prepareStatement } from '../../db/database';
import { createKeyset } from '../../db/paging';
import {
  comments,
  conversations,
  deviceTokens,
  events,
  members,
  messages,
  notifications,
  sessions,
} from '../../db/schema';

type ViewerContext = Pick<AccountContext, 'db' | 'viewerParams'>;

export interface NotificationRow {
  id: string;
  type: NotificationType;
  targetId: string;
  actor: MemberSummaryRow | null;
  text: string | null;
  isRead: boolean;
  createdAt: Date;
}

const { id, type, subjectId, actorId, createdAt } = notifications;
const keyset = createKeyset(createdAt, id);
const targetId = sql<string>`coalesce(${comments.postId}, ${subjectId})`;
const subjectText = sql<string | null>`coalesce(${comments.text}, ${events.title})`;

const newestFirst = sql.join(keyset.order, sql`, `);

/** `limit 1` rules out a hash join, which would read and sort all of the member's notifications. */
function joinRow(idColumn: AnyPgColumn, reference: AnyPgColumn): SQL {
  const { table } = idColumn;
  return sql`left join lateral (select * from ${table} where ${idColumn} = ${reference} limit 1) ${table} on true`;
}

const fromVisibleNotifications = sql`from ${notifications}
  ${joinRow(members.id, actorId)} ${joinRow(conversations.id, subjectId)}
  ${joinRow(comments.id, subjectId)} ${joinRow(events.id, subjectId)}
  where ${isNotificationVisible}`;

const isOnPage = sql`${id} = any(array(select ${id} ${fromVisibleNotifications}
  and ${keyset.condition} order by ${newestFirst} limit ${keyset.limit}))`;

const listQuery = prepareQuery('list_notifications', db =>
  db
    .select({
      ...keyset.columns,
      id,
      type,
      targetId,
      actor: memberSummaryColumns,
      text: subjectText,
      isRead: sql<boolean>`not ${isNotificationUnread}`,
      createdAt,
    })
    .from(notifications)
    .leftJoin(members, eq(members.id, actorId))
    .leftJoin(comments, eq(comments.id, subjectId))
    .leftJoin(events, eq(events.id, subjectId))
    .where(isOnPage)
    .orderBy(...keyset.order),
);

export function findNotifications(
  { db, viewerParams }: ViewerContext,
  paging: PagingQuery,
): Promise<Paged<NotificationRow>> {
  return keyset.readPage(paging, params => listQuery(db).execute({ ...viewerParams, ...params }));
}

const fromUnreadNotifications = sql`${fromVisibleNotifications} and ${isNotificationUnread}`;

const countStatement = prepareStatement<{ unreadCount: number }>(
  'count_unread_notifications',
  sql`select count(*)::int as "unreadCount"
    from (select ${fromUnreadNotifications} order by ${newestFirst} limit ${MAX_UNREAD_NOTIFICATION_COUNT}) unread`,
);

export async function countUnread({ db, viewerParams }: ViewerContext): Promise<number> {
  const [row] = await countStatement(db, viewerParams);
  return row?.unreadCount ?? 0;
}

const unreadStatement = prepareStatement(
  'find_unread_notification',
  sql`select ${id} ${fromUnreadNotifications} and ${id} = any(${sql.placeholder('ids')}::uuid[]) limit 1`,
);

export async function isAnyUnread(
  { db, viewerParams }: ViewerContext,
  ids: string[],
): Promise<boolean> {
  return (await unreadStatement(db, { ...viewerParams, ids })).length > 0;
}

/** Android displays about 25 notifications per app. */
const MAX_PUSH_NOTIFICATION_COUNT = 20;

const hasPreviews = sql`(select viewer.show_notification_previews from members viewer where viewer.id = ${viewerId})`;

/** A disappearing message has no preview, because the notification could outlast it. */
const firstUnreadText = sql`(select case when ${messages.expiresAt} is null then nullif(${messages.text}, '') end
  from ${messages} where ${messages.conversationId} = ${conversations.id}
    and ${messages.senderId} <> ${viewerId} and ${messages.state} = 'sent'
    and ${messages.sequence} > (select side.read_sequence from participants side
      where side.conversation_id = ${conversations.id} and side.member_id = ${viewerId})
  order by ${messages.sequence} limit 1)`;

const pushStatement = prepareStatement<PushNotification>(
  'find_push_notifications',
  sql`select ${id}, ${type}, ${targetId} as "targetId",
      case when ${hasPreviews} then ${members.displayName} end as "actorName",
      case when ${hasPreviews} then coalesce(${subjectText}, ${firstUnreadText}) end as "text"
    ${fromUnreadNotifications} and ${type} = any(${sql.placeholder('types')}::notification_type[])
      and ${createdAt} >= (select ${sessions.createdAt} from ${sessions}
        join ${deviceTokens} on ${deviceTokens.sessionId} = ${sessions.id}
        where ${sessions.id} = ${sql.placeholder('sessionId')})
    order by ${newestFirst} limit ${MAX_PUSH_NOTIFICATION_COUNT}`,
);

/** Finds the unread notifications of `types` since sign-in. Empty without a device token. */
export function findPushNotifications(
  { db, viewer, viewerParams }: AccountContext,
  types: NotificationType[],
): Promise<PushNotification[]> {
  return pushStatement(db, { ...viewerParams, types, sessionId: viewer.sessionId });
}
