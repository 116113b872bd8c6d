import ChartColumn from 'lucide-react-native/icons/chart-column';
import Flame from 'lucide-react-native/icons/flame';
import Inbox from 'lucide-react-native/icons/inbox';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Scale from 'lucide-react-native/icons/scale';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';

export const CONSOLE_GROUPS = ['community', 'content', 'records'] as const;

/** The rows below the queues on the console's first screen. */
export const CONSOLE_SECTIONS = {
  community: [
    { route: 'MemberLookUp', titleKey: 'moderation.members.title', icon: UserRoundSearch },
    { route: 'PageVerification', titleKey: 'moderation.pages.title', icon: BadgeCheck },
    { route: 'FeedbackInbox', titleKey: 'settings.inbox.title', icon: Inbox },
  ],
  content: [
    { route: 'RightsCountries', titleKey: 'rights.editor.title', icon: Scale },
    { route: 'Articles', titleKey: 'rights.articles.title', icon: Newspaper },
    { route: 'ChallengeSchedule', titleKey: 'challenge.editor.title', icon: Flame },
    { route: 'AdList', titleKey: 'feed.ads.title', icon: Megaphone },
  ],
  records: [
    { route: 'Usage', titleKey: 'settings.usage.title', icon: ChartColumn },
    { route: 'AuditLog', titleKey: 'moderation.audit.title', icon: ScrollText },
  ],
} as const;
