import type { GroupCategory, PageType } from '@carnation/contract';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Disc3 from 'lucide-react-native/icons/disc-3';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Martini from 'lucide-react-native/icons/martini';
import Palette from 'lucide-react-native/icons/palette';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';

export const GROUP_CATEGORY_ICONS: Record<GroupCategory, LucideIcon> = {
  interest: Sparkles,
  location: MapPinned,
  occupation: Briefcase,
  support: HeartHandshake,
};

export const PAGE_TYPE_ICONS: Record<PageType, LucideIcon> = {
  club: Disc3,
  bar: Martini,
  blogger: PenLine,
  organisation: Landmark,
  artist: Palette,
  festival: PartyPopper,
};
