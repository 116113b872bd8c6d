import { GROUP_CATEGORIES, type GroupCategory } from '@carnation/contract';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import { GROUP_CATEGORY_ICONS } from '@/components/communities/communityIcons';

export function getCategoryOptions(
  t: TFunction,
): { value: GroupCategory; label: string; icon: LucideIcon }[] {
  return GROUP_CATEGORIES.map(value => ({
    value,
    label: t(`groups.categories.${value}`),
    icon: GROUP_CATEGORY_ICONS[value],
  }));
}
