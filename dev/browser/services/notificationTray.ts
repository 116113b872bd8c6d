import type { NotificationTarget } from '@carnation/contract';
import type { NotificationTray } from '@/services/notificationTray';
import { usePreviewControls } from './previewControls';

const { getState, setState } = usePreviewControls;

/** End-to-end tests dispatch the same event. */
export function pressNotification(target: NotificationTarget): void {
  window.dispatchEvent(new CustomEvent('pressNotification', { detail: target }));
}

/** Simulates a change in the system settings, and the return to the app that follows it. */
export function setNotificationsDenied(areNotificationsDenied: boolean): void {
  setState({ areNotificationsDenied });
  document.dispatchEvent(new Event('visibilitychange'));
}

export const notificationTray: NotificationTray = {
  hasPermission: async () => !getState().areNotificationsDenied,
  requestPermission: async () => undefined,
  openSystemSettings: async () => setNotificationsDenied(false),
  listDisplayedIds: async () => getState().trayNotifications.map(({ target }) => target.id),
  async display(notification) {
    setState({ trayNotifications: [notification, ...getState().trayNotifications] });
  },
  async cancel(id) {
    setState({
      trayNotifications: getState().trayNotifications.filter(({ target }) => target.id !== id),
    });
  },
  onPress(listener) {
    window.addEventListener('pressNotification', event => {
      const target = (event as CustomEvent<NotificationTarget>).detail;
      void notificationTray.cancel(target.id);
      listener(target);
    });
  },
};
