import type { AreaRoutes } from '../types';
import { challengeRoutes, type ChallengeParamList } from './challenge';
import { chatRoutes, type ChatParamList } from './chat';
import { eventsRoutes, type EventsParamList } from './events';
import { feedRoutes, type FeedParamList } from './feed';
import { groupsRoutes, type GroupsParamList } from './groups';
import { mapRoutes } from './map';
import { membersRoutes, type MembersParamList } from './members';
import { moderationRoutes, type ModerationParamList } from './moderation';
import { notificationsRoutes, type NotificationsParamList } from './notifications';
import { onboardingRoutes, type OnboardingParamList } from './onboarding';
import { pagesRoutes, type PagesParamList } from './pages';
import { premiumRoutes, type PremiumParamList } from './premium';
import { profileRoutes, type ProfileParamList } from './profile';
import { rightsRoutes, type RightsParamList } from './rights';
import { safetyRoutes, type SafetyParamList } from './safety';
import { settingsRoutes, type SettingsParamList } from './settings';

export type AreaParamList = ChallengeParamList &
  ChatParamList &
  EventsParamList &
  FeedParamList &
  GroupsParamList &
  MembersParamList &
  ModerationParamList &
  NotificationsParamList &
  OnboardingParamList &
  PagesParamList &
  PremiumParamList &
  ProfileParamList &
  RightsParamList &
  SafetyParamList &
  SettingsParamList;

export const AREAS: readonly AreaRoutes[] = [
  challengeRoutes,
  chatRoutes,
  eventsRoutes,
  feedRoutes,
  groupsRoutes,
  mapRoutes,
  membersRoutes,
  moderationRoutes,
  notificationsRoutes,
  onboardingRoutes,
  pagesRoutes,
  premiumRoutes,
  profileRoutes,
  rightsRoutes,
  safetyRoutes,
  settingsRoutes,
];
