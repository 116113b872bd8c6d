import type { PushNotification } from '@carnation/contract';
import type { NotificationTray, TrayNotification } from '../notificationTray';
import type { PushListener } from '../push';
import { createSerialQueue } from '../serialQueue';
import type { AppStorage } from '../storage';

const HANDLED_IDS_KEY = 'notifications.handledIds';
const MAX_HANDLED_ID_COUNT = 500;

interface TrayOptions {
  tray: Pick<NotificationTray, 'display' | 'cancel' | 'listDisplayedIds'>;
  storage: AppStorage;
  /** Resolves to null for a notification that must never be displayed. */
  prepareNotification(notification: PushNotification): Promise<TrayNotification | null>;
}

/**
 * Returns a listener that displays each notification once, across restarts too, and cancels those
 * that a later message omits. Messages are applied in the order of the calls.
 */
export function createTraySynchronizer({
  tray,
  storage,
  prepareNotification,
}: TrayOptions): PushListener {
  const enqueueUpdate = createSerialQueue();

  async function updateTray(notifications: PushNotification[]): Promise<void> {
    const currentIds = notifications.map(({ id }) => id);
    const obsoleteIds = (await tray.listDisplayedIds()).filter(id => !currentIds.includes(id));
    await Promise.all(obsoleteIds.map(id => tray.cancel(id)));

    const handledIds = (await storage.getItem(HANDLED_IDS_KEY))?.split(',') ?? [];
    const newNotifications = notifications.filter(({ id }) => !handledIds.includes(id)).reverse();
    if (newNotifications.length === 0) {
      return;
    }
    const nextHandledIds = [...new Set([...currentIds, ...handledIds])];
    await storage.setItem(HANDLED_IDS_KEY, nextHandledIds.slice(0, MAX_HANDLED_ID_COUNT).join(','));
    for (const notification of newNotifications) {
      const content = await prepareNotification(notification);
      if (content) {
        await tray.display(content);
      }
    }
  }

  return ({ notifications }) => enqueueUpdate(() => updateTray(notifications));
}
