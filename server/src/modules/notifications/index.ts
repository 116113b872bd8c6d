import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { jobs } from './jobs';
import { upsertDeviceToken } from './preferenceRepository';
import {
  countUnreadNotifications,
  getPushMessage,
  listNotifications,
  listPreferences,
  markNotificationsRead,
  updatePreference,
} from './service';
import { subscriptions } from './subscriptions';
import { createUnsubscribeRouter } from './unsubscribeRouter';

export const notificationsModule: ServerModule = {
  routes: [
    defineRoute(endpoints.listNotifications, listNotifications),
    defineRoute(endpoints.countUnreadNotifications, countUnreadNotifications),
    defineRoute(endpoints.markNotificationRead, markNotificationsRead),
    defineRoute(endpoints.markAllNotificationsRead, markNotificationsRead),
    defineRoute(endpoints.listNotificationPreferences, listPreferences),
    defineRoute(endpoints.updateNotificationPreference, updatePreference),
    defineRoute(endpoints.setDeviceToken, upsertDeviceToken),
    defineRoute(endpoints.getPushMessage, getPushMessage),
  ],
  jobs,
  subscriptions,
  createRouter: createUnsubscribeRouter,
};
