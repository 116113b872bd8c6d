import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useManagedAds } from '@/api/ads';
import { useGetCountryName } from '@/api/cities';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';

export function AdListScreen({ navigation }: ScreenProps<'AdList'>): ReactElement {
  const { t } = useTranslation();
  const ads = useManagedAds();
  const getCountryName = useGetCountryName();
  return (
    <Screen header={<ScreenHeader title={t('feed.ads.title')} />}>
      <PagedList
        query={ads}
        hasFloatingButton
        getKey={ad => ad.id}
        renderItem={ad => (
          <ListRow
            title={ad.title}
            subtitle={`${ad.advertiser} · ${ad.countryCode ? getCountryName(ad.countryCode) : t('feed.ads.everyCountry')}`}
            numberOfLines={2}
            leading={<Avatar photo={ad.photo} fallbackIcon={Megaphone} />}
            trailing={
              <Badge
                label={t(ad.isActive ? 'feed.ads.running' : 'feed.ads.paused')}
                tint={ad.isActive ? 'success' : 'neutral'}
              />
            }
            onPress={() => navigation.navigate('AdEditor', { ad })}
          />
        )}
        empty={
          <EmptyState
            icon={Megaphone}
            title={t('feed.ads.emptyTitle')}
            message={t('feed.ads.emptyMessage')}
          />
        }
      />
      <FloatingButton
        icon={Plus}
        label={t('feed.ads.create')}
        onPress={() => navigation.navigate('AdEditor')}
      />
    </Screen>
  );
}
