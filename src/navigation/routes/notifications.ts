import { NotificationSession } from '@/screens/notifications/NotificationSession';
import { NotificationSettingsScreen } from '@/screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { BROWSING_STATES } from '../accountStates';
import type { AreaRoutes } from '../types';

export type NotificationsParamList = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationsRoutes: AreaRoutes = {
  screens: {
    Notifications: { getComponent: () => NotificationsScreen },
    NotificationSettings: { getComponent: () => NotificationSettingsScreen },
  },
  sessionComponents: [{ component: NotificationSession, states: ['rejected', ...BROWSING_STATES] }],
};
