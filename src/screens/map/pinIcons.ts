import type { Activity, PinType } from '@carnation/contract';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Martini from 'lucide-react-native/icons/martini';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';

export const PIN_TYPE_ICONS: Record<PinType, LucideIcon> = {
  member: UserRound,
  group: UsersRound,
  post: MessageSquareText,
  event: CalendarDays,
};

export const ACTIVITY_ICONS: Record<Activity, LucideIcon> = {
  coffee: Coffee,
  drinks: Martini,
  sightseeing: Camera,
  sports: Dumbbell,
  chat: MessageCircle,
  other: Sparkles,
};
