import { auth } from './auth';
import { challenge } from './challenge';
import { chat } from './chat';
import { common } from './common';
import { communities } from './communities';
import { errors } from './errors';
import { events } from './events';
import { feed } from './feed';
import { groups } from './groups';
import { map } from './map';
import { members } from './members';
import { moderation } from './moderation';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { pages } from './pages';
import { premium } from './premium';
import { profile } from './profile';
import { reports } from './reports';
import { rights } from './rights';
import { safety } from './safety';
import { settings } from './settings';
import { validation } from './validation';

export const fr = {
  auth,
  challenge,
  chat,
  common,
  communities,
  errors,
  events,
  feed,
  groups,
  map,
  members,
  moderation,
  navigation,
  notifications,
  onboarding,
  pages,
  premium,
  profile,
  reports,
  rights,
  safety,
  settings,
  validation,
};
