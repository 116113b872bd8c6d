import { accountEndpoints } from './areas/account';
import { articleEndpoints } from './areas/articles';
import { adEndpoints } from './areas/ads';
import { authEndpoints } from './areas/auth';
import { billingEndpoints } from './areas/billing';
import { chatEndpoints } from './areas/chat';
import { challengeEndpoints } from './areas/challenge';
import { cityEndpoints } from './areas/cities';
import { credentialEndpoints } from './areas/credentials';
import { groupEndpoints } from './areas/groups';
import { pageEndpoints } from './areas/pages';
import { eventEndpoints } from './areas/events';
import { memberEndpoints } from './areas/members';
import { postEndpoints } from './areas/posts';
import { moderationEndpoints } from './areas/moderation';
import { mapEndpoints } from './areas/map';
import { notificationEndpoints } from './areas/notifications';
import { relationEndpoints } from './areas/relations';
import { reportEndpoints } from './areas/reports';
import { rightsEndpoints } from './areas/rights';
import { settingsEndpoints } from './areas/settings';
import { uploadEndpoints } from './areas/uploads';

export const endpoints = {
  ...accountEndpoints,
  ...articleEndpoints,
  ...adEndpoints,
  ...authEndpoints,
  ...billingEndpoints,
  ...chatEndpoints,
  ...challengeEndpoints,
  ...cityEndpoints,
  ...credentialEndpoints,
  ...groupEndpoints,
  ...pageEndpoints,
  ...eventEndpoints,
  ...memberEndpoints,
  ...postEndpoints,
  ...moderationEndpoints,
  ...mapEndpoints,
  ...notificationEndpoints,
  ...relationEndpoints,
  ...reportEndpoints,
  ...rightsEndpoints,
  ...settingsEndpoints,
  ...uploadEndpoints,
};

export type Endpoints = typeof endpoints;
