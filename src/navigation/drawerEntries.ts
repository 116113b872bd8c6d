import type { LucideIcon } from 'lucide-react-native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Crown from 'lucide-react-native/icons/crown';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import Gavel from 'lucide-react-native/icons/gavel';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { RouteName } from './types';

/** An entry appears when its route exists for the member. Labels are in `navigation.entries`. */
export const DRAWER_SECTIONS = [
  [
    { route: 'Groups', icon: UsersRound },
    { route: 'Events', icon: CalendarDays },
    { route: 'Pages', icon: Store },
    { route: 'Stories', icon: BookHeart },
    { route: 'Challenge', icon: Flame },
    { route: 'Rights', icon: Scale },
  ],
  [
    { route: 'Moderation', icon: Gavel },
    { route: 'Visitors', icon: Eye },
    { route: 'Premium', icon: Crown },
  ],
  [
    { route: 'PrivacySettings', icon: ShieldCheck },
    { route: 'Settings', icon: Settings },
    { route: 'Feedback', icon: MessageSquareHeart },
  ],
] as const satisfies { route: RouteName; icon: LucideIcon }[][];
