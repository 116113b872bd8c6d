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
import { postsModule } from './posts';
import { membersModule } from './members';
import { mapModule } from './map';
import { premiumModule } from './premium';
import { moderationModule } from './moderation';
import { notificationsModule } from './notifications';
import { relationsModule } from './relations';
import { reportsModule } from './reports';
import { rightsModule } from './rights';
import { uploadsModule } from './uploads';

/** Reference data loads, and subscribers run, in this order. */
export const serverModules: ServerModule[] = [
  citiesModule,
  rightsModule,
  articlesModule,
  authModule,
  uploadsModule,
  accountModule,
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
