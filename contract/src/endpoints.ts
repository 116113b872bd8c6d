import { accountEndpoints } from './areas/account';
import { articleEndpoints } from './areas/articles';
import { adEndpoints } from './areas/ads';
import { authEndpoints } from './areas/auth';
import { billingEndpoints } from './areas/billing';
import { chatEndpoints } from './areas/chat';
import { challengeEndpoints } from './areas/challenge';
import { cityEndpoints } from './areas/cities';
import { credentialEndpoints } from './areas/credentials';
import { feedbackEndpoints } from './areas/feedback';
import { groupEndpoints } from './areas/groups';
import { operatorEndpoints } from './areas/operator';
import { pageEndpoints } from './areas/pages';
import { eventEndpoints } from './areas/events';
import { memberEndpoints } from './areas/members';
import { personalDataEndpoints } from './areas/personalData';
import { postEndpoints } from './areas/posts';
import { moderationEndpoints } from './areas/moderation';
import { mapEndpoints } from './areas/map';
import { notificationEndpoints } from './areas/notifications';
import { relationEndpoints } from './areas/relations';
import { reportEndpoints } from './areas/reports';
import { rightsEndpoints } from './areas/rights';
import { uploadEndpoints } from './areas/uploads';
import { usageEndpoints } from './areas/usage';

export const endpoints = {
  ...accountEndpoints,
  ...adEndpoints,
  ...articleEndpoints,
  ...authEndpoints,
  ...billingEndpoints,
  ...challengeEndpoints,
  ...chatEndpoints,
  ...cityEndpoints,
  ...credentialEndpoints,
  ...eventEndpoints,
  ...feedbackEndpoints,
  ...groupEndpoints,
  ...mapEndpoints,
  ...memberEndpoints,
  ...moderationEndpoints,
  ...notificationEndpoints,
  ...operatorEndpoints,
  ...pageEndpoints,
  ...personalDataEndpoints,
  ...postEndpoints,
  ...relationEndpoints,
  ...reportEndpoints,
  ...rightsEndpoints,
  ...uploadEndpoints,
  ...usageEndpoints,
};

export type Endpoints = typeof endpoints;
