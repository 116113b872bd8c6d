import type { AreaRoutes } from '../types';

export type NotificationsParamList = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationsRoutes: AreaRoutes = {
  screens: {},
};
