import type { ServerModule } from '../core/serverModule';
import { accountModule } from './account';
import { articlesModule } from './articles';
import { adsModule } from './ads';
import { authModule } from './auth';
import { chatModule } from './chat';
import { challengeModule } from './challenge';
import { citiesModule } from './cities';
import { groupsModule } from './groups';
import { pagesModule } from './pages';
import { eventsModule } from './events';
import { postsModule } from './posts';
import { feedbackModule } from './feedback';
import { idempotencyModule } from './idempotency';
import { legalModule } from './legal';
import { membersModule } from './members';
import { mapModule } from './map';
import { premiumModule } from './premium';
import { moderationModule } from './moderation';
import { notificationsModule } from './notifications';
import { relationsModule } from './relations';
import { reportsModule } from './reports';
import { rightsModule } from './rights';
import { personalDataModule } from './personalData';
import { uploadsModule } from './uploads';
import { usageModule } from './usage';

/** Reference data loads, and subscribers run, in this order. */
export const serverModules: ServerModule[] = [
  citiesModule,
  rightsModule,
  articlesModule,
  authModule,
  uploadsModule,
  accountModule,
  personalDataModule,
  feedbackModule,
  usageModule,
  legalModule,
  idempotencyModule,
  // Cancels a deleted account's events before its pages and groups are deleted.
  eventsModule,
  relationsModule,
  challengeModule,
  mapModule,
  groupsModule,
  pagesModule,
  membersModule,
  reportsModule,
  moderationModule,
  chatModule,
  notificationsModule,
  premiumModule,
  postsModule,
  adsModule,
];
