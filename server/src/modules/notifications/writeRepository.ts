import type { NotificationType, PreferenceType } from '@carnation/contract';
import { lt, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { isNotificationUnread } from '../../access/notificationVisibility';
import { viewerId } from '../../access/viewer';
import type { RequestContext, ServerContext } from '../../core/context';
import { BATCH_SIZE } from '../../db/batches';
import { prepareStatement } from '../../db/database';
import { notifications } from '../../db/schema';
import type { PushDevice } from '../../realtime/pushSender';
import { selectChannels } from './preferenceRepository';

export interface NewNotification {
  recipientId: string;
  subjectId: string;
  actorId?: string | null;
}

/** A member whose notifications changed, and the devices to signal. */
export type ChangedRecipient = { recipientId: string; devices: PushDevice[] | null };

export type DueMail = { recipientId: string; type: NotificationType; notificationIds: string[] };

export type NotificationParams = {
  type: NotificationType;
  preferenceType: PreferenceType;
  now: Date;
  emailDueAt: Date;
  /** A notification with the same recipient, type and subject is replaced if it is no newer than this. */
  replaceUntil: Date | null;
};

const { placeholder } = sql;

const recipientDevices = sql`(select json_agg(json_build_object(
    'sessionId', device.session_id, 'token', device.token, 'platform', device.platform))
  from sessions session join device_tokens device on device.session_id = session.id
  where session.account_id = changed.recipient_id)`;

const selectChangedRecipients = sql`select recipient_id as "recipientId", ${recipientDevices} as devices
  from changed group by recipient_id`;

const preferenceType = sql`${placeholder('preferenceType')}::preference_type`;

/**
 * Inserts a notification for each row (recipient_id, subject_id, actor_id) of the relation `items`,
 * and returns a `ChangedRecipient` for each. The statement needs `NotificationParams`.
 */
export function buildNotificationInsert(items: SQL): SQL {
  return sql`insert into notifications as changed (recipient_id, subject_id, actor_id, type, created_at, email_due_at)
    select item.recipient_id, item.subject_id, item.actor_id,
      ${placeholder('type')}::notification_type, ${placeholder('now')}::timestamptz,
      (select ${placeholder('emailDueAt')}::timestamptz
        from ${selectChannels(sql`item.recipient_id`, preferenceType)} channels where channels.email)
    from ${items} item(recipient_id, subject_id, actor_id)
    order by item.recipient_id
    on conflict (subject_id, recipient_id, type) do update
      set id = excluded.id, is_read = false, created_at = excluded.created_at, email_due_at = excluded.email_due_at
      where changed.created_at <= ${placeholder('replaceUntil')}::timestamptz
    returning recipient_id as "recipientId", (select ${recipientDevices}
      from ${selectChannels(sql`changed.recipient_id`, preferenceType)} channels where channels.push) as devices`;
}

const insertStatement = prepareStatement<ChangedRecipient>(
  'insert_notifications',
  buildNotificationInsert(sql`unnest(${placeholder('recipientIds')}::uuid[],
    ${placeholder('subjectIds')}::uuid[], ${placeholder('actorIds')}::uuid[])`),
);

export function insertNotifications(
  { db }: ServerContext,
  items: NewNotification[],
  params: NotificationParams,
): Promise<ChangedRecipient[]> {
  return insertStatement(db, {
    ...params,
    recipientIds: items.map(item => item.recipientId),
    subjectIds: items.map(item => item.subjectId),
    actorIds: items.map(item => item.actorId ?? null),
  });
}

const deleteMessageStatement = prepareStatement<ChangedRecipient>(
  'delete_message_notification',
  sql`with changed as (
      delete from notifications where subject_id = ${placeholder('conversationId')}
        and recipient_id = ${placeholder('readerId')} and type = 'message'
      returning recipient_id
    ) ${selectChangedRecipients}`,
);

export function deleteMessageNotification(
  { db }: ServerContext,
  conversationId: string,
  readerId: string,
): Promise<ChangedRecipient[]> {
  return deleteMessageStatement(db, { conversationId, readerId });
}

/** Gives a new id to the notification that previews `messageId`, so that phones replace it. */
export async function replacePreviewNotification(
  { db }: ServerContext,
  messageId: string,
): Promise<ChangedRecipient[]> {
  const { rows } = await db.execute<ChangedRecipient>(sql`with changed as (
      update notifications set id = gen_random_uuid()
      from messages message
        join participants side on side.conversation_id = message.conversation_id and side.member_id <> message.sender_id
        join members reader on reader.id = side.member_id and reader.show_notification_previews
      where message.id = ${messageId} and subject_id = message.conversation_id and recipient_id = reader.id
        and message.sequence = (select min(unread.sequence) from messages unread
          where unread.conversation_id = message.conversation_id and unread.sender_id <> side.member_id
            and unread.sequence > side.read_sequence and unread.state = 'sent')
      returning recipient_id
    ) ${selectChangedRecipients}`);
  return rows;
}

export async function updateAsRead(
  { db }: ServerContext,
  recipientId: string,
  filter: { id: string } | { actorId: string },
): Promise<ChangedRecipient[]> {
  const { rows } = await db.execute<ChangedRecipient>(sql`with changed as (
      update notifications set is_read = true, email_due_at = null
      where recipient_id = ${recipientId} and not is_read
        and ${'id' in filter ? sql`id = ${filter.id}` : sql`actor_id = ${filter.actorId}`}
      returning recipient_id
    ) ${selectChangedRecipients}`);
  return rows;
}

const readAllStatement = prepareStatement<ChangedRecipient>(
  'mark_all_notifications_read',
  sql`with batch as materialized (
      select id, created_at from notifications
      where recipient_id = ${viewerId} and ${isNotificationUnread} and created_at <= ${placeholder('until')}::timestamptz
      order by created_at desc, id desc limit ${sql.raw(String(BATCH_SIZE))}
    ), advanced as (
      update members set notifications_read_until = greatest(notifications_read_until, oldest.created_at)
      from (select min(created_at) as created_at from batch having count(*) = ${BATCH_SIZE}) oldest
      where id = ${viewerId}
    ), changed as (
      update notifications set is_read = true, email_due_at = null
      where id = any(array(select id from batch))
      returning recipient_id
    ) ${selectChangedRecipients}`,
);

/** Updates the newest batch. If that is full, the viewer's `notificationsReadUntil` covers the rest. */
export function updateAllAsRead(
  { db, viewerParams }: RequestContext,
  until?: Date,
): Promise<ChangedRecipient[]> {
  return readAllStatement(db, { ...viewerParams, until: until ?? 'infinity' });
}

/** Clears the due time of up to `rowLimit` notifications, and groups them by recipient and type. */
export async function claimDueMails(
  { db, clock }: ServerContext,
  rowLimit: number,
): Promise<DueMail[]> {
  const { rows } = await db.execute<DueMail>(sql`with claimed as (
      update notifications set email_due_at = null
      where id = any(array(select id from notifications where email_due_at <= ${clock.now()}
        order by email_due_at limit ${rowLimit} for update skip locked))
      returning id, recipient_id, type
    )
    select recipient_id as "recipientId", type, json_agg(id) as "notificationIds"
    from claimed group by recipient_id, type`);
  return rows;
}

export async function deleteNotificationsBefore({ db }: ServerContext, time: Date): Promise<void> {
  await db.delete(notifications).where(lt(notifications.createdAt, time));
}
