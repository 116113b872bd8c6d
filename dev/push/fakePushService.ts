import type { PushNotification } from '@carnation/contract';
import {
  createSocketPushService,
  type PushDependencies,
  type SocketPushService,
} from '@/services/notifications/socketPushService';
import type { PushListener } from '@/services/push';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export interface FakePushService extends SocketPushService {
  /** Delivers `notification` without the server. The server's next message replaces it. */
  emit(notification: PushNotification): Promise<void>;
}

/** Has a fixed token and no background task. It still relays the server's messages. */
export function createFakePushService(dependencies: PushDependencies): FakePushService {
  const service = createSocketPushService(dependencies, () => FAKE_PUSH_TOKEN);
  let listeners: PushListener[] = [];
  let currentNotifications: PushNotification[] = [];
  const forwardMessage: PushListener = async message => {
    currentNotifications = message.notifications;
    await Promise.all(listeners.map(listener => listener(message)));
  };
  service.onMessage(forwardMessage);
  return {
    ...service,
    unregister() {
      currentNotifications = [];
      return service.unregister();
    },
    onMessage(listener) {
      listeners.push(listener);
      return () => {
        listeners = listeners.filter(other => other !== listener);
      };
    },
    emit: notification =>
      forwardMessage({ notifications: [notification, ...currentNotifications] }),
  };
}
