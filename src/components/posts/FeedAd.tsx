import type { Ad } from '@carnation/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Crown from 'lucide-react-native/icons/crown';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { openWebLink } from '../openWebLink';
import { RemotePhoto } from '../RemotePhoto';
import { AdCard } from './AdCard';

const HOUSE_AD_TARGETS = {
  premium: { route: 'Premium', icon: Crown },
  events: { route: 'Events', icon: CalendarDays },
  rights: { route: 'Rights', icon: Scale },
} as const;

export function FeedAd({ ad }: { ad: Ad }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { houseAdKey, photo, linkUrl } = ad;
  if (!houseAdKey) {
    return (
      <AdCard
        {...ad}
        image={photo && <RemotePhoto photo={photo} style={StyleSheet.absoluteFill} />}
        onPress={() => linkUrl && openWebLink(linkUrl)}
      />
    );
  }
  const { route, icon } = HOUSE_AD_TARGETS[houseAdKey];
  return (
    <AdCard
      advertiser={ad.advertiser}
      title={t(`feed.ads.house.${houseAdKey}.title`)}
      text={t(`feed.ads.house.${houseAdKey}.text`)}
      actionLabel={t(`feed.ads.house.${houseAdKey}.action`)}
      icon={icon}
      onPress={() => navigation.navigate(route)}
    />
  );
}
