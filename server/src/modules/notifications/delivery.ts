import { HOUR_MS, MINUTE_MS, PREFERENCE_TYPE_BY_NOTIFICATION } from '@carnation/contract';
import type { NotificationType } from '@carnation/contract';
import type { ServerContext } from '../../core/context';
import { runAfterCommit } from '../../db/transaction';
import { emitToAccount } from '../../realtime/emit';
import { insertNotifications } from './writeRepository';
import type { ChangedRecipient, NewNotification, NotificationParams } from './writeRepository';

/** A notification that is read within this time causes no e-mail. */
const EMAIL_DELAY_MS = 2 * MINUTE_MS;

/** The minimum time between two notifications about one subject. Null allows only one. */
const REPEAT_INTERVALS_MS: Record<NotificationType, number | null> = {
  message: 0,
  invite: null,
  follow: null,
  comment: null,
  event_updated: 0,
  event_cancelled: null,
  profile_approved: 0,
  profile_rejected: 0,
  photo_approved: 0,
  photo_rejected: 0,
  report_handled: 0,
  urgent_report: null,
  queue_waiting: HOUR_MS,
};

export function signalRecipients(context: ServerContext, recipients: ChangedRecipient[]): void {
  const devicesByRecipient = new Map(
    recipients.map(({ recipientId, devices }) => [recipientId, devices ?? []]),
  );
  for (const recipientId of devicesByRecipient.keys()) {
    emitToAccount(context, recipientId, 'notifications.changed');
  }
  const devices = [...devicesByRecipient.values()].flat();
  if (devices.length > 0) {
    runAfterCommit(context, committed => {
      // Not awaited: a slow push transport must not delay the acknowledgement of a message.
      committed.pushSender
        .send(committed, devices)
        .catch(error => committed.logger.error({ error }, 'push signal failed'));
    });
  }
}

/** A notification that is newer than `occurredAt` is not replaced, so a repeated job notifies once. */
export function getNotificationParams(
  type: NotificationType,
  now: Date,
  occurredAt: Date = now,
): NotificationParams {
  const nowMs = now.getTime();
  const repeatIntervalMs = REPEAT_INTERVALS_MS[type];
  return {
    type,
    preferenceType: PREFERENCE_TYPE_BY_NOTIFICATION[type],
    now,
    emailDueAt: new Date(type === 'urgent_report' ? nowMs : nowMs + EMAIL_DELAY_MS),
    replaceUntil:
      repeatIntervalMs === null ? null : new Date(occurredAt.getTime() - repeatIntervalMs),
  };
}

export async function createNotifications(
  context: ServerContext,
  type: NotificationType,
  items: NewNotification[],
  occurredAt?: Date,
): Promise<void> {
  if (items.length > 0) {
    const params = getNotificationParams(type, context.clock.now(), occurredAt);
    signalRecipients(context, await insertNotifications(context, items, params));
  }
}
