import { COMING_OUT_GROUP_ID, type Group, type Page } from '@carnation/contract';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import { GROUP_CATEGORY_ICONS, PAGE_TYPE_ICONS } from './communityIcons';

/** What the card and the header of a group or page show. */
export interface CommunitySummary {
  icon: LucideIcon;
  name: string;
  subtitle: string;
  description: string;
  countLabel: string;
  isVerified?: boolean;
}

export function summarizeGroup(t: TFunction, group: Group): CommunitySummary {
  const { name, description, category, city } = group;
  return {
    ...(group.id === COMING_OUT_GROUP_ID
      ? {
          icon: BookHeart,
          name: t('feed.stories.title'),
          description: t('feed.stories.introMessage'),
        }
      : { icon: GROUP_CATEGORY_ICONS[category], name, description }),
    subtitle: [t(`groups.categories.${category}`), city?.name ?? t('groups.worldwide')].join(' · '),
    countLabel: t('groups.memberCount', { count: group.memberCount }),
  };
}

export function summarizePage(t: TFunction, page: Page): CommunitySummary {
  return {
    icon: PAGE_TYPE_ICONS[page.type],
    name: page.name,
    description: page.description,
    subtitle: [t(`pages.types.${page.type}`), page.city?.name].join(' · '),
    countLabel: t('pages.followerCount', { count: page.followerCount }),
    isVerified: page.verified,
  };
}
