import { getStateFromPath, type PathConfigMap } from '@react-navigation/native';
import type { RootStackParamList } from './types';

export interface RouteTarget {
  name: string;
  params?: object;
}

/** Captures the path. Its alphabet excludes dots and escapes, and the query is discarded. */
const LINK_PATTERN = /^carnation:\/\/([\w/-]+)(?:[?#].*)?$/i;

const LINK_PATHS: PathConfigMap<RootStackParamList> = {
  Tabs: {
    screens: { Home: 'home', Map: 'map', Members: 'members', Chats: 'chats', Profile: 'profile' },
  },
  Challenge: 'challenge',
  Conversation: 'conversations/:conversationId',
  EventDetail: 'events/:eventId',
  Events: 'events',
  GroupDetail: 'groups/:groupId',
  Groups: 'groups',
  MemberProfile: 'members/:memberId',
  Moderation: 'moderation',
  Notifications: 'notifications',
  NotificationSettings: 'settings/notifications',
  PageDetail: 'pages/:pageId',
  Pages: 'pages',
  PostDetail: 'posts/:postId',
  Premium: 'premium',
  PrivacySettings: 'settings/privacy',
  Rights: 'rights/:countryCode?',
  Settings: 'settings',
  Stories: 'stories',
  Visitors: 'visitors',
};

/** Returns the route that `url` names, or null when it is not a known `carnation://` link. */
export function parseLink(url: string): RouteTarget | null {
  const path = LINK_PATTERN.exec(url)?.[1];
  const route = path && getStateFromPath(path, { screens: LINK_PATHS })?.routes[0];
  if (!route) {
    return null;
  }
  const tab = route.state?.routes[0];
  return { name: route.name, params: tab ? { screen: tab.name } : route.params };
}
