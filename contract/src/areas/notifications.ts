import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import { idParamsSchema, instantSchema, timestampSchema } from '../core/primitives';
import { createPagedSchema, pagingQuerySchema } from '../core/query';
import { memberSummarySchema } from './memberSummary';

export const NOTIFICATION_TYPES = [
  'message',
  'invite',
  'follow',
  'comment',
  'event_updated',
  'event_cancelled',
  'profile_approved',
  'profile_rejected',
  'photo_approved',
  'photo_rejected',
  'report_handled',
  'urgent_report',
  'queue_waiting',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const PREFERENCE_TYPES = [
  'message',
  'invite',
  'follow',
  'comment',
  'event',
  'account',
  'moderation',
] as const;
export type PreferenceType = (typeof PREFERENCE_TYPES)[number];

/** The preference that controls push and e-mail for each notification type. */
export const PREFERENCE_TYPE_BY_NOTIFICATION: Record<NotificationType, PreferenceType> = {
  message: 'message',
  invite: 'invite',
  follow: 'follow',
  comment: 'comment',
  event_updated: 'event',
  event_cancelled: 'event',
  profile_approved: 'account',
  profile_rejected: 'account',
  photo_approved: 'account',
  photo_rejected: 'account',
  report_handled: 'account',
  urgent_report: 'moderation',
  queue_waiting: 'moderation',
};

export const MAX_UNREAD_NOTIFICATION_COUNT = 100;

export const notificationTargetSchema = z.object({
  id: z.string(),
  type: z.enum(NOTIFICATION_TYPES),
  /** The conversation, event, member, post or report case to open. */
  targetId: z.string(),
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

const notificationSchema = notificationTargetSchema.extend({
  actor: memberSummarySchema.nullable(),
  /** The comment, or the title of the event. */
  text: z.string().nullable(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type MemberNotification = z.infer<typeof notificationSchema>;

/** `actorName` and `text` are null unless the member has turned on previews. */
const pushNotificationSchema = notificationTargetSchema.extend({
  actorName: z.string().nullable(),
  text: z.string().nullable(),
});
export type PushNotification = z.infer<typeof pushNotificationSchema>;

/** Everything that a phone may currently display, newest first. */
const pushMessageSchema = z.object({ notifications: z.array(pushNotificationSchema) });
export type PushMessage = z.infer<typeof pushMessageSchema>;

const preferenceSchema = z.object({
  type: z.enum(PREFERENCE_TYPES),
  push: z.boolean(),
  email: z.boolean(),
});
export type NotificationPreference = z.infer<typeof preferenceSchema>;
export type NotificationChannel = 'push' | 'email';

export interface NotificationServerEvents {
  /** Fetch the notification list and the unread count again. */
  'notifications.changed': () => void;
  /** Fetch `GET /me/push-message` again. */
  'push.changed': () => void;
}

export const notificationEndpoints = {
  listNotifications: defineEndpoint({
    summary: 'List notifications, newest first',
    method: 'GET',
    path: '/notifications',
    access: 'profileOwner',
    query: pagingQuerySchema,
    response: createPagedSchema(notificationSchema),
  }),
  countUnreadNotifications: defineEndpoint({
    summary: `Count unread notifications, up to ${MAX_UNREAD_NOTIFICATION_COUNT}`,
    method: 'GET',
    path: '/notifications/unread-count',
    access: 'profileOwner',
    response: z.object({ unreadCount: z.number() }),
  }),
  markNotificationRead: defineEndpoint({
    summary: 'Mark one notification as read. Does nothing for an unknown id',
    method: 'POST',
    path: '/notifications/:id/read',
    access: 'profileOwner',
    params: idParamsSchema,
    response: z.void(),
  }),
  markAllNotificationsRead: defineEndpoint({
    summary: 'Mark all notifications, or those created up to `until`, as read',
    method: 'POST',
    path: '/notifications/read',
    access: 'profileOwner',
    body: z.object({ until: instantSchema.optional() }),
    response: z.void(),
  }),
  listNotificationPreferences: defineEndpoint({
    summary: 'List the push and e-mail preferences, with defaults applied',
    method: 'GET',
    path: '/me/notification-preferences',
    access: 'profileOwner',
    response: z.object({ items: z.array(preferenceSchema.extend({ id: z.string() })) }),
  }),
  updateNotificationPreference: defineEndpoint({
    summary: 'Turn push or e-mail on or off for one type',
    method: 'PATCH',
    path: '/me/notification-preferences/:type',
    access: 'profileOwner',
    params: preferenceSchema.pick({ type: true }),
    body: preferenceSchema.omit({ type: true }).partial(),
    response: z.void(),
  }),
  setDeviceToken: defineEndpoint({
    summary: 'Register the push token of this session. It ends with the session',
    method: 'PUT',
    path: '/me/device-token',
    access: 'profileOwner',
    body: z.object({
      token: z.string().regex(/^[!-~]{1,4096}$/),
      platform: z.enum(['ios', 'android', 'web']),
    }),
    response: z.void(),
  }),
  getPushMessage: defineEndpoint({
    summary: 'Get the unread notifications that the phone of this session may display',
    method: 'GET',
    path: '/me/push-message',
    access: 'profileOwner',
    response: pushMessageSchema,
  }),
};
