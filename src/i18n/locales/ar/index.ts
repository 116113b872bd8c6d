import { auth } from './auth';
import { challenge } from './challenge';
import { chat } from './chat';
import { common } from './common';
import { communities } from './communities';
import { errors } from './errors';
import { feed } from './feed';
import { groups } from './groups';
import { map } from './map';
import { members } from './members';
import { moderation } from './moderation';
import { navigation } from './navigation';
import { onboarding } from './onboarding';
import { pages } from './pages';
import { profile } from './profile';
import { reports } from './reports';
import { rights } from './rights';
import { validation } from './validation';

export const ar = {
  auth,
  challenge,
  chat,
  common,
  communities,
  errors,
  feed,
  groups,
  map,
  members,
  moderation,
  navigation,
  onboarding,
  pages,
  profile,
  reports,
  rights,
  validation,
};
