import { NOTIFICATION_TYPES, PREFERENCE_TYPE_BY_NOTIFICATION } from '@carnation/contract';
import type {
  Input,
  MemberNotification,
  Output,
  Paged,
  PagingQuery,
  PushMessage,
} from '@carnation/contract';
import { toMemberSummary } from '../../access/memberSummary';
import type { RequestContext } from '../../core/context';
import { mapPage } from '../../db/paging';
import { signalRecipients } from './delivery';
import { findPreferences, upsertPreference } from './preferenceRepository';
import { countUnread, findNotifications, findPushNotifications } from './readRepository';
import { updateAllAsRead, updateAsRead } from './writeRepository';

export async function listNotifications(
  context: RequestContext,
  paging: PagingQuery,
): Promise<Paged<MemberNotification>> {
  return mapPage(await findNotifications(context, paging), row => ({
    ...row,
    actor: row.actor && toMemberSummary(context, row.actor),
    createdAt: row.createdAt.toISOString(),
  }));
}

export async function countUnreadNotifications(
  context: RequestContext,
): Promise<Output<'countUnreadNotifications'>> {
  return { unreadCount: await countUnread(context) };
}

export async function markNotificationRead(
  context: RequestContext,
  { id }: Input<'markNotificationRead'>,
): Promise<void> {
  signalRecipients(context, await updateAsRead(context, context.viewer.id, { id }));
}

export async function markAllNotificationsRead(
  context: RequestContext,
  { until }: Input<'markAllNotificationsRead'>,
): Promise<void> {
  signalRecipients(context, await updateAllAsRead(context, until));
}

export async function listPreferences(
  context: RequestContext,
): Promise<Output<'listNotificationPreferences'>> {
  const preferences = await findPreferences(context, context.viewer.id);
  return {
    items: preferences
      .filter(({ type }) => type !== 'moderation' || context.viewer.role === 'moderator')
      .map(preference => ({ id: preference.type, ...preference })),
  };
}

export async function updatePreference(
  context: RequestContext,
  preference: Input<'updateNotificationPreference'>,
): Promise<void> {
  await upsertPreference(context, context.viewer.id, preference);
}

export async function getPushMessage(context: RequestContext): Promise<PushMessage> {
  const preferences = await findPreferences(context, context.viewer.id);
  const enabledTypes = NOTIFICATION_TYPES.filter(notificationType =>
    preferences.some(
      ({ type, push }) => push && type === PREFERENCE_TYPE_BY_NOTIFICATION[notificationType],
    ),
  );
  return { notifications: await findPushNotifications(context, enabledTypes) };
}
