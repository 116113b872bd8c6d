import { notificationTargetSchema } from '@carnation/contract';
import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { i18n } from '@/i18n';
import type { NotificationTray } from '../notificationTray';
import { appIcon } from './appIcon';

const isAndroid = Platform.OS === 'android';
const CHANNEL_ID = 'default';

/** On Android, notifee renders the title and the body as HTML. */
function escapeText(text: string): string {
  return isAndroid ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

export const notificationTray: NotificationTray = {
  async hasPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async requestPermission() {
    await notifee.requestPermission({ badge: false, carPlay: false });
  },

  openSystemSettings: () =>
    isAndroid ? notifee.openNotificationSettings() : Linking.openSettings(),

  async display({ target, title, body }) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: i18n.t('notifications.title'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    const hasDefaultIcon = appIcon.getCurrentIcon() === 'default';
    await notifee.displayNotification({
      id: target.id,
      data: target,
      title: escapeText(title),
      ...(body !== null && { body: escapeText(body) }),
      android: {
        channelId: CHANNEL_ID,
        smallIcon: hasDefaultIcon ? 'ic_notification' : 'ic_notification_neutral',
        visibility: hasDefaultIcon ? AndroidVisibility.PRIVATE : AndroidVisibility.SECRET,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  },

  async listDisplayedIds() {
    return (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []);
  },

  cancel: id => notifee.cancelNotification(id),

  onPress(listener) {
    const reportPress = (notification: Notification | undefined): void => {
      const target = notificationTargetSchema.safeParse(notification?.data).data;
      if (target) {
        listener(target);
      }
    };
    const handleEvent = async ({ type, detail }: Event): Promise<void> => {
      if (type === EventType.PRESS) {
        reportPress(detail.notification);
      }
    };
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    // iOS reports the tap that launched the app as an event.
    if (isAndroid) {
      void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
    }
  },
};
