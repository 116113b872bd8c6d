import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { upsertDeviceToken } from './deviceRepository';
import { jobs } from './jobs';
import {
  countUnreadNotifications,
  getPushMessage,
  listNotifications,
  listPreferences,
  markAllNotificationsRead,
  markNotificationRead,
  updatePreference,
} from './service';
import { subscriptions } from './subscriptions';
import { createUnsubscribeRouter } from './unsubscribeRouter';

export const notificationsModule: ServerModule = {
  routes: [
    defineRoute(endpoints.listNotifications, listNotifications),
    defineRoute(endpoints.countUnreadNotifications, countUnreadNotifications),
    defineRoute(endpoints.markNotificationRead, markNotificationRead),
    defineRoute(endpoints.markAllNotificationsRead, markAllNotificationsRead),
    defineRoute(endpoints.listNotificationPreferences, listPreferences),
    defineRoute(endpoints.updateNotificationPreference, updatePreference),
    defineRoute(endpoints.setDeviceToken, upsertDeviceToken),
    defineRoute(endpoints.getPushMessage, getPushMessage),
  ],
  jobs,
  subscriptions,
  createRouter: createUnsubscribeRouter,
};
