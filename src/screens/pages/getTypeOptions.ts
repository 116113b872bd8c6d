import { PAGE_TYPES, type PageType } from '@carnation/contract';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import { PAGE_TYPE_ICONS } from '@/components/communities/communityIcons';

export function getTypeOptions(
  t: TFunction,
): { value: PageType; label: string; icon: LucideIcon }[] {
  return PAGE_TYPES.map(value => ({
    value,
    label: t(`pages.types.${value}`),
    icon: PAGE_TYPE_ICONS[value],
  }));
}
