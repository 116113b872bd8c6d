import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Flame from 'lucide-react-native/icons/flame';
import Inbox from 'lucide-react-native/icons/inbox';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Scale from 'lucide-react-native/icons/scale';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { RootStackParamList, RouteName } from '@/navigation/types';

type ParameterlessRouteName = {
  [Name in RouteName]: undefined extends RootStackParamList[Name] ? Name : never;
}[RouteName];

export const CONSOLE_GROUPS = ['community', 'content', 'records'] as const;

interface ConsoleSection {
  group: (typeof CONSOLE_GROUPS)[number];
  /** A screen that is registered with `isModeratorOnly`. */
  route: ParameterlessRouteName;
  titleKey: ParseKeys;
  icon: LucideIcon;
}

/** The rows below the queues on the console's first screen. */
export const CONSOLE_SECTIONS: ConsoleSection[] = [
  // Rows appear in this order within their group.
  {
    group: 'community',
    route: 'MemberLookUp',
    titleKey: 'moderation.members.title',
    icon: UserRoundSearch,
  },
  {
    group: 'community',
    route: 'PageVerification',
    titleKey: 'moderation.pages.title',
    icon: BadgeCheck,
  },
  { group: 'community', route: 'FeedbackInbox', titleKey: 'settings.inbox.title', icon: Inbox },
  { group: 'records', route: 'Usage', titleKey: 'settings.usage.title', icon: ChartColumn },
  { group: 'records', route: 'AuditLog', titleKey: 'moderation.audit.title', icon: ScrollText },
  { group: 'content', route: 'RightsCountries', titleKey: 'rights.editor.title', icon: Scale },
  { group: 'content', route: 'Articles', titleKey: 'rights.articles.title', icon: Newspaper },
  { group: 'content', route: 'ChallengeSchedule', titleKey: 'challenge.editor.title', icon: Flame },
  { group: 'content', route: 'AdList', titleKey: 'feed.ads.title', icon: Megaphone },
];
